import { formatNumber, roundNumber } from './formatting';
import { TEMPERATURE_UNIT_LABELS } from './labels';
import { NUMBER_RULES, type NumberRule } from './limits';
import type { TemperatureUnit } from './types';

/** Unrounded, so that a value entered in °F reads the same when it is shown again. */
export function convertToCelsius(temperature: number, unit: TemperatureUnit): number {
  return unit === 'C' ? temperature : ((temperature - 32) * 5) / 9;
}

/** Rounded to one decimal place for display. */
export function convertFromCelsius(temperatureC: number, unit: TemperatureUnit): number {
  return roundNumber(unit === 'C' ? temperatureC : (temperatureC * 9) / 5 + 32, 1);
}

export function getTemperatureRule(unit: TemperatureUnit): NumberRule {
  const rule = NUMBER_RULES.temperatureC;
  return {
    ...rule,
    min: convertFromCelsius(rule.min, unit),
    max: convertFromCelsius(rule.max, unit),
  };
}

export function formatTemperature(temperatureC: number, unit: TemperatureUnit): string {
  return formatNumber(convertFromCelsius(temperatureC, unit)) + TEMPERATURE_UNIT_LABELS[unit];
}
