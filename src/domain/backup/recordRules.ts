import type { FieldErrors } from '../fieldErrors';
import { toHiveInput, validateHiveInput } from '../hiveInput';
import { validateInspection, validateInspectionNumbers } from '../inspectionValidation';
import { NUMBER_RULES } from '../limits';
import { validateNumber } from '../numbers';
import { validateQuickVisit } from '../quickVisit';
import { validateTreatment } from '../treatment';
import { WEATHER_FIELDS, type HiveRecord, type Inspection, type Treatment } from '../types';
import { requiresMiteCount, requiresSampleSize } from '../varroa';

// The forms' own validation, plus the combinations of fields that the forms cannot produce.

type RecordErrors = FieldErrors<string>[];

export const MISSING_VALUE = 'It is missing.';
export const INVALID_VALUE = "It isn't a value that Broodbook can use.";
const UNEXPECTED_VALUE = "It doesn't apply to this record.";

const FULL_INSPECTION_FIELDS = [
  'queenStatus',
  'queenCells',
  'broodPattern',
  'broodFrames',
  'honeyFrames',
  'pollenLevel',
  'strength',
  'beeFrames',
  'temperament',
  'reminderDays',
  ...WEATHER_FIELDS,
] as const;

function requireNull<Entity>(
  record: Entity,
  fields: readonly (keyof Entity)[],
): FieldErrors<string> {
  return Object.fromEntries(
    fields.filter((field) => record[field] !== null).map((field) => [field, UNEXPECTED_VALUE]),
  );
}

export function validateHiveRecord(hive: HiveRecord): RecordErrors {
  const statusErrors =
    hive.status === 'active'
      ? requireNull(hive, ['archivedOn', 'archiveReason'])
      : {
          archivedOn: hive.archivedOn === null ? MISSING_VALUE : undefined,
          ...requireNull(hive, ['nextCheckAt']),
        };
  return [validateHiveInput(toHiveInput(hive), []), statusErrors];
}

function validateTreatmentRecord(treatment: Treatment): FieldErrors<string> {
  const lacksEndDate = treatment.hasReminder && treatment.endDate === null;
  return {
    ...validateTreatment(treatment),
    hasReminder: lacksEndDate ? UNEXPECTED_VALUE : undefined,
  };
}

function validateByKind(inspection: Inspection): FieldErrors<string> {
  if (inspection.kind === 'full') return requireNull(inspection, ['harvestKg']);
  return {
    status: inspection.status === 'draft' ? UNEXPECTED_VALUE : undefined,
    notes: validateQuickVisit(inspection, 1),
    ...requireNull(inspection, FULL_INSPECTION_FIELDS),
  };
}

function validateByStatus(inspection: Inspection): RecordErrors {
  if (inspection.status === 'draft') return [validateInspectionNumbers(inspection)];
  return [
    validateInspection(inspection),
    requireNull(inspection, requiresMiteCount(inspection.varroaMethod) ? [] : ['mitesCounted']),
    requireNull(inspection, requiresSampleSize(inspection.varroaMethod) ? [] : ['sampleSize']),
  ];
}

export function validateInspectionRecord(inspection: Inspection): RecordErrors {
  return [
    ...validateByStatus(inspection),
    validateByKind(inspection),
    ...inspection.feedings.map(({ amount }) => ({
      amount: validateNumber(amount, NUMBER_RULES.feedingAmount),
    })),
    ...inspection.treatments.map(validateTreatmentRecord),
  ];
}
