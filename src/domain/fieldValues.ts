import { formatNumber } from './formatting';
import type { InspectionField } from './inspectionValidation';
import {
  BROOD_PATTERN_LABELS,
  POLLEN_LEVEL_LABELS,
  QUEEN_STATUS_LABELS,
  TEMPERAMENT_LABELS,
  VARROA_METHOD_LABELS,
  WEATHER_CONDITION_LABELS,
  WIND_LEVEL_LABELS,
} from './labels';
import { formatTemperature } from './temperature';
import type { Inspection, TemperatureUnit } from './types';
import { formatKilograms } from './visitDescriptions';

const CHOICE_LABELS: Partial<Record<InspectionField, Record<string, string>>> = {
  queenStatus: QUEEN_STATUS_LABELS,
  broodPattern: BROOD_PATTERN_LABELS,
  pollenLevel: POLLEN_LEVEL_LABELS,
  varroaMethod: VARROA_METHOD_LABELS,
  temperament: TEMPERAMENT_LABELS,
  weatherCondition: WEATHER_CONDITION_LABELS,
  wind: WIND_LEVEL_LABELS,
};

/** A choice becomes its label. Numbers and free text are returned as stored. */
export function getReadableValue(
  inspection: Inspection,
  field: InspectionField,
): string | number | null {
  const value = inspection[field];
  return typeof value === 'string' ? (CHOICE_LABELS[field]?.[value] ?? value) : value;
}

/** Null when the field was not recorded. */
export function formatFieldValue(
  inspection: Inspection,
  field: InspectionField,
  tempUnit: TemperatureUnit,
): string | null {
  const value = getReadableValue(inspection, field);
  if (typeof value !== 'number') return value;
  if (field === 'temperatureC') return formatTemperature(value, tempUnit);
  return field === 'harvestKg' ? formatKilograms(value) : formatNumber(value);
}
