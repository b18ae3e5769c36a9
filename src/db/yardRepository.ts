import type { SqlExecutor } from './database';
import { findRow, insertRows, updateRow, type Table } from './statements';
import { createNameKey, sortByName } from '../domain/text';
import type { Yard } from '../domain/types';

const YARDS: Table<keyof Yard | 'nameKey'> = { name: 'yards', columns: ['id', 'name', 'nameKey'] };

export async function listYards(sql: SqlExecutor): Promise<Yard[]> {
  return sortByName(await sql.getAllAsync<Yard>('SELECT id, name FROM yards ORDER BY rowid', []));
}

export function findYardByName(sql: SqlExecutor, name: string): Promise<Yard | null> {
  return findRow(sql, 'SELECT id, name FROM yards WHERE nameKey = ?', [createNameKey(name)]);
}

export function insertYards(sql: SqlExecutor, yards: readonly Yard[]): Promise<void> {
  return insertRows(
    sql,
    YARDS,
    yards.map((yard) => ({ ...yard, nameKey: createNameKey(yard.name) })),
  );
}

export function updateYardName(sql: SqlExecutor, yardId: string, name: string): Promise<void> {
  return updateRow(sql, YARDS, yardId, { name, nameKey: createNameKey(name) });
}

/** A yard exists only while a hive, active or archived, belongs to it. */
export async function deleteEmptyYards(sql: SqlExecutor): Promise<void> {
  await sql.execAsync(
    'DELETE FROM yards WHERE NOT EXISTS (SELECT 1 FROM hives WHERE yardId = yards.id)',
  );
}
