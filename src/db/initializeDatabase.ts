import { createDatabase, type Database, type SqlConnection } from './database';
import { NewerSchemaError } from './errors';
import { INITIAL_SCHEMA } from './migrations/001-initial-schema';
import { getRequiredRow } from './statements';

/** The migration at index N upgrades `user_version` N to N + 1. */
const MIGRATIONS = [INITIAL_SCHEMA];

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
    await connection.execAsync('PRAGMA foreign_keys = ON');
    await migrateDatabase(database);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
