import type { AppDependencies } from './appDependencies';
import type { FileAccess } from './fileAccess';
import { createReminderService, type ReminderService } from './reminderService';
import type { Database } from '../db/database';
import { initializeDatabase } from '../db/initializeDatabase';

/**
 * The first parameter of every service. A service resolves when its transaction has committed and
 * does not await the reminder sync, so no screen waits for notifications or a permission prompt.
 */
export interface ServiceContext {
  database: Database;
  reminders: ReminderService;
  fileAccess: FileAccess;
  getCurrentTime: () => Date;
}

type ServiceDependencies = Pick<
  AppDependencies,
  'openDatabase' | 'reminderScheduler' | 'fileAccess' | 'getCurrentTime'
>;

export async function openServiceContext(
  { openDatabase, reminderScheduler, fileAccess, getCurrentTime }: ServiceDependencies,
  onDatabaseDamaged?: () => void,
): Promise<ServiceContext> {
  const database = await initializeDatabase(await openDatabase(), onDatabaseDamaged);
  return {
    database,
    reminders: createReminderService(database, reminderScheduler, getCurrentTime),
    fileAccess,
    getCurrentTime,
  };
}
