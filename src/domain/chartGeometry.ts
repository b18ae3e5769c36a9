import { NUMBER_RULES } from './limits';
import { clampNumber } from './numbers';

/** The bottom, middle and top gridline values of a chart. */
export type AxisTicks = readonly [number, number, number];

interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

interface ChartGeometry {
  points: { x: number; y: number }[];
  /** SVG path data. Both are empty for fewer than two points. */
  linePath: string;
  areaPath: string;
}

export const STRENGTH_TICKS: AxisTicks = [NUMBER_RULES.strength.min, 5, NUMBER_RULES.strength.max];

/** The top tick is even, so that the middle one is an integer. */
export function calculateZeroBasedTicks(values: readonly number[]): AxisTicks {
  const middleTick = Math.max(2, Math.ceil(Math.max(0, ...values) / 2));
  return [0, middleTick, middleTick * 2];
}

export function scaleToY(value: number, [min, , max]: AxisTicks, area: PlotArea): number {
  return area.bottom - ((value - min) / (max - min)) * (area.bottom - area.top);
}

/** Spaces `values` evenly by visit. A single value is centred. */
export function calculateChartGeometry(
  values: readonly number[],
  ticks: AxisTicks,
  area: PlotArea,
): ChartGeometry {
  const points = values.map((value, index) => {
    const fraction = values.length === 1 ? 0.5 : index / (values.length - 1);
    return { x: area.left + fraction * (area.right - area.left), y: scaleToY(value, ticks, area) };
  });
  if (points.length < 2) return { points, linePath: '', areaPath: '' };
  const linePath = `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
  return { points, linePath, areaPath: `${linePath}V${area.bottom}H${area.left}Z` };
}

/** The index of the nearest of `pointCount` positions spaced evenly from `left` to `right`. */
export function findNearestIndex(
  x: number,
  pointCount: number,
  { left, right }: Pick<PlotArea, 'left' | 'right'>,
): number {
  const lastIndex = pointCount - 1;
  return clampNumber(Math.round(((x - left) / (right - left)) * lastIndex), 0, lastIndex);
}

/** SVG path data for a circle. One path for all markers is cheaper than a native view for each. */
export function createMarkerPath({ x, y }: { x: number; y: number }, radius: number): string {
  const halfCircle = `a${radius} ${radius} 0 1 0`;
  return `M${x.toFixed(1)} ${y.toFixed(1)}m${-radius} 0${halfCircle} ${2 * radius} 0${halfCircle} ${-2 * radius} 0`;
}
