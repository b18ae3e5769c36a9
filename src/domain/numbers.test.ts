import { NUMBER_RULES } from './limits';
import { listOneTapValues, parseNumber, stepNumber } from './numbers';

const { honeyFrames, broodFrames, mitesCounted, temperatureC, feedingAmount } = NUMBER_RULES;

describe('parseNumber', () => {
  test.each([
    ['4.5', 4.5],
    ['4,5', 4.5],
    [' 4,50 ', 4.5],
    [',5', 0.5],
    ['4.', 4],
    ['04', 4],
    ['+4', 4],
    ['0', 0],
  ])('reads %j as %d', (text, value) => {
    expect(parseNumber(text, honeyFrames)).toEqual({ value });
  });

  test.each(['-5', '−5', '–5'])('reads the minus sign in %j', (text) => {
    expect(parseNumber(text, temperatureC)).toEqual({ value: -5 });
  });

  test.each(['', '  '])('reads blank text %j as unset and not as zero', (text) => {
    expect(parseNumber(text, honeyFrames)).toEqual({ value: null });
  });

  test.each(['4 frames', '4x', '1e1', '0x10', '4,5,5', '4.5.', '4 5', '-', 'Infinity', '4½'])(
    'refuses %j and parses no part of it',
    (text) => {
      expect(parseNumber(text, honeyFrames)).toEqual({
        value: null,
        error: 'Enter a number, without letters or symbols.',
      });
    },
  );

  test.each(['1,000', '1.000'])('names the separator in the ambiguous count %j', (text) => {
    expect(parseNumber(text, mitesCounted).error).toBe(
      'Leave out the thousands separator, like 1000.',
    );
  });

  test('reads three decimals where a thousand would be out of range', () => {
    expect(parseNumber('1,250', feedingAmount)).toEqual({ value: 1.25 });
  });

  test.each(['0', '-1'])('refuses the feeding amount %j', (text) => {
    expect(parseNumber(text, feedingAmount).error).toMatch(/greater than 0/);
  });

  test.each(['broodFrames', 'honeyFrames', 'beeFrames'])(
    'accepts halves of %s and no finer',
    (field) => {
      expect(parseNumber('3.5', NUMBER_RULES[field]).value).toBe(3.5);
      expect(parseNumber('3.25', NUMBER_RULES[field]).error).toMatch(/whole or half/);
    },
  );

  test.each(['queenCells', 'strength', 'mitesCounted', 'sampleSize'])(
    'refuses a fraction of %s',
    (field) => {
      expect(parseNumber('2.5', NUMBER_RULES[field]).error).toBe('Enter a whole number.');
    },
  );
});

describe.each([
  ['queenCells', 0, 99],
  ['broodFrames', 0, 40],
  ['honeyFrames', 0, 40],
  ['strength', 1, 10],
  ['beeFrames', 0, 40],
  ['mitesCounted', 0, 9999],
  ['sampleSize', 1, 9999],
  ['temperatureC', -20, 50],
  ['withdrawalDays', 0, 365],
])('the range of %s, %d to %d', (field, min, max) => {
  test.each([min, max])('includes %d', (value) => {
    expect(parseNumber(String(value), NUMBER_RULES[field])).toEqual({ value });
  });

  test.each([min - 1, max + 1])('excludes %d, without clamping it', (value) => {
    expect(parseNumber(String(value), NUMBER_RULES[field])).toEqual({
      value: null,
      error: expect.stringContaining(`to ${max}.`),
    });
  });
});

describe('stepNumber', () => {
  test('steps honey frames by a half', () => {
    expect(stepNumber(4, 1, honeyFrames)).toBe(4.5);
  });

  test('steps brood frames by one', () => {
    expect(stepNumber(4, -1, broodFrames)).toBe(3);
  });

  test('steps from a typed half to the next whole frame', () => {
    expect(stepNumber(4.5, 1, broodFrames)).toBe(5);
  });

  test.each([
    [0, -1],
    [40, 1],
  ])('stays at the limit %d', (value, direction) => {
    expect(stepNumber(value, direction, broodFrames)).toBe(value);
  });
});

test.each([
  [null, broodFrames, [2, 4, 6, 8, 10]],
  [5, broodFrames, [3, 4, 5, 6, 7]],
  [4, honeyFrames, [3, 3.5, 4, 4.5, 5]],
  [0, broodFrames, [0, 1, 2, 3, 4]],
  [39, broodFrames, [36, 37, 38, 39, 40]],
])(
  'listOneTapValues offers five values in range around the last value %j',
  (lastValue, rule, expectedValues) => {
    expect(listOneTapValues(lastValue, rule)).toEqual(expectedValues);
  },
);
