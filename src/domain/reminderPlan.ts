import { compareTimestamps, toLocalInstant } from './dates';
import type { CalendarDate, Settings, Timestamp } from './types';

/** iOS keeps only 64 pending notifications per app. */
const MAX_PENDING_REMINDERS = 60;

/** A next check or a treatment end date that calls for a notification. */
export interface DueDate {
  /** The hive id for a next check, and the treatment id for a treatment. */
  reminderId: string;
  hiveId: string;
  hiveName: string;
  /** Null for a next check. */
  product: string | null;
  dueOn: CalendarDate;
}

/** A notification that the device may hold. */
export interface ScheduledReminder {
  reminderId: string;
  fireAt: Timestamp;
}

export type Reminder = DueDate & ScheduledReminder;

interface ReminderPlan {
  /** The soonest future reminders, all of which the device should hold. */
  upcoming: Reminder[];
  /** The subset of `upcoming` that `scheduled` lacks or lists with another time. */
  unrecorded: Reminder[];
  /** Removed or moved. Cancelling a moved one dismisses its delivered notification. */
  obsoleteIds: string[];
}

interface ReminderState {
  dueDates: DueDate[];
  scheduled: ScheduledReminder[];
  settings: Settings;
}

export function planReminders(
  { dueDates, scheduled, settings }: ReminderState,
  now: Date,
): ReminderPlan {
  const currentTime = now.toISOString();
  const reminders = dueDates.map((dueDate) => ({
    ...dueDate,
    fireAt: toLocalInstant(
      dueDate.dueOn,
      settings.reminderHour,
      settings.reminderMinute,
    ).toISOString(),
  }));
  const upcoming = reminders
    .filter(({ fireAt }) => fireAt > currentTime)
    .sort((left, right) => compareTimestamps(left.fireAt, right.fireAt))
    .slice(0, MAX_PENDING_REMINDERS);

  const scheduledTimes = new Map(scheduled.map(({ reminderId, fireAt }) => [reminderId, fireAt]));
  const isRecorded = ({ reminderId, fireAt }: Reminder): boolean =>
    scheduledTimes.get(reminderId) === fireAt;
  // Android can deliver late, so a reminder that has fallen due is kept until its date changes.
  const pastReminders = reminders.filter(({ fireAt }) => fireAt <= currentTime);
  const retainedIds = new Set(
    [...upcoming, ...pastReminders].filter(isRecorded).map(({ reminderId }) => reminderId),
  );

  return {
    upcoming,
    unrecorded: upcoming.filter((reminder) => !isRecorded(reminder)),
    obsoleteIds: [...scheduledTimes.keys()].filter((reminderId) => !retainedIds.has(reminderId)),
  };
}

export function formatNextCheckReminder(hiveName: string): string {
  return `Time to check ${hiveName}`;
}

export function formatTreatmentReminder(hiveName: string, product: string): string {
  return `${product} ends today in ${hiveName}`;
}
