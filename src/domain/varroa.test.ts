import { calculateInfestationRate } from './varroa';
import { describeMiteCount } from './visitDescriptions';

test.each([
  [0, 300, 'Mites 0.0%'],
  [8, 300, 'Mites 2.7%'],
  [9, 300, 'Mites 3.0%, high'],
  [9, 305, 'Mites 3.0%, high'],
  [9, 306, 'Mites 2.9%'],
  [29, 400, 'Mites 7.3%, high'],
])('%d mites in %d bees reads %j', (mitesCounted, sampleSize, expectedText) => {
  expect(describeMiteCount({ varroaMethod: 'sugarRoll', mitesCounted, sampleSize }, 3).text).toBe(
    expectedText,
  );
});

test('a lower threshold makes a lower rate high', () => {
  expect(
    describeMiteCount({ varroaMethod: 'alcoholWash', mitesCounted: 3, sampleSize: 300 }, 1).isHigh,
  ).toBe(true);
});

test('a sticky board gives the raw count only', () => {
  expect(
    describeMiteCount({ varroaMethod: 'stickyBoard', mitesCounted: 40, sampleSize: 300 }, 3),
  ).toEqual({ text: '40 mites', isHigh: false });
});

test.each([0, null])('a sample size of %j gives no rate', (sampleSize) => {
  expect(
    calculateInfestationRate({ varroaMethod: 'alcoholWash', mitesCounted: 3, sampleSize }),
  ).toBeNull();
});
