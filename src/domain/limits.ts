export interface NumberRule {
  min: number;
  max: number;
  /** A valid value is a multiple of `precision`. */
  precision: number;
  /** The change per press of a stepper button. */
  step: number;
}

const INTEGER = { precision: 1, step: 1 };
const FRAME_COUNT = { min: 0, max: 40, precision: 0.5, step: 1 };
const POSITIVE_QUANTITY = { min: 0.001, max: 999, precision: 0.001, step: 0.5 };

export const NUMBER_RULES = {
  queenCells: { ...INTEGER, min: 0, max: 99 },
  broodFrames: FRAME_COUNT,
  honeyFrames: { ...FRAME_COUNT, step: 0.5 },
  strength: { ...INTEGER, min: 1, max: 10 },
  beeFrames: FRAME_COUNT,
  mitesCounted: { ...INTEGER, min: 0, max: 9999 },
  sampleSize: { ...INTEGER, min: 1, max: 9999, step: 50 },
  temperatureC: { min: -20, max: 50, precision: 0.001, step: 1 },
  harvestKg: POSITIVE_QUANTITY,
  feedingAmount: POSITIVE_QUANTITY,
  withdrawalDays: { ...INTEGER, min: 0, max: 365 },
  queenYear: { ...INTEGER, min: 2000, max: 9999 },
  reminderHour: { ...INTEGER, min: 0, max: 23 },
  reminderMinute: { ...INTEGER, min: 0, max: 59 },
} satisfies Record<string, NumberRule>;

/** Maximum lengths in Unicode code points. */
export const TEXT_LIMITS = {
  name: 40,
  hiveNote: 200,
  notes: 1000,
  product: 80,
  dose: 80,
  batchNumber: 40,
  supplier: 120,
};

export const DATE_LIMITS = { min: '1970-01-01', max: '2099-12-31' };
