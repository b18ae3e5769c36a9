import type { SqlExecutor } from './database';
import { getRequiredRow, type Row } from './statements';
import { groupItems } from '../domain/collections';
import { createNameKey } from '../domain/text';
import type { CalendarDate, Treatment } from '../domain/types';

const RECENT_PRODUCT_COUNT = 4;

/** Excludes the few drafts, which is cheaper than looking up each treatment's inspection. */
export const IS_SAVED_TREATMENT =
  "inspectionId NOT IN (SELECT id FROM inspections WHERE status = 'draft')";

const BELONGS_TO_HIVE =
  "inspectionId IN (SELECT id FROM inspections WHERE hiveId = ? AND status = 'complete')";

export function toTreatment(row: Row<Treatment>): Treatment {
  return { ...row, hasReminder: row.hasReminder === 1 };
}

/** The latest saved treatment with each of the most recently used products. */
export async function listRecentProducts(sql: SqlExecutor): Promise<Treatment[]> {
  const rows = await sql.getAllAsync<Row<Treatment>>(
    `WITH ranked AS (
       SELECT id, row_number() OVER (PARTITION BY product ORDER BY startDate DESC, rowid DESC) AS rank
       FROM treatments
       WHERE ${IS_SAVED_TREATMENT}
     )
     SELECT * FROM treatments WHERE id IN (SELECT id FROM ranked WHERE rank = 1)
     ORDER BY startDate DESC, rowid DESC`,
    [],
  );
  // SQLite folds only ASCII case, so spellings of one product are merged here.
  const spellingGroups = groupItems(rows.map(toTreatment), ({ product }) => createNameKey(product));
  return [...spellingGroups.values()]
    .flatMap((group) => group.slice(0, 1))
    .slice(0, RECENT_PRODUCT_COUNT);
}

export async function listTreatmentsEndingFrom(
  sql: SqlExecutor,
  hiveId: string,
  earliestEndDate: CalendarDate,
): Promise<Treatment[]> {
  const rows = await sql.getAllAsync<Row<Treatment>>(
    `SELECT * FROM treatments WHERE ${BELONGS_TO_HIVE} AND endDate >= ? ORDER BY endDate`,
    [hiveId, earliestEndDate],
  );
  return rows.map(toTreatment);
}

export async function countTreatments(sql: SqlExecutor, hiveId: string): Promise<number> {
  const { rowCount } = await getRequiredRow<{ rowCount: number }>(
    sql,
    `SELECT count(*) AS rowCount FROM treatments WHERE ${BELONGS_TO_HIVE}`,
    [hiveId],
  );
  return rowCount;
}

export async function disableTreatmentReminders(sql: SqlExecutor, hiveId: string): Promise<void> {
  await sql.runAsync(`UPDATE treatments SET hasReminder = 0 WHERE ${BELONGS_TO_HIVE}`, [hiveId]);
}
