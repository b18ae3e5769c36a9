import { listRoundHives } from '../db/apiaryRepository';
import type { CachedQuery, Database, SqlExecutor } from '../db/database';
import { getHiveTotals, listTrendPoints } from '../db/historyRepository';
import { getHive } from '../db/hiveRepository';
import { listTreatmentsEndingFrom } from '../db/treatmentRepository';
import { findNextHive, type RoundHive } from '../domain/apiary';
import { addCalendarDays, getYear } from '../domain/dates';
import { NUMBER_RULES } from '../domain/limits';
import { getTreatmentPhase } from '../domain/treatment';
import type { TrendPoint } from '../domain/trend';
import type { CalendarDate, Hive, Treatment } from '../domain/types';

const PREFETCH_TIMEOUT_MS = 200;

/** What Hive Detail shows before any scrolling. */
export interface HiveOverview {
  hive: Hive;
  visitCount: number;
  trendPoints: TrendPoint[];
  /** The total for the current year. */
  harvestKg: number;
  /** Running, or in their withdrawal period. */
  currentTreatments: Treatment[];
  /** The hive to inspect next. Null unless `isJustInspected`, and once the yard is done. */
  nextHive: RoundHive | null;
}

interface OverviewParams {
  hiveId: string;
  today: CalendarDate;
  isJustInspected: boolean;
}

async function loadHiveOverview(
  sql: SqlExecutor,
  { hiveId, today, isJustInspected }: OverviewParams,
): Promise<HiveOverview> {
  const [hive, totals, trendPoints, treatments] = await Promise.all([
    getHive(sql, hiveId),
    getHiveTotals(sql, hiveId, getYear(today)),
    listTrendPoints(sql, hiveId),
    listTreatmentsEndingFrom(sql, hiveId, addCalendarDays(today, -NUMBER_RULES.withdrawalDays.max)),
  ]);
  return {
    ...totals,
    hive,
    trendPoints,
    currentTreatments: treatments.filter(
      (treatment) => getTreatmentPhase(treatment, today) !== null,
    ),
    nextHive: isJustInspected
      ? findNextHive(await listRoundHives(sql, hiveId), hiveId, today)
      : null,
  };
}

export function createHiveOverviewQuery(params: OverviewParams): CachedQuery<HiveOverview> {
  return {
    cacheKey: `hiveOverview:${params.hiveId}:${params.today}:${params.isJustInspected}`,
    operation: (sql) => loadHiveOverview(sql, params),
  };
}

/**
 * Lets Hive Detail open with its content. It also resolves after a failure or a timeout, because
 * that screen has its own error and loading states.
 */
export async function prefetchHiveOverview(
  database: Database,
  params: OverviewParams,
): Promise<void> {
  await Promise.race([
    database.runCachedQuery(createHiveOverviewQuery(params)).catch(() => undefined),
    new Promise((resolve) => setTimeout(resolve, PREFETCH_TIMEOUT_MS)),
  ]);
}
