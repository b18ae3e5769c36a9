import type { NotificationPermission, ReminderScheduler } from './reminderScheduler';
import type { Database } from '../db/database';
import {
  deleteScheduledReminders,
  listDueDates,
  listScheduledReminders,
  upsertScheduledReminders,
} from '../db/reminderRepository';
import { createSerialQueue } from '../db/serialQueue';
import { getSettings } from '../db/settingsRepository';
import { addCalendarDays, toCalendarDate } from '../domain/dates';
import { planReminders, type Reminder } from '../domain/reminderPlan';

export interface AlertStatus {
  /** Null until the first sync has read it. */
  permission: NotificationPermission | null;
  /** A future due date has no notification, for lack of permission or after a failure. */
  areAlertsOff: boolean;
}

export interface ReminderService {
  /** Brings the scheduler in line with the database. Never prompts and never rejects. */
  syncReminders: () => Promise<void>;
  /** Prompts for permission if the user has not decided yet, then syncs. Never rejects. */
  requestPermissionAndSync: () => Promise<void>;
  getAlertStatus: () => AlertStatus;
  subscribeToAlertStatus: (listener: () => void) => () => void;
}

/** How long after a treatment's end date its delivered notification is left on the device. */
const TREATMENT_NOTIFICATION_RETENTION_DAYS = 7;

function scheduleReminder(
  scheduler: ReminderScheduler,
  reminder: Reminder,
): Promise<string | null> {
  const { reminderId, hiveId, hiveName, product } = reminder;
  const fireAt = new Date(reminder.fireAt);
  return product === null
    ? scheduler.schedule(hiveId, hiveName, fireAt)
    : scheduler.scheduleTreatmentReminder({
        treatmentId: reminderId,
        hiveId,
        hiveName,
        product,
        fireAt,
      });
}

export function createReminderService(
  database: Database,
  scheduler: ReminderScheduler,
  getCurrentTime: () => Date,
): ReminderService {
  const enqueue = createSerialQueue();
  const listeners = new Set<() => void>();
  let alertStatus: AlertStatus = { permission: null, areAlertsOff: false };

  function updateAlertStatus({ permission, areAlertsOff }: AlertStatus): void {
    if (permission === alertStatus.permission && areAlertsOff === alertStatus.areAlertsOff) return;
    alertStatus = { permission, areAlertsOff };
    listeners.forEach((listener) => listener());
  }

  async function cancelReminders(reminderIds: string[]): Promise<void> {
    if (reminderIds.length === 0) return;
    await Promise.all(reminderIds.map((reminderId) => scheduler.cancel(reminderId)));
    await database.runInTransaction((sql) => deleteScheduledReminders(sql, reminderIds));
  }

  /** Resolves to whether every reminder that is still in the future was scheduled. */
  async function scheduleReminders(reminders: Reminder[]): Promise<boolean> {
    const outcomes = await Promise.all(
      reminders.map(async (reminder) => {
        const reminderId = await scheduleReminder(scheduler, reminder).catch(() => null);
        return reminderId !== null || new Date(reminder.fireAt) <= getCurrentTime();
      }),
    );
    return outcomes.every(Boolean);
  }

  async function applyReminderPlan(): Promise<boolean> {
    const now = getCurrentTime();
    const earliestEndDate = addCalendarDays(
      toCalendarDate(now),
      -TREATMENT_NOTIFICATION_RETENTION_DAYS,
    );
    const state = await database.runQuery(async (sql) => ({
      dueDates: await listDueDates(sql, earliestEndDate),
      scheduled: await listScheduledReminders(sql),
      settings: await getSettings(sql),
    }));
    const { upcoming, unrecorded, obsoleteIds } = planReminders(state, now);
    // After a failure the ids stay recorded, so the next sync cancels them.
    await cancelReminders(obsoleteIds).catch(() => undefined);
    // Recording precedes scheduling, so that no crash leaves a notification that nothing cancels.
    if (unrecorded.length > 0) {
      await database.runInTransaction((sql) => upsertScheduledReminders(sql, unrecorded));
    }
    // Recorded reminders are scheduled again, because a force-stop on Android drops every alarm.
    return scheduleReminders(upcoming);
  }

  function syncReminders(): Promise<void> {
    return enqueue(async () => {
      const isSynced = await applyReminderPlan().catch(() => false);
      const permission = await scheduler.getPermission().catch(() => alertStatus.permission);
      updateAlertStatus({ permission, areAlertsOff: !isSynced });
    });
  }

  async function requestPermissionIfUndetermined(): Promise<void> {
    if ((await scheduler.getPermission()) === 'undetermined') await scheduler.requestPermission();
  }

  return {
    syncReminders,
    // A failed prompt is treated like a denial, which the sync reports.
    requestPermissionAndSync: () =>
      requestPermissionIfUndetermined().then(syncReminders, syncReminders),
    getAlertStatus: () => alertStatus,
    subscribeToAlertStatus: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
