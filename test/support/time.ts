import { toLocalInstant } from '../../src/domain/dates';

export const DEFAULT_TIME_ZONE = 'Europe/Amsterdam';
/** A Thursday. */
export const DEFAULT_NOW = '2027-06-17 14:20';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const { setTimeZone } = globalThis;

/** Parses `YYYY-MM-DD` or `YYYY-MM-DD HH:mm` in the current time zone. The default is noon. */
export function parseLocalTime(text) {
  const [date, time = '12:00'] = text.split(' ');
  return toLocalInstant(date, ...time.split(':').map(Number));
}
