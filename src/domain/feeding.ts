import { formatNumber } from './formatting';
import { FEEDING_TYPE_LABELS } from './labels';
import type { Feeding, FeedingType, FeedingUnit } from './types';

export function getDefaultUnit(type: FeedingType): FeedingUnit {
  return type === 'lightSyrup' || type === 'heavySyrup' ? 'L' : 'kg';
}

export function formatFeedingAmount({ amount, unit }: Feeding): string {
  return `${formatNumber(amount)} ${unit}`;
}

export function describeFeeding(feeding: Feeding): string {
  return `${FEEDING_TYPE_LABELS[feeding.type]}, ${formatFeedingAmount(feeding)}`;
}
