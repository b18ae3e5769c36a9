import { NUMBER_RULES } from './limits';
import type {
  Appearance,
  ArchiveReason,
  BroodPattern,
  FeedingType,
  Inspection,
  PollenLevel,
  QueenStatus,
  Temperament,
  TemperatureUnit,
  Treatment,
  VarroaMethod,
  WeatherCondition,
  WindLevel,
} from './types';

export const NOT_RECORDED = 'Not recorded';
export const NOT_SET = 'Not set';
export const NO_END_DATE = 'No end date';
export const ALL_TIME = 'All time';
export const ALL_HIVES = 'All hives';
export const NO_VISITS = 'No visits yet';
export const DUE_TODAY = 'Due today';
export const NO_YARD = 'No yard';
export const WITHDRAWAL_PERIOD = 'Withdrawal period';
export const WITHDRAWAL_ENDS = 'Withdrawal ends';
export const INFESTATION_RATE = 'Infestation rate';
export const STRENGTH_UNIT = `of ${NUMBER_RULES.strength.max}`;
export const STRENGTH_RANGE = `${NUMBER_RULES.strength.min}–${NUMBER_RULES.strength.max}`;

/** A screen has the same name on itself and on the controls that open it. */
export const SCREEN_TITLES = {
  addHive: 'Add hive',
  editHive: 'Edit hive',
  archivedHives: 'Archived hives',
  nextCheck: 'Next check',
  settings: 'Settings',
  backup: 'Backup and restore',
  restore: 'Restore a backup',
  hiveReport: 'Hive record',
  treatmentRecord: 'Treatment record',
};

/** The actions that more than one screen offers. */
export const ACTION_LABELS = {
  goBack: 'Go back',
  saveChanges: 'Save changes',
  saveCsv: 'Save CSV',
  allowAlerts: 'Allow alerts',
};

export const INSPECTION_FIELD_LABELS = {
  queenStatus: 'Queen status',
  queenCells: 'Queen cells',
  broodPattern: 'Brood pattern',
  broodFrames: 'Brood frames',
  honeyFrames: 'Honey frames',
  pollenLevel: 'Pollen',
  strength: 'Strength score',
  beeFrames: 'Frames covered with bees',
  varroaMethod: 'Varroa method',
  mitesCounted: 'Mites counted',
  sampleSize: 'Bees in sample',
  temperament: 'Temperament',
  weatherCondition: 'Weather',
  temperatureC: 'Temperature',
  wind: 'Wind',
  harvestKg: 'Honey harvested',
  notes: 'Notes',
} satisfies Partial<Record<keyof Inspection, string>>;

export const TREATMENT_FIELD_LABELS = {
  product: 'Product',
  dose: 'Dose',
  startDate: 'Start date',
  endDate: 'End date',
  batchNumber: 'Batch number',
  supplier: 'Supplier',
  withdrawalDays: 'Withdrawal days',
} satisfies Partial<Record<keyof Treatment, string>>;

export const INSPECTION_KIND_LABELS: Record<Inspection['kind'], string> = {
  full: 'Inspection',
  quick: 'Quick visit',
};

export const QUEEN_STATUS_LABELS: Record<QueenStatus, string> = {
  seen: 'Queen seen',
  eggsSeen: 'Eggs seen, queen not seen',
  notFound: 'Not found',
  queenless: 'Queenless',
  cellsPresent: 'Queen cells present',
};

/** For summaries, where no heading says that the subject is the queen. */
export const QUEEN_STATUS_SUMMARIES: Record<QueenStatus, string> = {
  ...QUEEN_STATUS_LABELS,
  eggsSeen: 'Eggs seen',
  notFound: 'Queen not found',
};

export const BROOD_PATTERN_LABELS: Record<BroodPattern, string> = {
  solid: 'Solid',
  spotty: 'Spotty',
  patchy: 'Patchy',
  none: 'None',
};

export const POLLEN_LEVEL_LABELS: Record<PollenLevel, string> = {
  none: 'None',
  low: 'Low',
  adequate: 'Adequate',
  plenty: 'Plenty',
};

export const VARROA_METHOD_LABELS: Record<VarroaMethod, string> = {
  alcoholWash: 'Alcohol wash',
  sugarRoll: 'Sugar roll',
  stickyBoard: 'Sticky board',
  none: 'None',
};

export const TEMPERAMENT_LABELS: Record<Temperament, string> = {
  calm: 'Calm',
  nervous: 'Nervous',
  defensive: 'Defensive',
  aggressive: 'Aggressive',
};

export const WEATHER_CONDITION_LABELS: Record<WeatherCondition, string> = {
  sunny: 'Sunny',
  cloudy: 'Cloudy',
  overcast: 'Overcast',
  lightRain: 'Light rain',
  windy: 'Windy',
};

export const WIND_LEVEL_LABELS: Record<WindLevel, string> = {
  calm: 'Calm',
  light: 'Light',
  strong: 'Strong',
};

export const FEEDING_TYPE_LABELS: Record<FeedingType, string> = {
  lightSyrup: '1:1 syrup',
  heavySyrup: '2:1 syrup',
  fondant: 'Fondant',
  pollenPatty: 'Pollen patty',
  other: 'Other',
};

export const ARCHIVE_REASON_LABELS: Record<ArchiveReason, string> = {
  died: 'Died',
  united: 'United',
  sold: 'Sold',
  absconded: 'Absconded',
};

export const TEMPERATURE_UNIT_LABELS: Record<TemperatureUnit, string> = { C: '°C', F: '°F' };

export const APPEARANCE_LABELS: Record<Appearance, string> = {
  system: 'System',
  light: 'Light',
  dark: 'Dark',
};

export const CHART_TITLES = {
  strength: 'Colony strength',
  honey: 'Honey stores',
  mites: 'Mite rate',
};
