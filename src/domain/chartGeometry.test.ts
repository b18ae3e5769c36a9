import { calculateChartGeometry, calculateZeroBasedTicks, STRENGTH_TICKS } from './chartGeometry';

const area = { left: 0, right: 100, top: 0, bottom: 90 };

test('spaces points evenly on a fixed strength scale of 1 to 10', () => {
  expect(calculateChartGeometry([1, 4, 10], STRENGTH_TICKS, area).points).toEqual([
    { x: 0, y: 90 },
    { x: 50, y: 60 },
    { x: 100, y: 0 },
  ]);
});

test('centres a single point', () => {
  expect(calculateChartGeometry([4], STRENGTH_TICKS, area).points).toEqual([{ x: 50, y: 60 }]);
});

test.each([
  [[0], [0, 2, 4]],
  [
    [3, 4.5],
    [0, 3, 6],
  ],
  [
    [38, 40],
    [0, 20, 40],
  ],
])('starts the honey axis for %j at 0', (values, expectedTicks) => {
  expect(calculateZeroBasedTicks(values)).toEqual(expectedTicks);
});
