import { getMarkingColor } from './queen';

test.each([
  ['white', 2021, 2026],
  ['yellow', 2022, 2027],
  ['red', 2023, 2028],
  ['green', 2024, 2029],
  ['blue', 2025, 2030],
])('a queen is marked %s in %d and %d', (color, ...years) => {
  expect(years.map(getMarkingColor)).toEqual([color, color]);
});
