import type { NumberFieldProps } from '../../components/form/Stepper';
import { setFields } from '../../domain/inspection';
import type { InspectionErrors, NumberField } from '../../domain/inspectionValidation';
import { INSPECTION_FIELD_LABELS } from '../../domain/labels';
import type { Inspection } from '../../domain/types';
import {
  getNumberRule,
  getNumberText,
  setInspection,
  setNumberText,
  toDisplayValue,
  type VisitForm,
} from '../../domain/visitForm';

/** An update is a function of the current form, so that rapid changes cannot overwrite each other. */
export type FormUpdate = (form: VisitForm) => VisitForm;

/** What the wizard and the quick visit give to the fields that they share. */
export interface FormControls {
  form: VisitForm;
  errors: InspectionErrors;
  applyEdit: (update: FormUpdate) => void;
  /** For a tap on a choice or one-tap value, which may advance the wizard. */
  applyChoice: (update: FormUpdate) => void;
}

export function changeInspection(change: (inspection: Inspection) => Inspection): FormUpdate {
  return (form) => setInspection(form, change(form.inspection));
}

export function changeFields(changes: Partial<Inspection>): FormUpdate {
  return changeInspection((inspection) => setFields(inspection, changes));
}

export function changeNumberText(field: NumberField, text: string): FormUpdate {
  return (form) => setNumberText(form, field, text);
}

/** `initialValue` is in the stored unit. */
export function bindNumberField(
  { form, errors, applyEdit }: FormControls,
  field: NumberField,
  initialValue: number,
): NumberFieldProps {
  return {
    label: INSPECTION_FIELD_LABELS[field],
    text: getNumberText(form, field),
    onChangeText: (text) => applyEdit(changeNumberText(field, text)),
    rule: getNumberRule(form, field),
    initialValue: toDisplayValue(form, field, initialValue),
    error: errors[field],
  };
}
