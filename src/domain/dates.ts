import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import type { CalendarDate, Timestamp } from './types';

export function toCalendarDate(instant: Date): CalendarDate {
  return formatISO(instant, { representation: 'date' });
}

/** Builds the instant from local calendar fields, so daylight saving cannot shift the hour. */
export function toLocalInstant(date: CalendarDate, hour = 0, minute = 0): Date {
  const instant = parseISO(date);
  instant.setHours(hour, minute);
  return instant;
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

export function compareTimestamps(left: Timestamp, right: Timestamp): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** The first and last date of `year`, or of all time when `year` is null. */
export function getYearRange(year: number | null): [CalendarDate, CalendarDate] {
  return [`${year ?? '0000'}-01-01`, `${year ?? '9999'}-12-31`];
}
