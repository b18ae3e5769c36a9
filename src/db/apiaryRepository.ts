import type { SqlExecutor } from './database';
import { IS_FULL_INSPECTION, IS_MITE_SAMPLE, NEWEST_FIRST } from './historyRepository';
import type { Row } from './statements';
import { toTreatment } from './treatmentRepository';
import type { RoundHive } from '../domain/apiary';
import { groupItems } from '../domain/collections';
import type { HiveSummary } from '../domain/hiveFlags';
import { sortByName } from '../domain/text';
import { TREND_VISIT_COUNT } from '../domain/trend';
import type { CalendarDate, Treatment } from '../domain/types';

const FROM_HIVE_INSPECTIONS = `FROM inspections WHERE hiveId = hives.id AND ${IS_FULL_INSPECTION} ${NEWEST_FIRST}`;

// Each subquery is an index seek, so the cost depends on the number of hives and not of visits.
const HIVE_SUMMARY_QUERY = `
  SELECT hives.id, hives.name, hives.yardId, yards.name AS yardName, hives.nextCheckAt,
    latest.inspectedOn AS lastInspectedOn, latest.queenStatus, latest.queenCells, latest.strength,
    sample.varroaMethod, sample.mitesCounted, sample.sampleSize,
    (SELECT strength
     FROM (SELECT strength, inspectedAt, rowid AS entryOrder
           ${FROM_HIVE_INSPECTIONS} LIMIT ${TREND_VISIT_COUNT})
     ORDER BY inspectedAt, entryOrder LIMIT 1) AS earlierStrength,
    EXISTS (SELECT 1 FROM inspections WHERE hiveId = hives.id AND status = 'draft') AS hasDraft
  FROM hives
  LEFT JOIN yards ON yards.id = hives.yardId
  LEFT JOIN inspections AS latest ON latest.rowid = (SELECT rowid ${FROM_HIVE_INSPECTIONS} LIMIT 1)
  LEFT JOIN inspections AS sample ON sample.rowid = (
    SELECT rowid FROM inspections
    WHERE hiveId = hives.id AND ${IS_MITE_SAMPLE} ${NEWEST_FIRST} LIMIT 1
  )
  WHERE hives.status = 'active'`;

// CROSS JOIN fixes the join order, so that SQLite starts from the few unfinished treatments.
const UNFINISHED_TREATMENT_QUERY = `
  SELECT treatments.*, inspections.hiveId
  FROM treatments CROSS JOIN inspections ON inspections.id = treatments.inspectionId
  WHERE treatments.endDate >= ? AND inspections.status = 'complete'`;

/** Every active hive, in natural order. */
export async function listHiveSummaries(
  sql: SqlExecutor,
  today: CalendarDate,
): Promise<HiveSummary[]> {
  const [hiveRows, treatmentRows] = await Promise.all([
    sql.getAllAsync<Row<Omit<HiveSummary, 'unfinishedTreatments'>>>(HIVE_SUMMARY_QUERY, []),
    sql.getAllAsync<Row<Treatment> & { hiveId: string }>(UNFINISHED_TREATMENT_QUERY, [today]),
  ]);
  const treatmentGroups = groupItems(treatmentRows, ({ hiveId }) => hiveId);
  return sortByName(hiveRows).map((row) => ({
    ...row,
    hasDraft: row.hasDraft === 1,
    unfinishedTreatments: treatmentGroups.get(row.id)?.map(toTreatment) ?? [],
  }));
}

/** The active hives in the yard of `hiveId`. Hives with no yard count as one yard. */
export function listRoundHives(sql: SqlExecutor, hiveId: string): Promise<RoundHive[]> {
  return sql.getAllAsync(
    `SELECT id, name, (SELECT inspectedOn ${FROM_HIVE_INSPECTIONS} LIMIT 1) AS lastInspectedOn
     FROM hives WHERE status = 'active' AND yardId IS (SELECT yardId FROM hives WHERE id = ?)`,
    [hiveId],
  );
}
