import { listRoundHives } from '../db/apiaryRepository';
import type { SqlExecutor } from '../db/database';
import {
  countVisits,
  listMiteSamples,
  listTrendPoints,
  sumHarvestKg,
  type MiteSample,
} from '../db/historyRepository';
import { getHive } from '../db/hiveRepository';
import { listTreatmentsEndingFrom } from '../db/treatmentRepository';
import { findNextHive, type RoundHive } from '../domain/apiary';
import { addCalendarDays, getYear } from '../domain/dates';
import { NUMBER_RULES } from '../domain/limits';
import { getTreatmentPhase } from '../domain/treatment';
import type { TrendPoint } from '../domain/trend';
import type { CalendarDate, Hive, Treatment } from '../domain/types';

/** Everything that Hive Detail shows above the history. */
export interface HiveOverview {
  hive: Hive;
  visitCount: number;
  trendPoints: TrendPoint[];
  miteSamples: MiteSample[];
  /** The total for the current year. */
  harvestKg: number;
  /** Running, or in their withdrawal period. */
  currentTreatments: Treatment[];
  nextHive: RoundHive | null;
}

export async function loadHiveOverview(
  sql: SqlExecutor,
  hiveId: string,
  today: CalendarDate,
): Promise<HiveOverview> {
  const [hive, visitCount, trendPoints, miteSamples, harvestKg, treatments, yardHives] =
    await Promise.all([
      getHive(sql, hiveId),
      countVisits(sql, hiveId),
      listTrendPoints(sql, hiveId),
      listMiteSamples(sql, hiveId),
      sumHarvestKg(sql, hiveId, getYear(today)),
      listTreatmentsEndingFrom(
        sql,
        hiveId,
        addCalendarDays(today, -NUMBER_RULES.withdrawalDays.max),
      ),
      listRoundHives(sql, hiveId),
    ]);
  return {
    hive,
    visitCount,
    trendPoints,
    miteSamples,
    harvestKg,
    currentTreatments: treatments.filter(
      (treatment) => getTreatmentPhase(treatment, today) !== null,
    ),
    nextHive: findNextHive(yardHives, hiveId, today),
  };
}
