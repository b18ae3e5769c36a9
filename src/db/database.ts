import { StorageWriteError } from './errors';
import { createSerialQueue } from './serialQueue';

export type SqlValue = string | number | null;

/** What a repository needs to run statements. */
export interface SqlExecutor {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
}

/** The subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection extends SqlExecutor {
  closeAsync(): Promise<void>;
}

export type SqlOperation<Result> = (sql: SqlExecutor) => Promise<Result>;

/** `cacheKey` must include every value on which the result of `operation` depends. */
export interface CachedQuery<Result> {
  cacheKey: string;
  operation: SqlOperation<Result>;
}

/**
 * Serialises all access to one connection, so a read never sees half of a transaction.
 * An operation must not call back into its `Database`: it would wait for itself.
 */
export interface Database {
  runQuery<Result>(operation: SqlOperation<Result>): Promise<Result>;
  /** Resolves to the same object, without reading again, until the next transaction. */
  runCachedQuery<Result>(query: CachedQuery<Result>): Promise<Result>;
  /** Undefined unless `query` has run since the last transaction. */
  getCachedResult<Result>(query: CachedQuery<Result>): Result | undefined;
  /** Rejects with `StorageWriteError`, after a rollback, when any statement fails. */
  runInTransaction<Result>(operation: SqlOperation<Result>): Promise<Result>;
  close(): Promise<void>;
}

// The transaction helpers of expo-sqlite either open a second connection, which has foreign keys
// off, or replace the cause of a failure with a rollback error.
async function executeTransaction<Result>(
  sql: SqlExecutor,
  operation: SqlOperation<Result>,
): Promise<Result> {
  try {
    await sql.execAsync('BEGIN');
    const result = await operation(sql);
    await sql.execAsync('COMMIT');
    return result;
  } catch (cause) {
    // SQLite rolls back by itself on a full disk, and ROLLBACK then fails.
    await sql.execAsync('ROLLBACK').catch(() => undefined);
    throw new StorageWriteError(cause);
  }
}

async function isDamaged(sql: SqlExecutor): Promise<boolean> {
  const rows = await sql
    .getAllAsync<{ quick_check: string }>('PRAGMA quick_check(1)', [])
    .catch(() => []);
  return rows[0]?.quick_check !== 'ok';
}

/** On Android, Expo's registry of prepared statements is not safe for concurrent use. */
function serializeStatements(connection: SqlConnection): SqlExecutor {
  const enqueue = createSerialQueue();
  return {
    execAsync: (source) => enqueue(() => connection.execAsync(source)),
    runAsync: (source, params) => enqueue(() => connection.runAsync(source, params)),
    getAllAsync: (source, params) => enqueue(() => connection.getAllAsync(source, params)),
  };
}

/**
 * `onDamaged` is called when a query fails because the file is corrupt. The integrity check reads
 * every page, so it runs after a failed query and not at each launch.
 */
export function createDatabase(connection: SqlConnection, onDamaged?: () => void): Database {
  const sql = serializeStatements(connection);
  const enqueue = createSerialQueue();
  const cachedResults = new Map<string, unknown>();
  let closePromise: Promise<void> | undefined;

  async function executeQuery<Result>(operation: SqlOperation<Result>): Promise<Result> {
    try {
      return await operation(sql);
    } catch (error) {
      if (!closePromise && (await isDamaged(sql))) onDamaged?.();
      throw error;
    }
  }

  function getCachedResult<Result>({ cacheKey }: CachedQuery<Result>): Result | undefined {
    return cachedResults.get(cacheKey) as Result | undefined;
  }

  return {
    runQuery: (operation) => enqueue(() => executeQuery(operation)),
    runCachedQuery: (query) =>
      enqueue(async () => {
        const result = getCachedResult(query) ?? (await executeQuery(query.operation));
        cachedResults.set(query.cacheKey, result);
        return result;
      }),
    getCachedResult,
    runInTransaction: (operation) =>
      enqueue(() => {
        cachedResults.clear();
        return executeTransaction(sql, operation);
      }),
    close: () => (closePromise ??= enqueue(() => connection.closeAsync())),
  };
}
