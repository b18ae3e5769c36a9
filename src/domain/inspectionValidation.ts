import type { FieldErrors } from './fieldErrors';
import type { INSPECTION_FIELD_LABELS } from './labels';
import { NUMBER_RULES, TEXT_LIMITS } from './limits';
import { validateNumber, validateRange } from './numbers';
import { validateText } from './text';
import type { CalendarDate, Inspection } from './types';
import { requiresMiteCount, requiresSampleSize } from './varroa';

export type InspectionField = keyof typeof INSPECTION_FIELD_LABELS;
export type InspectionErrors = FieldErrors<InspectionField>;

export const NUMBER_FIELDS = [
  'queenCells',
  'broodFrames',
  'honeyFrames',
  'strength',
  'beeFrames',
  'mitesCounted',
  'sampleSize',
  'temperatureC',
  'harvestKg',
] as const;

export type NumberField = (typeof NUMBER_FIELDS)[number];

const REQUIRED_OBSERVATIONS: [InspectionField, string][] = [
  ['queenStatus', 'Choose what you saw of the queen.'],
  ['broodPattern', 'Choose a brood pattern.'],
  ['honeyFrames', 'Enter the number of honey frames.'],
  ['strength', 'Set a strength score.'],
  ['varroaMethod', 'Choose a method, or None.'],
  ['temperament', 'Choose a temperament.'],
];

/** The rules that hold for every stored record, drafts included. */
export function validateInspectionNumbers(inspection: Inspection): InspectionErrors {
  const errors: InspectionErrors = {};
  for (const field of NUMBER_FIELDS) {
    const value = inspection[field];
    // A temperature converted from °F is stored unrounded, so it has no precision rule.
    const validateValue = field === 'temperatureC' ? validateRange : validateNumber;
    if (value !== null) errors[field] = validateValue(value, NUMBER_RULES[field]);
  }
  return errors;
}

/** The rules for saving a record as complete. Feedings and treatments have their own. */
export function validateInspection(inspection: Inspection): InspectionErrors {
  const errors = validateInspectionNumbers(inspection);
  errors.notes = validateText(inspection.notes, TEXT_LIMITS.notes);
  if (inspection.kind === 'full') {
    for (const [field, message] of REQUIRED_OBSERVATIONS) {
      if (inspection[field] === null) errors[field] = message;
    }
  }
  if (requiresMiteCount(inspection.varroaMethod) && inspection.mitesCounted === null) {
    errors.mitesCounted = 'Enter the number of mites, even if it is 0.';
  }
  if (requiresSampleSize(inspection.varroaMethod) && inspection.sampleSize === null) {
    errors.sampleSize = 'Enter the number of bees in the sample.';
  }
  return errors;
}

export function validateInspectionDate(
  date: CalendarDate,
  today: CalendarDate,
): string | undefined {
  return date > today ? "A visit can't be dated in the future." : undefined;
}
