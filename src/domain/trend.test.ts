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
