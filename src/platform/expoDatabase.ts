import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '../db/database';

const DATABASE_NAME = 'broodbook.db';
/** A leftover rollback journal belongs to its database, and must not be applied to a new one. */
const DATABASE_FILE_NAMES = [DATABASE_NAME, `${DATABASE_NAME}-journal`];

export function openDatabase(): Promise<SqlConnection> {
  // On Android a shared connection is closed when any one of its wrappers is garbage collected.
  return openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
}

async function moveDatabaseFiles(sourcePrefix: string, destinationPrefix: string): Promise<void> {
  // This is expo-sqlite's default directory on both platforms.
  const directory = new Directory(Paths.document, 'SQLite');
  for (const fileName of DATABASE_FILE_NAMES) {
    const source = new File(directory, sourcePrefix + fileName);
    if (source.exists)
      await source.move(new File(directory, destinationPrefix + fileName), { overwrite: true });
  }
}

export async function quarantineDatabase(): Promise<() => Promise<void>> {
  const prefix = `damaged-${Date.now()}-`;
  await moveDatabaseFiles('', prefix);
  return () => moveDatabaseFiles(prefix, '');
}
