import type { SqlExecutor, SqlValue } from './database';
import { selectInspections } from './inspectionRepository';
import type { Page, Row } from './statements';
import { IS_SAVED_TREATMENT, toTreatment } from './treatmentRepository';
import { getYearRange } from '../domain/dates';
import type { TreatmentEntry } from '../domain/exports/treatmentRecord';
import type { Inspection } from '../domain/types';

/** A null member does not filter. */
export interface TreatmentFilter {
  year: number | null;
  yardId: string | null;
}

/** SQLite reads a negative limit as no limit. */
const ALL_ROWS: Page = { limit: -1, offset: 0 };

async function selectYears(
  sql: SqlExecutor,
  source: string,
  params: SqlValue[],
): Promise<number[]> {
  const rows = await sql.getAllAsync<{ year: string }>(source, params);
  return rows.map(({ year }) => Number(year));
}

/** The years in which the hive was visited, newest first. */
export function listVisitYears(sql: SqlExecutor, hiveId: string): Promise<number[]> {
  return selectYears(
    sql,
    `SELECT DISTINCT substr(inspectedOn, 1, 4) AS year FROM inspections
     WHERE hiveId = ? AND status = 'complete' ORDER BY year DESC`,
    [hiveId],
  );
}

/** Oldest first. A null `year` selects every visit. */
export function listVisitsInYear(
  sql: SqlExecutor,
  hiveId: string,
  year: number | null,
): Promise<Inspection[]> {
  return selectInspections(
    sql,
    "WHERE hiveId = ? AND status = 'complete' AND inspectedOn BETWEEN ? AND ? ORDER BY inspectedAt, rowid",
    [hiveId, ...getYearRange(year)],
  );
}

/** The years in which a treatment started, newest first. */
export function listTreatmentYears(sql: SqlExecutor): Promise<number[]> {
  // Each step is one index seek to the previous year, so the cost does not grow with the treatments.
  return selectYears(
    sql,
    `WITH RECURSIVE years (year) AS (
       SELECT '9999'
       UNION ALL
       SELECT (SELECT substr(startDate, 1, 4) FROM treatments
               WHERE startDate < years.year AND ${IS_SAVED_TREATMENT}
               ORDER BY startDate DESC LIMIT 1)
       FROM years WHERE year IS NOT NULL
     )
     SELECT year FROM years WHERE year < '9999' ORDER BY year DESC`,
    [],
  );
}

/** Saved treatments of active and archived hives, by start date, newest first. */
export async function listTreatmentEntries(
  sql: SqlExecutor,
  { year, yardId }: TreatmentFilter,
  page = ALL_ROWS,
): Promise<TreatmentEntry[]> {
  // CROSS JOIN fixes the join order, so that the start date index supplies the sort.
  const rows = await sql.getAllAsync<Row<TreatmentEntry>>(
    `SELECT treatments.*, hives.id AS hiveId, hives.name AS hiveName, yards.name AS yardName,
       hives.status = 'archived' AS isHiveArchived
     FROM treatments
     CROSS JOIN inspections ON inspections.id = treatments.inspectionId
     CROSS JOIN hives ON hives.id = inspections.hiveId
     LEFT JOIN yards ON yards.id = hives.yardId
     WHERE startDate BETWEEN ? AND ? AND inspections.status = 'complete'
       AND (? IS NULL OR hives.yardId = ?)
     ORDER BY startDate DESC, treatments.rowid DESC LIMIT ? OFFSET ?`,
    [...getYearRange(year), yardId, yardId, page.limit, page.offset],
  );
  return rows.map((row) => ({
    ...row,
    ...toTreatment(row),
    isHiveArchived: row.isHiveArchived === 1,
  }));
}
