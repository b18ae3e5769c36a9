import type { Inspection, VarroaMethod } from './types';

export type MiteCount = Pick<Inspection, 'varroaMethod' | 'mitesCounted' | 'sampleSize'>;

export const DEFAULT_SAMPLE_SIZE = 300;

export function requiresMiteCount(method: VarroaMethod | null): boolean {
  return method !== null && method !== 'none';
}

export function requiresSampleSize(method: VarroaMethod | null): boolean {
  return method === 'alcoholWash' || method === 'sugarRoll';
}

/** Mites per 100 bees, rounded half-up to one decimal place. Null unless bees were sampled. */
export function calculateInfestationRate({
  varroaMethod,
  mitesCounted,
  sampleSize,
}: MiteCount): number | null {
  if (!requiresSampleSize(varroaMethod) || mitesCounted === null || !sampleSize) return null;
  // Multiplying first keeps a tie such as 29 in 400 exact.
  return Math.round((mitesCounted * 1000) / sampleSize) / 10;
}

export function isRateHigh(rate: number, miteThreshold: number): boolean {
  return rate >= miteThreshold;
}
