import { hasErrors } from './fieldErrors';
import { formatNumber } from './formatting';
import { setFields } from './inspection';
import {
  NUMBER_FIELDS,
  validateInspection,
  type InspectionErrors,
  type NumberField,
} from './inspectionValidation';
import { NUMBER_RULES, type NumberRule } from './limits';
import { parseNumber } from './numbers';
import { convertFromCelsius, convertToCelsius, getTemperatureRule } from './temperature';
import type { Inspection, TemperatureUnit } from './types';
import { requiresMiteCount, requiresSampleSize } from './varroa';

/** An inspection or quick visit while it is being entered. */
export interface VisitForm {
  /** Always storable as a draft: a number whose text is invalid is null here. */
  inspection: Inspection;
  /** The raw text of each edited number field. An unedited field keeps its exact stored value. */
  enteredText: Partial<Record<NumberField, string>>;
  tempUnit: TemperatureUnit;
}

export function createVisitForm(inspection: Inspection, tempUnit: TemperatureUnit): VisitForm {
  return { inspection, enteredText: {}, tempUnit };
}

export function getNumberRule(form: VisitForm, field: NumberField): NumberRule {
  return field === 'temperatureC' ? getTemperatureRule(form.tempUnit) : NUMBER_RULES[field];
}

/** Converts a stored value to the unit in which the user enters it. */
export function toDisplayValue(form: VisitForm, field: NumberField, value: number): number {
  return field === 'temperatureC' ? convertFromCelsius(value, form.tempUnit) : value;
}

export function getNumberText(form: VisitForm, field: NumberField): string {
  const value = form.inspection[field];
  return (
    form.enteredText[field] ??
    (value === null ? '' : formatNumber(toDisplayValue(form, field, value)))
  );
}

export function setNumberText(form: VisitForm, field: NumberField, text: string): VisitForm {
  const { value } = parseNumber(text, getNumberRule(form, field));
  const storedValue =
    field === 'temperatureC' && value !== null ? convertToCelsius(value, form.tempUnit) : value;
  return {
    ...form,
    inspection: setFields(form.inspection, { [field]: storedValue }),
    enteredText: { ...form.enteredText, [field]: text },
  };
}

/** Replaces the record and drops the entered text of each number that the replacement changed. */
export function setInspection(form: VisitForm, inspection: Inspection): VisitForm {
  const enteredText = { ...form.enteredText };
  for (const field of NUMBER_FIELDS) {
    if (inspection[field] !== form.inspection[field]) delete enteredText[field];
  }
  return { ...form, inspection, enteredText };
}

export function validateVisitForm(form: VisitForm): InspectionErrors {
  const errors = validateInspection(form.inspection);
  for (const field of NUMBER_FIELDS) {
    const { error } = parseNumber(form.enteredText[field] ?? '', getNumberRule(form, field));
    if (error !== undefined) errors[field] = error;
  }
  if (!requiresMiteCount(form.inspection.varroaMethod)) delete errors.mitesCounted;
  if (!requiresSampleSize(form.inspection.varroaMethod)) delete errors.sampleSize;
  return errors;
}

function validateEnteredText(form: VisitForm): InspectionErrors {
  const allErrors = validateVisitForm(form);
  const errors: InspectionErrors = { notes: allErrors.notes };
  for (const field of NUMBER_FIELDS) {
    if (getNumberText(form, field).trim() !== '') errors[field] = allErrors[field];
  }
  return errors;
}

/** An error in typed text shows at once, and a missing required value only after a submission. */
export function getVisibleErrors(form: VisitForm, submitCount: number): InspectionErrors {
  return submitCount > 0 ? validateVisitForm(form) : validateEnteredText(form);
}

export function hasUnsavedChanges(form: VisitForm, savedInspection: Inspection): boolean {
  const hasInvalidText = hasErrors(validateEnteredText(form));
  return hasInvalidText || JSON.stringify(form.inspection) !== JSON.stringify(savedInspection);
}
