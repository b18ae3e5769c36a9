import { getYear } from './dates';
import type { CalendarDate, Timestamp } from './types';

const DATE_STYLES = {
  /** Jun 17 */
  short: { month: 'short', day: 'numeric' },
  /** Thu, Jun 17 */
  medium: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Thursday, Jun 17 */
  long: { weekday: 'long', month: 'short', day: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

const groupedFormat = new Intl.NumberFormat();
// Decimals go back into number fields, so they take only the locale's separator and not its digits.
const DECIMAL_SEPARATOR = groupedFormat.format(1.5).includes(',') ? ',' : '.';
const NO_BREAK_SPACE = '\u00A0';

const dateTimeFormats = new Map<string, Intl.DateTimeFormat>();

/**
 * Formatters are cached because constructing one is slow. A cached one would keep its time zone
 * after the user travels, so all use UTC and are given local fields encoded as UTC.
 */
function formatUtcFields(epochMs: number, options: Intl.DateTimeFormatOptions): string {
  const cacheKey = JSON.stringify(options);
  const format =
    dateTimeFormats.get(cacheKey) ??
    new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' });
  dateTimeFormats.set(cacheKey, format);
  return format.format(epochMs);
}

/** Includes the year unless it is the year of `today`. A null `today` always includes it. */
export function formatDate(
  date: CalendarDate,
  today: CalendarDate | null,
  style: DateStyle = 'short',
): string {
  const isCurrentYear = today !== null && getYear(date) === getYear(today);
  return formatUtcFields(
    Date.parse(`${date}T00:00:00Z`),
    isCurrentYear ? DATE_STYLES[style] : { ...DATE_STYLES[style], year: 'numeric' },
  );
}

export function formatDateOrToday(
  date: CalendarDate,
  today: CalendarDate,
  style?: DateStyle,
): string {
  return date === today ? 'Today' : formatDate(date, today, style);
}

export function formatTimeOfDay(hour: number, minute: number): string {
  const time = formatUtcFields(Date.UTC(2000, 0, 1, hour, minute), {
    hour: 'numeric',
    minute: '2-digit',
  });
  return time.replace(/\s/g, NO_BREAK_SPACE);
}

export function formatTime(timestamp: Timestamp): string {
  const instant = new Date(timestamp);
  return formatTimeOfDay(instant.getHours(), instant.getMinutes());
}

export function roundNumber(value: number, decimalPlaces: number): number {
  const scale = 10 ** decimalPlaces;
  // Adding 0 turns negative zero into zero.
  return Math.round(value * scale) / scale + 0;
}

export function formatNumber(value: number): string {
  return String(roundNumber(value, 3)).replace('.', DECIMAL_SEPARATOR).replace('-', '−');
}

export function formatPercent(value: number): string {
  return `${roundNumber(value, 1).toFixed(1).replace('.', DECIMAL_SEPARATOR)}%`;
}

export function pluralizeNoun(count: number | null, noun: string): string {
  return count === 1 ? noun : `${noun}s`;
}

export function formatGroupedNumber(value: number): string {
  return groupedFormat.format(value);
}

export function formatCount(count: number, noun: string): string {
  return `${formatGroupedNumber(count)} ${pluralizeNoun(count, noun)}`;
}

/** Joins the non-empty parts of a one-line summary. */
export function joinDetails(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
