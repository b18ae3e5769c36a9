import * as fc from 'fast-check';

import {
  buildDraft,
  buildHive,
  buildInspection,
  buildLogbook,
  buildQuickVisit,
  buildYard,
} from '../../dev/scenarios/records';
import { toCalendarDate } from '../../src/domain/dates';
import { NUMBER_RULES, TEXT_LIMITS } from '../../src/domain/limits';
import { createNameKey, sortByName } from '../../src/domain/text';
import * as types from '../../src/domain/types';

const createChoiceArbitrary = (values) => fc.constantFrom(...values);

function createNumberArbitrary({ min, max, precision }) {
  const scale = Math.round(1 / precision);
  return fc.integer({ min: min * scale, max: max * scale }).map((value) => value / scale);
}

function createTextArbitrary(maxLength) {
  const anyCodePoint = fc
    .string({ unit: 'binary', minLength: 1, maxLength: 1 })
    .filter((text) => text !== '\0');
  const unit = fc.oneof(anyCodePoint, createChoiceArbitrary([...`aÖ🐝 '"\\,;=<>&\n\r\t`]));
  return fc.string({ unit, maxLength }).map((text) => text.trim());
}

const nameArbitrary = createTextArbitrary(TEXT_LIMITS.name).filter(
  (name) => createNameKey(name) !== '',
);
const instantArbitrary = fc.date({
  min: new Date(2020, 0),
  max: new Date(2030, 0),
  noInvalidDate: true,
});

const feedingArbitrary = fc.record({
  type: createChoiceArbitrary(types.FEEDING_TYPES),
  amount: createNumberArbitrary(NUMBER_RULES.feedingAmount),
  unit: createChoiceArbitrary(types.FEEDING_UNITS),
});

const treatmentFields = {
  product: nameArbitrary,
  dose: createTextArbitrary(TEXT_LIMITS.dose),
  batchNumber: createTextArbitrary(TEXT_LIMITS.batchNumber),
  supplier: createTextArbitrary(TEXT_LIMITS.supplier),
};
const treatmentArbitrary = fc.oneof(
  fc.record(treatmentFields),
  fc.record({
    ...treatmentFields,
    durationDays: fc.nat(40),
    withdrawalDays: fc.option(createNumberArbitrary(NUMBER_RULES.withdrawalDays)),
    hasReminder: fc.boolean(),
  }),
);

const visitFields = {
  varroaMethod: createChoiceArbitrary(types.VARROA_METHODS),
  mitesCounted: createNumberArbitrary(NUMBER_RULES.mitesCounted),
  sampleSize: createNumberArbitrary(NUMBER_RULES.sampleSize),
  notes: createTextArbitrary(TEXT_LIMITS.notes),
  feedings: fc.array(feedingArbitrary, { maxLength: 2 }),
  treatments: fc.array(treatmentArbitrary, { maxLength: 2 }),
};

export const quickVisitValuesArbitrary = fc.record({
  ...visitFields,
  notes: nameArbitrary,
  harvestKg: fc.option(createNumberArbitrary(NUMBER_RULES.harvestKg)),
});

const inspectionFields = {
  ...visitFields,
  queenStatus: createChoiceArbitrary(types.QUEEN_STATUSES),
  queenCells: fc.option(createNumberArbitrary(NUMBER_RULES.queenCells)),
  broodPattern: createChoiceArbitrary(types.BROOD_PATTERNS),
  broodFrames: fc.option(createNumberArbitrary(NUMBER_RULES.broodFrames)),
  honeyFrames: createNumberArbitrary(NUMBER_RULES.honeyFrames),
  pollenLevel: fc.option(createChoiceArbitrary(types.POLLEN_LEVELS)),
  strength: createNumberArbitrary(NUMBER_RULES.strength),
  beeFrames: fc.option(createNumberArbitrary(NUMBER_RULES.beeFrames)),
  temperament: createChoiceArbitrary(types.TEMPERAMENTS),
  weatherCondition: fc.option(createChoiceArbitrary(types.WEATHER_CONDITIONS)),
  // Adding 0 turns negative zero into zero, as the number fields do.
  temperatureC: fc.option(fc.double({ min: -20, max: 50, noNaN: true }).map((value) => value + 0)),
  wind: fc.option(createChoiceArbitrary(types.WIND_LEVELS)),
};

