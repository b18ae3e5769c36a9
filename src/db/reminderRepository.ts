import type { SqlExecutor } from './database';
import { createPlaceholders, insertRows, type Table } from './statements';
import type { DueDate, ScheduledReminder } from '../domain/reminderPlan';
import type { CalendarDate } from '../domain/types';

const SCHEDULED_REMINDERS: Table<keyof ScheduledReminder> = {
  name: 'scheduledReminders',
  columns: ['reminderId', 'fireAt'],
};

/** Every next check, and the treatments with a reminder that end on `earliestEndDate` or later. */
export function listDueDates(sql: SqlExecutor, earliestEndDate: CalendarDate): Promise<DueDate[]> {
  // CROSS JOIN fixes the join order, so that SQLite starts from the few unfinished treatments.
  return sql.getAllAsync(
    `SELECT id AS reminderId, id AS hiveId, name AS hiveName, NULL AS product, nextCheckAt AS dueOn
     FROM hives WHERE nextCheckAt IS NOT NULL
     UNION ALL
     SELECT treatments.id, hives.id, hives.name, product, endDate
     FROM treatments
     CROSS JOIN inspections ON inspections.id = treatments.inspectionId
     CROSS JOIN hives ON hives.id = inspections.hiveId
     WHERE endDate >= ? AND hasReminder
       AND inspections.status = 'complete' AND hives.status = 'active'`,
    [earliestEndDate],
  );
}

export function listScheduledReminders(sql: SqlExecutor): Promise<ScheduledReminder[]> {
  return sql.getAllAsync('SELECT reminderId, fireAt FROM scheduledReminders', []);
}

export async function deleteScheduledReminders(
  sql: SqlExecutor,
  reminderIds: string[],
): Promise<void> {
  await sql.runAsync(
    `DELETE FROM scheduledReminders WHERE reminderId IN (${createPlaceholders(reminderIds.length)})`,
    reminderIds,
  );
}

export async function upsertScheduledReminders(
  sql: SqlExecutor,
  reminders: readonly ScheduledReminder[],
): Promise<void> {
  await deleteScheduledReminders(
    sql,
    reminders.map(({ reminderId }) => reminderId),
  );
  await insertRows(sql, SCHEDULED_REMINDERS, reminders);
}
