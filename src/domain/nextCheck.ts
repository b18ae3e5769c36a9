import { addCalendarDays } from './dates';
import type { CalendarDate, Inspection } from './types';

type DueStatus = 'overdue' | 'dueToday' | 'upcoming';

export function getDueStatus(nextCheckAt: CalendarDate, today: CalendarDate): DueStatus {
  if (nextCheckAt < today) return 'overdue';
  return nextCheckAt === today ? 'dueToday' : 'upcoming';
}

export function calculateNextCheck({
  inspectedOn,
  reminderDays,
}: Pick<Inspection, 'inspectedOn' | 'reminderDays'>): CalendarDate | null {
  return reminderDays === null ? null : addCalendarDays(inspectedOn, reminderDays);
}
