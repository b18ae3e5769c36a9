import { formatCount, formatNumber, formatPercent, joinDetails } from './formatting';
import {
  BROOD_PATTERN_LABELS,
  INSPECTION_KIND_LABELS,
  POLLEN_LEVEL_LABELS,
  QUEEN_STATUS_SUMMARIES,
  TEMPERAMENT_LABELS,
  WEATHER_CONDITION_LABELS,
  WIND_LEVEL_LABELS,
} from './labels';
import { formatTemperature } from './temperature';
import type { BroodPattern, Inspection, PollenLevel, TemperatureUnit, Weather } from './types';
import { calculateInfestationRate, isRateHigh, requiresMiteCount, type MiteCount } from './varroa';

export function describeBroodPattern(pattern: BroodPattern): string {
  return pattern === 'none' ? 'No brood' : `${BROOD_PATTERN_LABELS[pattern]} brood`;
}

export function describeVisit({
  kind,
  queenStatus,
  broodPattern,
  temperament,
}: Inspection): string {
  if (kind === 'quick') return INSPECTION_KIND_LABELS.quick;
  return joinDetails([
    queenStatus && QUEEN_STATUS_SUMMARIES[queenStatus],
    broodPattern && describeBroodPattern(broodPattern),
    temperament && TEMPERAMENT_LABELS[temperament],
  ]);
}

export function describeMiteRate(rate: number): string {
  return `Mites ${formatPercent(rate)}`;
}

/** Null when no mites were counted. */
export function describeMiteCount(
  count: MiteCount,
  miteThreshold: number,
): { text: string; isHigh: boolean } | null {
  if (!requiresMiteCount(count.varroaMethod) || count.mitesCounted === null) return null;
  const rate = calculateInfestationRate(count);
  if (rate === null) return { text: formatCount(count.mitesCounted, 'mite'), isHigh: false };
  const isHigh = isRateHigh(rate, miteThreshold);
  return { text: `${describeMiteRate(rate)}${isHigh ? ', high' : ''}`, isHigh };
}

/** Empty when no weather was recorded. */
export function describeWeather(
  { weatherCondition, temperatureC, wind }: Weather,
  tempUnit: TemperatureUnit,
): string {
  return joinDetails([
    weatherCondition && WEATHER_CONDITION_LABELS[weatherCondition],
    temperatureC !== null && formatTemperature(temperatureC, tempUnit),
    wind && `${WIND_LEVEL_LABELS[wind]} wind`,
  ]);
}

export function formatKilograms(massKg: number): string {
  return `${formatNumber(massKg)} kg`;
}

export function describePollen(level: PollenLevel): string {
  return level === 'none' ? 'No pollen' : `Pollen ${POLLEN_LEVEL_LABELS[level].toLowerCase()}`;
}

export function describeHarvest(harvestKg: number): string {
  return `Harvest ${formatKilograms(harvestKg)}`;
}

export function describeStrength(strength: number): string {
  return `Strength ${strength}`;
}
