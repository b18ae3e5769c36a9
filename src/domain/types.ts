/** A local calendar date as `YYYY-MM-DD`. String order is chronological order. */
export type CalendarDate = string;
/** An instant in the format of `Date.toISOString`. String order is chronological order. */
export type Timestamp = string;

export const HIVE_STATUSES = ['active', 'archived'] as const;
export const ARCHIVE_REASONS = ['died', 'united', 'sold', 'absconded'] as const;
export const INSPECTION_KINDS = ['full', 'quick'] as const;
export const INSPECTION_STATUSES = ['draft', 'complete'] as const;
export const QUEEN_STATUSES = [
  'seen',
  'eggsSeen',
  'notFound',
  'queenless',
  'cellsPresent',
] as const;
export const BROOD_PATTERNS = ['solid', 'spotty', 'patchy', 'none'] as const;
export const POLLEN_LEVELS = ['none', 'low', 'adequate', 'plenty'] as const;
export const VARROA_METHODS = ['alcoholWash', 'sugarRoll', 'stickyBoard', 'none'] as const;
export const TEMPERAMENTS = ['calm', 'nervous', 'defensive', 'aggressive'] as const;
export const WEATHER_CONDITIONS = ['sunny', 'cloudy', 'overcast', 'lightRain', 'windy'] as const;
export const WIND_LEVELS = ['calm', 'light', 'strong'] as const;
export const FEEDING_TYPES = [
  'lightSyrup',
  'heavySyrup',
  'fondant',
  'pollenPatty',
  'other',
] as const;
export const FEEDING_UNITS = ['L', 'kg'] as const;
export const REMINDER_INTERVALS = [3, 7, 14] as const;
export const WEATHER_FIELDS = ['weatherCondition', 'temperatureC', 'wind'] as const;
export const PREFILLED_FIELDS = ['queenCells', ...WEATHER_FIELDS] as const;
export const TEMPERATURE_UNITS = ['C', 'F'] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const MITE_THRESHOLDS = [1, 2, 3] as const;

export type ArchiveReason = (typeof ARCHIVE_REASONS)[number];
export type QueenStatus = (typeof QUEEN_STATUSES)[number];
export type BroodPattern = (typeof BROOD_PATTERNS)[number];
export type PollenLevel = (typeof POLLEN_LEVELS)[number];
export type VarroaMethod = (typeof VARROA_METHODS)[number];
export type Temperament = (typeof TEMPERAMENTS)[number];
export type WeatherCondition = (typeof WEATHER_CONDITIONS)[number];
export type WindLevel = (typeof WIND_LEVELS)[number];
export type FeedingType = (typeof FEEDING_TYPES)[number];
export type FeedingUnit = (typeof FEEDING_UNITS)[number];
export type ReminderDays = (typeof REMINDER_INTERVALS)[number];
export type TemperatureUnit = (typeof TEMPERATURE_UNITS)[number];
export type Appearance = (typeof APPEARANCES)[number];

export interface Yard {
  id: string;
  name: string;
}

/** The fields of a hive that are the same on every device. */
export interface HiveRecord {
  id: string;
  name: string;
  note: string | null;
  status: (typeof HIVE_STATUSES)[number];
  createdAt: Timestamp;
  yardId: string | null;
  queenYear: number | null;
  nextCheckAt: CalendarDate | null;
  /** True after the user moves or clears `nextCheckAt`, until an inspection sets it again. */
  isNextCheckManual: boolean;
  archivedOn: CalendarDate | null;
  archiveReason: ArchiveReason | null;
}

export interface Hive extends HiveRecord {
  yardName: string | null;
  /** The id of the next-check notification on this device. */
  reminderId: string | null;
}

export interface Feeding {
  id: string;
  inspectionId: string;
  type: FeedingType;
  amount: number;
  unit: FeedingUnit;
}

export interface Treatment {
  id: string;
  inspectionId: string;
  product: string;
  dose: string;
  startDate: CalendarDate;
  endDate: CalendarDate | null;
  batchNumber: string;
  supplier: string;
  withdrawalDays: number | null;
  /** Whether `endDate` gets a notification. */
  hasReminder: boolean;
}

/** A full inspection or a quick visit. A null observation was not recorded, which is not zero. */
export interface Inspection {
  id: string;
  hiveId: string;
  kind: (typeof INSPECTION_KINDS)[number];
  status: (typeof INSPECTION_STATUSES)[number];
  inspectedAt: Timestamp;
  /** The date at the hive, stored so that a time zone change does not move history. */
  inspectedOn: CalendarDate;
  queenStatus: QueenStatus | null;
  queenCells: number | null;
  broodPattern: BroodPattern | null;
  broodFrames: number | null;
  honeyFrames: number | null;
  pollenLevel: PollenLevel | null;
  strength: number | null;
  beeFrames: number | null;
  varroaMethod: VarroaMethod | null;
  mitesCounted: number | null;
  sampleSize: number | null;
  temperament: Temperament | null;
  weatherCondition: WeatherCondition | null;
  temperatureC: number | null;
  wind: WindLevel | null;
  harvestKg: number | null;
  notes: string;
  reminderDays: ReminderDays | null;
  updatedAt: Timestamp;
  /** The wizard step at which a draft resumes. 0 once complete. */
  stepIndex: number;
  /** Draft fields that the app filled in and may take back. Empty once complete. */
  prefilledFields: (typeof PREFILLED_FIELDS)[number][];
  feedings: Feeding[];
  treatments: Treatment[];
}

export type Weather = Pick<Inspection, (typeof WEATHER_FIELDS)[number]>;

export interface Settings {
  tempUnit: TemperatureUnit;
  reminderHour: number;
  reminderMinute: number;
  appearance: Appearance;
  /** The infestation rate, in percent, from which a count is high. */
  miteThreshold: (typeof MITE_THRESHOLDS)[number];
  isAutoAdvanceEnabled: boolean;
}

/** Everything that the user has recorded. */
export interface Logbook {
  settings: Settings;
  yards: Yard[];
  hives: HiveRecord[];
  inspections: Inspection[];
}
