import { formatCount } from './formatting';
import { QUEEN_STATUS_SUMMARIES } from './labels';
import { getTreatmentPhase } from './treatment';
import { TREND_LABELS } from './trend';
import type { CalendarDate, Hive, Inspection, Treatment } from './types';
import { calculateInfestationRate, isRateHigh, type MiteCount } from './varroa';
import { describeMiteRate } from './visitDescriptions';

const FLAGGED_STRENGTH_DROP = 2;

/** An active hive with its latest inspection and its latest wash or roll count. */
export interface HiveSummary
  extends
    Pick<Hive, 'id' | 'name' | 'yardId' | 'yardName' | 'nextCheckAt'>,
    Pick<Inspection, 'queenStatus' | 'queenCells' | 'strength'>,
    MiteCount {
  lastInspectedOn: CalendarDate | null;
  /** The strength at the first of the last three inspections. */
  earlierStrength: number | null;
  hasDraft: boolean;
  unfinishedTreatments: Treatment[];
}

export interface HiveFlag {
  kind: 'queenless' | 'queenNotFound' | 'queenCells' | 'highMites' | 'declining' | 'treatment';
  label: string;
}

function listQueenFlags({ queenStatus, queenCells }: HiveSummary): HiveFlag[] {
  const flags: HiveFlag[] = [];
  if (queenStatus === 'queenless')
    flags.push({ kind: 'queenless', label: QUEEN_STATUS_SUMMARIES.queenless });
  if (queenStatus === 'notFound')
    flags.push({ kind: 'queenNotFound', label: QUEEN_STATUS_SUMMARIES.notFound });
  if (queenCells) {
    flags.push({ kind: 'queenCells', label: formatCount(queenCells, 'queen cell') });
  } else if (queenStatus === 'cellsPresent') {
    flags.push({ kind: 'queenCells', label: QUEEN_STATUS_SUMMARIES.cellsPresent });
  }
  return flags;
}

export function listHiveFlags(
  hive: HiveSummary,
  today: CalendarDate,
  miteThreshold: number,
): HiveFlag[] {
  const flags = listQueenFlags(hive);
  const rate = calculateInfestationRate(hive);
  if (rate !== null && isRateHigh(rate, miteThreshold)) {
    flags.push({ kind: 'highMites', label: describeMiteRate(rate) });
  }
  const { strength, earlierStrength } = hive;
  if (
    strength !== null &&
    earlierStrength !== null &&
    earlierStrength - strength >= FLAGGED_STRENGTH_DROP
  ) {
    flags.push({ kind: 'declining', label: TREND_LABELS.declining });
  }
  const runningProducts = hive.unfinishedTreatments
    .filter((treatment) => getTreatmentPhase(treatment, today) === 'running')
    .map(({ product }) => product);
  for (const product of new Set(runningProducts)) flags.push({ kind: 'treatment', label: product });
  return flags;
}

/** A running treatment is no problem: after treating a yard, every hive has one. */
export function needsAttention(flags: readonly HiveFlag[]): boolean {
  return flags.some(({ kind }) => kind !== 'treatment');
}
