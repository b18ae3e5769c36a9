import { toHiveInput, validateHiveInput } from './hiveInput';

test.each([
  [200, undefined],
  [201, expect.stringContaining('The limit is 200')],
])('a hive note of %d characters is checked against the limit', (length, expectedError) => {
  const input = toHiveInput({ name: 'Linden', note: 'x'.repeat(length) });

  expect(validateHiveInput(input, []).note).toEqual(expectedError);
});
