import { createDatabase, type Database, type SqlConnection } from './database';
import { NewerSchemaError } from './errors';
import { INITIAL_SCHEMA } from './migrations/001-initial-schema';
import { getRequiredRow } from './statements';

/** The migration at index N upgrades `user_version` N to N + 1. */
const MIGRATIONS = [INITIAL_SCHEMA];

// The cache grows on demand to 32 MB. With the default 2 MB, a large restore spills index pages to
// disk and reads them back many times. Statement journals and sorts stay in memory for that reason too.
const CONNECTION_SETTINGS = `
  PRAGMA foreign_keys = ON;
  PRAGMA cache_size = -32000;
  PRAGMA temp_store = MEMORY;`;

async function migrateDatabase(database: Database): Promise<void> {
  const { user_version: schemaVersion } = await database.runQuery((sql) =>
    getRequiredRow<{ user_version: number }>(sql, 'PRAGMA user_version'),
  );
  if (schemaVersion > MIGRATIONS.length)
    throw new NewerSchemaError(schemaVersion, MIGRATIONS.length);
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < schemaVersion) continue;
    await database.runInTransaction((sql) =>
      sql.execAsync(`${migration} PRAGMA user_version = ${index + 1};`),
    );
  }
}

/** Closes `connection` and rejects, without writing, when the file is unreadable or newer. */
export async function initializeDatabase(
  connection: SqlConnection,
  onDamaged?: () => void,
): Promise<Database> {
  const database = createDatabase(connection, onDamaged);
  try {
    await connection.execAsync(CONNECTION_SETTINGS);
    await migrateDatabase(database);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