export const inspectionValuesArbitrary = fc.record(inspectionFields);
export const reminderDaysArbitrary = fc.option(createChoiceArbitrary(types.REMINDER_INTERVALS));
export const archiveReasonArbitrary = fc.option(createChoiceArbitrary(types.ARCHIVE_REASONS));

const draftValuesArbitrary = fc.record(
  {
    ...inspectionFields,
    notes: fc.oneof(visitFields.notes, fc.constant(' overlong '.repeat(101))),
    stepIndex: fc.nat(7),
    prefilledFields: fc.subarray([...types.PREFILLED_FIELDS]),
  },
  { requiredKeys: [] },
);

export const settingsArbitrary = fc.record({
  tempUnit: createChoiceArbitrary(types.TEMPERATURE_UNITS),
  reminderHour: fc.nat(23),
  reminderMinute: fc.nat(59),
  appearance: createChoiceArbitrary(types.APPEARANCES),
  miteThreshold: createChoiceArbitrary(types.MITE_THRESHOLDS),
  isAutoAdvanceEnabled: fc.boolean(),
});

const hiveArbitrary = fc.record({
  name: nameArbitrary,
  yardIndex: fc.nat(3),
  details: fc.record({
    note: fc.option(nameArbitrary),
    queenYear: fc.option(fc.integer({ min: 2015, max: 2030 })),
    isNextCheckManual: fc.boolean(),
  }),
  state: fc.oneof(
    fc.record({ nextCheckAt: fc.option(instantArbitrary.map(toCalendarDate)) }),
    fc.record({
      archivedOn: instantArbitrary.map(toCalendarDate),
      archiveReason: archiveReasonArbitrary,
    }),
  ),
  inspections: fc.array(
    fc.tuple(
      instantArbitrary,
      fc.record({ ...inspectionFields, reminderDays: reminderDaysArbitrary }),
    ),
    { maxLength: 3 },
  ),
  quickVisits: fc.array(fc.tuple(instantArbitrary, quickVisitValuesArbitrary), { maxLength: 2 }),
  drafts: fc.array(fc.tuple(instantArbitrary, draftValuesArbitrary), { maxLength: 1 }),
});

function assembleLogbook([settings, yardNames, hiveValues]) {
  const logbook = buildLogbook({ settings, yards: sortByName(yardNames.map(buildYard)) });
  for (const { name, yardIndex, details, state, inspections, quickVisits, drafts } of hiveValues) {
    const hive = buildHive(name, {
      ...details,
      ...state,
      yardId: logbook.yards[yardIndex]?.id ?? null,
    });
    logbook.hives.push(hive);
    logbook.inspections.push(
      ...inspections.map((args) => buildInspection(hive, ...args)),
      ...quickVisits.map((args) => buildQuickVisit(hive, ...args)),
      ...drafts.map((args) => buildDraft(hive, ...args)),
    );
  }
  return logbook;
}

export const logbookArbitrary = fc
  .tuple(
    settingsArbitrary,
    fc.uniqueArray(nameArbitrary, { maxLength: 3, selector: createNameKey }),
    fc.uniqueArray(hiveArbitrary, { maxLength: 4, selector: ({ name }) => createNameKey(name) }),
  )
  .map(assembleLogbook);

/** `TEST_SEED` and `TEST_RUNS` explore other cases than the ones that CI repeats. */
export function getPropertyOptions(defaultRunCount) {
  return {
    seed: Number(process.env.TEST_SEED ?? 2027),
    numRuns: Number(process.env.TEST_RUNS ?? defaultRunCount),
  };
}
