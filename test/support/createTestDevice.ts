import { FakeFileAccess } from './FakeFileAccess';
import { TestStorage } from './TestStorage';
import { DEFAULT_NOW, parseLocalTime } from './time';
import { buildLogbook } from '../../dev/scenarios/records';
import { FakeReminderScheduler } from '../../dev/standIns/FakeReminderScheduler';
import { initializeDatabase } from '../../src/db/initializeDatabase';
import { readLogbook, replaceLogbook } from '../../src/db/logbookRepository';
import { openServiceContext } from '../../src/services/serviceContext';

/**
 * A phone with real SQLite, and fakes for its notifications, files and clock. Any `hives`,
 * `yards`, `inspections` or `settings` are stored first. The clock stands still unless
 * `getBaseTime` moves or the scheduler advances it.
 */
export async function createTestDevice({
  now = DEFAULT_NOW,
  permission = 'granted',
  getBaseTime,
  ...records
} = {}) {
  const startTime = parseLocalTime(now).getTime();
  const storage = new TestStorage();
  const reminderScheduler = new FakeReminderScheduler(getBaseTime ?? (() => startTime));
  reminderScheduler.setPermission(permission);

  if (Object.keys(records).length > 0) {
    const database = await initializeDatabase(storage.openConnection());
    await database.runInTransaction((sql) => replaceLogbook(sql, buildLogbook(records)));
    await database.close();
  }

  return {
    storage,
    reminderScheduler,
    fileAccess: new FakeFileAccess(storage),
    openDatabase: async () => storage.openConnection(),
    getCurrentTime: () => reminderScheduler.getCurrentTime(),
    readLogbook: () =>
      readLogbook({ getAllAsync: async (source, params) => storage.selectRows(source, params) }),
  };
}

/** A test device with its database open, for calling services with no screen. */
export async function createTestServices(options) {
  const device = await createTestDevice(options);
  const services = await openServiceContext(device);
  await services.reminders.syncReminders();
  return { ...device, ...services };
}

/** Lets a service's background reminder sync finish, without starting another. */
export function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
