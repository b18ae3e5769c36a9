import { formatNumber } from './formatting';
import type { NumberRule } from './limits';

interface ParsedNumber {
  /** Null when the text is blank or invalid. */
  value: number | null;
  error?: string;
}

const DECIMAL_NUMBER = /^[+-]?(\d+\.?\d*|\.\d+)$/;
const POSSIBLE_THOUSANDS = /^[1-9]\d{0,2}\.\d{3}$/;
const FLOAT_TOLERANCE = 1e-9;
const FIRST_VISIT_VALUES = [2, 4, 6, 8, 10];

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function validateRange(value: number, { min, max }: NumberRule): string | undefined {
  if (value >= min && value <= max) return undefined;
  return Number.isInteger(min)
    ? `Enter a number from ${formatNumber(min)} to ${formatNumber(max)}.`
    : `Enter an amount greater than 0, up to ${formatNumber(max)}.`;
}

function validatePrecision(value: number, { precision }: NumberRule): string | undefined {
  const nearestMultiple = Math.round(value / precision) * precision;
  const tolerance = precision < 0.5 ? FLOAT_TOLERANCE : 0;
  if (Math.abs(value - nearestMultiple) <= tolerance) return undefined;
  if (precision === 1) return 'Enter a whole number.';
  if (precision === 0.5) return `Use whole or half frames, like 4 or ${formatNumber(4.5)}.`;
  return 'Use at most three decimal places.';
}

/** An unset value is valid: whether a field is required is the caller's rule. */
export function validateNumber(value: number | null, rule: NumberRule): string | undefined {
  if (value === null) return undefined;
  return validatePrecision(value, rule) ?? validateRange(value, rule);
}

/** Accepts a decimal point or comma. Never returns a partial parse or a clamped value. */
export function parseNumber(text: string, rule: NumberRule): ParsedNumber {
  const normalizedText = text.trim().replace(',', '.').replace(/^[−–]/, '-');
  if (normalizedText === '') return { value: null };
  if (!DECIMAL_NUMBER.test(normalizedText)) {
    return { value: null, error: 'Enter a number, without letters or symbols.' };
  }
  // "1,200" mites could mean 1200 or 1.2.
  const groupedValue = Number(normalizedText.replace('.', ''));
  if (POSSIBLE_THOUSANDS.test(normalizedText) && groupedValue <= rule.max) {
    return { value: null, error: `Leave out the thousands separator, like ${groupedValue}.` };
  }
  // Adding 0 turns negative zero into zero.
  const value = Number(normalizedText) + 0;
  const error = validateNumber(value, rule);
  return error === undefined ? { value } : { value: null, error };
}

/** Returns the adjacent multiple of `rule.step`, or `value` when that is out of range. */
export function stepNumber(value: number, direction: 1 | -1, rule: NumberRule): number {
  const roundStepCount = direction === 1 ? Math.floor : Math.ceil;
  const nextValue = (roundStepCount(value / rule.step) + direction) * rule.step;
  return nextValue < rule.min || nextValue > rule.max ? value : nextValue;
}

/** Returns five values in range that include `lastValue`, centred on it where the range allows. */
export function listOneTapValues(lastValue: number | null, rule: NumberRule): number[] {
  if (lastValue === null) return FIRST_VISIT_VALUES;
  const stepsToMin = Math.floor((lastValue - rule.min) / rule.step);
  const stepsToMax = Math.floor((rule.max - lastValue) / rule.step);
  const lastValueIndex = clampNumber(2, 4 - stepsToMax, stepsToMin);
  return FIRST_VISIT_VALUES.map((_, index) => lastValue + (index - lastValueIndex) * rule.step);
}
