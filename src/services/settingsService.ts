import type { ServiceContext } from './serviceContext';
import { updateSettings } from '../db/settingsRepository';
import type { Settings } from '../domain/types';

export async function saveSettings(
  { database, reminders }: ServiceContext,
  changes: Partial<Settings>,
): Promise<void> {
  await database.runInTransaction((sql) => updateSettings(sql, changes));
  if ('reminderHour' in changes || 'reminderMinute' in changes) void reminders.syncReminders();
}
