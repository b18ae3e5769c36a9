import type { SqlExecutor } from './database';
import { selectInspections } from './inspectionRepository';
import { findRow, getRequiredRow, type Page } from './statements';
import { getYearRange } from '../domain/dates';
import { CHART_VISIT_COUNT, type TrendPoint } from '../domain/trend';
import type { Inspection, Timestamp, Weather } from '../domain/types';
import type { MiteCount } from '../domain/varroa';

export type MiteSample = MiteCount & Pick<Inspection, 'inspectedOn'>;

export const IS_FULL_INSPECTION = "status = 'complete' AND kind = 'full'";
export const IS_MITE_SAMPLE = "status = 'complete' AND sampleSize IS NOT NULL";
/** Of two visits at the same instant, the one entered later is the newer. */
export const NEWEST_FIRST = 'ORDER BY inspectedAt DESC, rowid DESC';

const VISIT_COUNT_QUERY =
  "SELECT count(*) AS rowCount FROM inspections WHERE hiveId = ? AND status = 'complete'";

/** A page of complete inspections and quick visits, newest first. */
export function listVisits(sql: SqlExecutor, hiveId: string, page: Page): Promise<Inspection[]> {
  return selectInspections(
    sql,
    `WHERE hiveId = ? AND status = 'complete' ${NEWEST_FIRST} LIMIT ? OFFSET ?`,
    [hiveId, page.limit, page.offset],
  );
}

export async function countVisits(sql: SqlExecutor, hiveId: string): Promise<number> {
  const { rowCount } = await getRequiredRow<{ rowCount: number }>(sql, VISIT_COUNT_QUERY, [hiveId]);
  return rowCount;
}

/** The full inspection that precedes `inspection`, which need not be stored. */
export async function findPreviousInspection(
  sql: SqlExecutor,
  { id, hiveId, inspectedAt }: Pick<Inspection, 'id' | 'hiveId' | 'inspectedAt'>,
): Promise<Inspection | null> {
  const [previous] = await selectInspections(
    sql,
    `WHERE hiveId = ? AND ${IS_FULL_INSPECTION} AND inspectedAt <= ? AND id <> ? ${NEWEST_FIRST} LIMIT 1`,
    [hiveId, inspectedAt, id],
  );
  return previous ?? null;
}

/** Whether no other full inspection of the hive is dated after `inspectedAt`. */
export async function isLatestInspection(
  sql: SqlExecutor,
  { id, hiveId, inspectedAt }: Pick<Inspection, 'id' | 'hiveId' | 'inspectedAt'>,
): Promise<boolean> {
  const laterRow = await findRow(
    sql,
    `SELECT 1 FROM inspections WHERE hiveId = ? AND ${IS_FULL_INSPECTION} AND inspectedAt > ? AND id <> ? LIMIT 1`,
    [hiveId, inspectedAt, id],
  );
  return laterRow === null;
}

async function listChartRows<Result>(
  sql: SqlExecutor,
  hiveId: string,
  columns: string,
  condition: string,
): Promise<Result[]> {
  const rows = await sql.getAllAsync<Result>(
    `SELECT inspectedOn, ${columns} FROM inspections WHERE hiveId = ? AND ${condition} ${NEWEST_FIRST} LIMIT ?`,
    [hiveId, CHART_VISIT_COUNT],
  );
  return rows.reverse();
}

/** The most recent full inspections, oldest first. */
export function listTrendPoints(sql: SqlExecutor, hiveId: string): Promise<TrendPoint[]> {
  return listChartRows(sql, hiveId, 'strength, honeyFrames', IS_FULL_INSPECTION);
}

/** The most recent wash or roll counts, oldest first, quick visits included. */
export function listMiteSamples(sql: SqlExecutor, hiveId: string): Promise<MiteSample[]> {
  return listChartRows(sql, hiveId, 'varroaMethod, mitesCounted, sampleSize', IS_MITE_SAMPLE);
}

/** The visits of all time and the harvest of `year`, in one statement. */
export function getHiveTotals(
  sql: SqlExecutor,
  hiveId: string,
  year: number,
): Promise<{ visitCount: number; harvestKg: number }> {
  return getRequiredRow(
    sql,
    `SELECT (${VISIT_COUNT_QUERY}) AS visitCount, total(harvestKg) AS harvestKg FROM inspections
    WHERE hiveId = ? AND harvestKg IS NOT NULL AND inspectedOn BETWEEN ? AND ?`,
    [hiveId, hiveId, ...getYearRange(year)],
  );
}

/** The latest weather recorded in a yard during `period`. A null `yardId` selects hives with no yard. */
export function findYardWeather(
  sql: SqlExecutor,
  yardId: string | null,
  period: { start: Timestamp; end: Timestamp },
): Promise<Weather | null> {
  return findRow(
    sql,
    `SELECT weatherCondition, temperatureC, wind FROM inspections
     WHERE hiveId IN (SELECT id FROM hives WHERE yardId IS ?) AND ${IS_FULL_INSPECTION}
       AND inspectedAt BETWEEN ? AND ?
       AND coalesce(weatherCondition, temperatureC, wind) IS NOT NULL
     ${NEWEST_FIRST} LIMIT 1`,
    [yardId, period.start, period.end],
  );
}
