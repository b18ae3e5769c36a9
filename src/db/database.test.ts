import { NewerSchemaError, StorageWriteError } from './errors';
import { initializeDatabase } from './initializeDatabase';
import { insertYards, listYards } from './yardRepository';
import { TestStorage } from '../../test/support/TestStorage';

const yard = { id: 'yard', name: 'Orchard' };
const manyYards = Array.from({ length: 500 }, (_, index) => ({
  id: `${index}`,
  name: `Yard ${index}`,
}));

async function createTestDatabase() {
  const storage = new TestStorage();
  return { storage, database: await initializeDatabase(storage.openConnection()) };
}

describe('a transaction', () => {
  test('rolls back every statement when one fails', async () => {
    const { database } = await createTestDatabase();

    const transaction = database.runInTransaction(async (sql) => {
      await insertYards(sql, [yard]);
      await insertYards(sql, [yard]);
    });

    await expect(transaction).rejects.toThrow(StorageWriteError);
    expect(await database.runQuery(listYards)).toEqual([]);
  });

  test('on a full disk reports that as its cause', async () => {
    const { storage, database } = await createTestDatabase();
    storage.fillDisk();

    const error = await database
      .runInTransaction((sql) => insertYards(sql, manyYards))
      .catch((cause) => cause);

    expect(error.cause.message).toBe('database or disk is full');
  });

  test('succeeds on retry after space is freed', async () => {
    const { storage, database } = await createTestDatabase();
    const insertAll = () => database.runInTransaction((sql) => insertYards(sql, manyYards));
    storage.fillDisk();
    await expect(insertAll()).rejects.toThrow(StorageWriteError);

    storage.freeDisk();
    await insertAll();

    expect(storage.countRows('yards')).toBe(500);
  });

  test('is not rolled back by a concurrent one that fails', async () => {
    const { database } = await createTestDatabase();

    await Promise.allSettled([
      database.runInTransaction((sql) => insertYards(sql, [yard])),
      database.runInTransaction((sql) => sql.execAsync('INSERT INTO missingTable VALUES (1)')),
    ]);

    expect(await database.runQuery(listYards)).toEqual([yard]);
  });
});

describe('a cached query', () => {
  const query = { cacheKey: 'yards', operation: listYards };

  test('resolves to the same object while nothing is written', async () => {
    const { database } = await createTestDatabase();
    const firstResult = await database.runCachedQuery(query);

    expect(await database.runCachedQuery(query)).toBe(firstResult);
  });

  test('sees a transaction that was queued before it', async () => {
    const { database } = await createTestDatabase();
    await database.runCachedQuery(query);

    void database.runInTransaction((sql) => insertYards(sql, [yard]));

    expect(await database.runCachedQuery(query)).toEqual([yard]);
  });

  test('keeps no result after a transaction that was queued during its read', async () => {
    const { database } = await createTestDatabase();

    void database.runCachedQuery(query);
    await database.runInTransaction((sql) => insertYards(sql, [yard]));

    expect(database.getCachedResult(query)).toBeUndefined();
  });
});

describe('initializeDatabase', () => {
  test('refuses a newer database and leaves its bytes unchanged', async () => {
    const { storage } = await createTestDatabase();
    storage.selectRows('PRAGMA user_version = 99');
    const originalBytes = storage.readBytes();

    await expect(initializeDatabase(storage.openConnection())).rejects.toThrow(NewerSchemaError);

    expect(Buffer.compare(storage.readBytes(), originalBytes)).toBe(0);
  });

  test('refuses a corrupt file and leaves its bytes unchanged', async () => {
    const storage = new TestStorage();
    const corruptBytes = new Uint8Array(8192).fill(7);
    storage.replaceFile(corruptBytes);

    await expect(initializeDatabase(storage.openConnection())).rejects.toThrow(
      'file is not a database',
    );

    expect(new Set(corruptBytes)).toEqual(new Set([7]));
    expect(() => storage.countRows('sqlite_schema')).toThrow('file is not a database');
  });

  test('leaves no table and no version behind when a migration runs out of space', async () => {
    const storage = new TestStorage();
    storage.selectRows('PRAGMA max_page_count = 8');

    await expect(initializeDatabase(storage.openConnection())).rejects.toThrow(StorageWriteError);

    expect(storage.countRows('sqlite_schema')).toBe(0);
    expect(storage.selectRows('PRAGMA user_version')).toEqual([{ user_version: 0 }]);
  });
});
