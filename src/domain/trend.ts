import { formatDate, formatNumber } from './formatting';
import type { CalendarDate } from './types';

/** How many of the most recent visits a chart shows. */
export const CHART_VISIT_COUNT = 10;
/** The latest inspection is compared with the first of this many. */
export const TREND_VISIT_COUNT = 3;

export interface TrendPoint {
  inspectedOn: CalendarDate;
  strength: number;
  honeyFrames: number;
}

export const TREND_LABELS = {
  buildingUp: 'Building up',
  declining: 'Declining',
  storingHoney: 'Storing honey',
  usingStores: 'Using stores',
  steady: 'Steady',
};

export type TrendDirection = keyof typeof TREND_LABELS;

interface Trend {
  direction: TrendDirection;
  strengthChange: number;
  honeyChange: number;
  since: CalendarDate;
}

function classifyTrend(strengthChange: number, honeyChange: number): TrendDirection {
  if (strengthChange > 0) return 'buildingUp';
  if (strengthChange < 0) return 'declining';
  if (honeyChange >= 1) return 'storingHoney';
  return honeyChange <= -1 ? 'usingStores' : 'steady';
}

/** `points` is oldest first. Returns null for fewer than two. */
export function calculateTrend(points: readonly TrendPoint[]): Trend | null {
  const [first, ...laterPoints] = points.slice(-TREND_VISIT_COUNT);
  const latest = laterPoints.at(-1);
  if (!first || !latest) return null;
  const strengthChange = latest.strength - first.strength;
  const honeyChange = latest.honeyFrames - first.honeyFrames;
  return {
    direction: classifyTrend(strengthChange, honeyChange),
    strengthChange,
    honeyChange,
    since: first.inspectedOn,
  };
}

function formatChange(change: number): string {
  if (change === 0) return 'unchanged';
  return change > 0 ? `+${formatNumber(change)}` : formatNumber(change);
}

export function describeTrend(
  { strengthChange, honeyChange, since }: Trend,
  today: CalendarDate,
): string {
  return `Strength ${formatChange(strengthChange)}, honey ${formatChange(honeyChange)} since ${formatDate(since, today)}`;
}
