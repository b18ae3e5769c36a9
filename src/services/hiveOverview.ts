import type { SqlExecutor } from '../db/database';
import { countVisits, listTrendPoints, sumHarvestKg } from '../db/historyRepository';
import { getHive } from '../db/hiveRepository';
import { listTreatmentsEndingFrom } from '../db/treatmentRepository';
import { addCalendarDays, getYear } from '../domain/dates';
import { NUMBER_RULES } from '../domain/limits';
import { getTreatmentPhase } from '../domain/treatment';
import type { TrendPoint } from '../domain/trend';
import type { CalendarDate, Hive, Treatment } from '../domain/types';

/** What Hive Detail shows before any scrolling. */
export interface HiveOverview {
  hive: Hive;
  visitCount: number;
  trendPoints: TrendPoint[];
  /** The total for the current year. */
  harvestKg: number;
  /** Running, or in their withdrawal period. */
  currentTreatments: Treatment[];
}

export async function loadHiveOverview(
  sql: SqlExecutor,
  hiveId: string,
  today: CalendarDate,
): Promise<HiveOverview> {
  const [hive, visitCount, trendPoints, harvestKg, treatments] = await Promise.all([
    getHive(sql, hiveId),
    countVisits(sql, hiveId),
    listTrendPoints(sql, hiveId),
    sumHarvestKg(sql, hiveId, getYear(today)),
    listTreatmentsEndingFrom(sql, hiveId, addCalendarDays(today, -NUMBER_RULES.withdrawalDays.max)),
  ]);
  return {
    hive,
    visitCount,
    trendPoints,
    harvestKg,
    currentTreatments: treatments.filter(
      (treatment) => getTreatmentPhase(treatment, today) !== null,
    ),
  };
}
