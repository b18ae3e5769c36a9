import type { SqlExecutor } from './database';
import { getRequiredRow, insertRows, updateRow, type Row, type Table } from './statements';
import type { NamedHive } from '../domain/apiary';
import { createNameKey, sortByName } from '../domain/text';
import type { CalendarDate, Hive, HiveRecord } from '../domain/types';

export interface ArchivedHive extends Pick<HiveRecord, 'id' | 'name' | 'archiveReason'> {
  archivedOn: CalendarDate;
  visitCount: number;
}

const RECORD_COLUMNS: (keyof HiveRecord)[] = [
  'id',
  'name',
  'note',
  'status',
  'createdAt',
  'yardId',
  'queenYear',
  'nextCheckAt',
  'isNextCheckManual',
  'archivedOn',
  'archiveReason',
];

const HIVES: Table<keyof HiveRecord | 'nameKey'> = {
  name: 'hives',
  columns: [...RECORD_COLUMNS, 'nameKey'],
};

const YARD_NAME = '(SELECT name FROM yards WHERE id = hives.yardId) AS yardName';

function toHiveRecord(row: Row<HiveRecord>): HiveRecord {
  return { ...row, isNextCheckManual: row.isNextCheckManual === 1 };
}

export async function getHive(sql: SqlExecutor, hiveId: string): Promise<Hive> {
  const row = await getRequiredRow<Row<Hive>>(
    sql,
    `SELECT ${RECORD_COLUMNS.join(',')}, ${YARD_NAME},
       (SELECT reminderId FROM scheduledReminders WHERE reminderId = hives.id) AS reminderId
     FROM hives WHERE id = ?`,
    [hiveId],
  );
  return { ...row, ...toHiveRecord(row) };
}

export async function listHiveRecords(sql: SqlExecutor): Promise<HiveRecord[]> {
  const rows = await sql.getAllAsync<Row<HiveRecord>>(
    `SELECT ${RECORD_COLUMNS.join(',')} FROM hives ORDER BY rowid`,
    [],
  );
  return rows.map(toHiveRecord);
}

export async function listActiveHives(sql: SqlExecutor): Promise<NamedHive[]> {
  const hives = await sql.getAllAsync<NamedHive>(
    `SELECT id, name, yardId, ${YARD_NAME} FROM hives WHERE status = 'active'`,
    [],
  );
  return sortByName(hives);
}

export async function listArchivedHives(sql: SqlExecutor): Promise<ArchivedHive[]> {
  const hives = await sql.getAllAsync<ArchivedHive>(
    `SELECT id, name, archivedOn, archiveReason,
       (SELECT count(*) FROM inspections WHERE hiveId = hives.id AND status = 'complete')
         AS visitCount
     FROM hives WHERE status = 'archived'`,
    [],
  );
  return sortByName(hives);
}

export function insertHives(sql: SqlExecutor, hives: readonly HiveRecord[]): Promise<void> {
  return insertRows(
    sql,
    HIVES,
    hives.map((hive) => ({ ...hive, nameKey: createNameKey(hive.name) })),
  );
}

export function updateHive(
  sql: SqlExecutor,
  hiveId: string,
  changes: Partial<HiveRecord>,
): Promise<void> {
  const nameKey = changes.name === undefined ? undefined : createNameKey(changes.name);
  return updateRow(sql, HIVES, hiveId, { ...changes, nameKey });
}

/** Cascades to the hive's inspections, feedings and treatments. */
export async function deleteHiveRow(sql: SqlExecutor, hiveId: string): Promise<void> {
  await sql.runAsync('DELETE FROM hives WHERE id = ?', [hiveId]);
}
