import * as v from 'valibot';

import { NUMBER_RULES, type NumberRule } from '../limits';
import { validateNumber } from '../numbers';
import {
  APPEARANCES,
  ARCHIVE_REASONS,
  BROOD_PATTERNS,
  FEEDING_TYPES,
  FEEDING_UNITS,
  HIVE_STATUSES,
  INSPECTION_KINDS,
  INSPECTION_STATUSES,
  MITE_THRESHOLDS,
  POLLEN_LEVELS,
  PREFILLED_FIELDS,
  QUEEN_STATUSES,
  REMINDER_INTERVALS,
  TEMPERAMENTS,
  TEMPERATURE_UNITS,
  VARROA_METHODS,
  WEATHER_CONDITIONS,
  WIND_LEVELS,
} from '../types';
import { FINISH_STEP_INDEX } from '../wizardSteps';
import { BACKUP_VERSION } from './backupFormat';

// These schemas check shape and type. The limits are the domain's own, applied in recordRules.

function isRealDate(date: string): boolean {
  const epochMs = Date.parse(`${date}T00:00:00Z`);
  return Number.isFinite(epochMs) && new Date(epochMs).toISOString().startsWith(date);
}

function createNumberSchema(rule: NumberRule): v.GenericSchema<number> {
  return v.pipe(
    v.number(),
    v.check((value) => validateNumber(value, rule) === undefined),
  );
}

const idSchema = v.pipe(v.string(), v.uuid());
const trimmedTextSchema = v.pipe(v.string(), v.trim());
const dateSchema = v.pipe(v.string(), v.regex(/^[12]\d{3}-\d\d-\d\d$/), v.check(isRealDate));
const optionalNumberSchema = v.nullable(v.pipe(v.number(), v.finite()));

// A JSON formatter may rewrite a timestamp's fraction or offset, so any ISO 8601 form is accepted.
const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((text) => v.is(dateSchema, text.slice(0, 10)) && Number.isFinite(Date.parse(text))),
  v.transform((text) => new Date(text).toISOString()),
);

export const headerSchema = v.object({ format: v.string(), version: v.optional(v.unknown()) });

export const fileSchema = v.object({
  version: v.literal(BACKUP_VERSION),
  createdAt: timestampSchema,
  settings: v.object({
    tempUnit: v.picklist(TEMPERATURE_UNITS),
    reminderHour: createNumberSchema(NUMBER_RULES.reminderHour),
    reminderMinute: createNumberSchema(NUMBER_RULES.reminderMinute),
    appearance: v.picklist(APPEARANCES),
    miteThreshold: v.picklist(MITE_THRESHOLDS),
    isAutoAdvanceEnabled: v.boolean(),
  }),
  yards: v.array(v.unknown()),
  hives: v.array(v.unknown()),
  inspections: v.array(v.unknown()),
});

export const yardSchema = v.object({ id: idSchema, name: trimmedTextSchema });

export const hiveSchema = v.object({
  id: idSchema,
  name: trimmedTextSchema,
  note: v.nullable(trimmedTextSchema),
  status: v.picklist(HIVE_STATUSES),
  createdAt: timestampSchema,
  yardId: v.nullable(idSchema),
  queenYear: optionalNumberSchema,
  nextCheckAt: v.nullable(dateSchema),
  isNextCheckManual: v.boolean(),
  archivedOn: v.nullable(dateSchema),
  archiveReason: v.nullable(v.picklist(ARCHIVE_REASONS)),
});

const feedingSchema = v.object({
  id: idSchema,
  type: v.picklist(FEEDING_TYPES),
  amount: v.pipe(v.number(), v.finite()),
  unit: v.picklist(FEEDING_UNITS),
});

const treatmentSchema = v.object({
  id: idSchema,
  product: trimmedTextSchema,
  dose: trimmedTextSchema,
  startDate: dateSchema,
  endDate: v.nullable(dateSchema),
  batchNumber: trimmedTextSchema,
  supplier: trimmedTextSchema,
  withdrawalDays: optionalNumberSchema,
  hasReminder: v.boolean(),
});

export const inspectionSchema = v.pipe(
  v.object({
    id: idSchema,
    hiveId: idSchema,
    kind: v.picklist(INSPECTION_KINDS),
    status: v.picklist(INSPECTION_STATUSES),
    inspectedAt: timestampSchema,
    inspectedOn: dateSchema,
    queenStatus: v.nullable(v.picklist(QUEEN_STATUSES)),
    queenCells: optionalNumberSchema,
    broodPattern: v.nullable(v.picklist(BROOD_PATTERNS)),
    broodFrames: optionalNumberSchema,
    honeyFrames: optionalNumberSchema,
    pollenLevel: v.nullable(v.picklist(POLLEN_LEVELS)),
    strength: optionalNumberSchema,
    beeFrames: optionalNumberSchema,
    varroaMethod: v.nullable(v.picklist(VARROA_METHODS)),
    mitesCounted: optionalNumberSchema,
    sampleSize: optionalNumberSchema,
    temperament: v.nullable(v.picklist(TEMPERAMENTS)),
    weatherCondition: v.nullable(v.picklist(WEATHER_CONDITIONS)),
    temperatureC: optionalNumberSchema,
    wind: v.nullable(v.picklist(WIND_LEVELS)),
    harvestKg: optionalNumberSchema,
    notes: v.string(),
    reminderDays: v.nullable(v.picklist(REMINDER_INTERVALS)),
    updatedAt: timestampSchema,
    stepIndex: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(FINISH_STEP_INDEX)),
    prefilledFields: v.array(v.picklist(PREFILLED_FIELDS)),
    feedings: v.array(feedingSchema),
    treatments: v.array(treatmentSchema),
  }),
  v.transform((record) => ({
    ...record,
    // A draft holds its note exactly as typed.
    notes: record.status === 'draft' ? record.notes : record.notes.trim(),
    feedings: record.feedings.map((feeding) => ({ ...feeding, inspectionId: record.id })),
    treatments: record.treatments.map((treatment) => ({ ...treatment, inspectionId: record.id })),
  })),
);
