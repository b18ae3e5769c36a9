import { calculateChartGeometry, calculateZeroBasedTicks, STRENGTH_TICKS } from './chartGeometry';
import { calculateTrend, describeTrend, TREND_LABELS } from './trend';

function createPoints(strengths, honeyFrames) {
  return strengths.map((strength, index) => ({
    inspectedOn: `2027-06-0${index + 1}`,
    strength,
    honeyFrames: honeyFrames[index],
  }));
}

test.each([
  ['Building up', [5, 6], [6, 2]],
  ['Declining', [6, 5], [2, 6]],
  ['Storing honey', [6, 6], [3, 4]],
  ['Using stores', [6, 6], [4, 3]],
  ['Steady', [6, 6], [4, 4.5]],
])('the trend is %j for strengths %j and honey %j', (expectedLabel, strengths, honeyFrames) => {
  expect(TREND_LABELS[calculateTrend(createPoints(strengths, honeyFrames)).direction]).toBe(
    expectedLabel,
  );
});

test('the trend compares the latest inspection with the first of the last three', () => {
  const trend = calculateTrend(createPoints([9, 5, 8, 6], [1, 4, 9, 2.5]));

  expect(describeTrend(trend, '2027-06-17')).toBe('Strength +1, honey −1.5 since Jun 2');
});

test('one inspection has no trend', () => {
  expect(calculateTrend(createPoints([5], [4]))).toBeNull();
});

describe('chart geometry', () => {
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
});
