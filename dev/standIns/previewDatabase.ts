import { subDays } from 'date-fns/subDays';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { updateBackupStatus } from '../../src/db/backupRepository';
import type { SqlConnection } from '../../src/db/database';
import { NewerSchemaError, StorageWriteError } from '../../src/db/errors';
import { initializeDatabase } from '../../src/db/initializeDatabase';
import { replaceLogbook } from '../../src/db/logbookRepository';
import { previewOptions } from '../previewOptions';
import { createScenario } from '../scenarios/scenarios';

const { scenario, seed, fault } = previewOptions;

// All scenarios share one file, because expo-sqlite has only six file slots in a browser.
const BASE_NAME = scenario ? 'scenario' : 'preview';
const CONTENT_KEY = `${BASE_NAME}.content`;
const FILE_NAME_KEY = `${BASE_NAME}.fileName`;
const SCENARIO_BACKUP_AGE_DAYS = 15;

function getFileName(): string {
  return localStorage.getItem(FILE_NAME_KEY) ?? `${BASE_NAME}.db`;
}

/** Real expo-sqlite. The file is recreated when the scenario changes, and kept across reloads. */
export async function openPreviewDatabase(now: Date): Promise<SqlConnection> {
  if (fault === 'newer-database') throw new NewerSchemaError(99, 1);
  if (fault === 'disk-full') throw new StorageWriteError(new Error('Simulated full disk'));

  const expectedContent = `${scenario}:${seed}`;
  if (localStorage.getItem(CONTENT_KEY) === expectedContent)
    return openDatabaseAsync(getFileName());

  await deleteDatabaseAsync(getFileName());
  const connection = await openDatabaseAsync(getFileName());
  if (scenario) {
    const database = await initializeDatabase(connection);
    const lastSavedAt = subDays(now, SCENARIO_BACKUP_AGE_DAYS).toISOString();
    await database.runInTransaction(async (sql) => {
      await replaceLogbook(sql, createScenario(scenario, now, seed));
      await updateBackupStatus(sql, { lastSavedAt, backedUpUntil: lastSavedAt });
    });
  }
  localStorage.setItem(CONTENT_KEY, expectedContent);
  return connection;
}

/** A browser database cannot be renamed, so the next one gets a new name instead. */
export function quarantineDatabase(): Promise<() => Promise<void>> {
  const damagedFileName = getFileName();
  localStorage.setItem(FILE_NAME_KEY, `${BASE_NAME}-${Date.now()}.db`);
  return Promise.resolve(() =>
    Promise.resolve(localStorage.setItem(FILE_NAME_KEY, damagedFileName)),
  );
}
