import { sortByName, validateName, validateText } from './text';

describe('validateName', () => {
  test.each(['', '   ', '\u200B'])('requires a name in place of %j', (name) => {
    expect(validateName(name, 'hive')).toBe('Enter a name for the hive.');
  });

  test('counts code points, so 40 bees fit', () => {
    expect(validateName('🐝'.repeat(40), 'hive')).toBeUndefined();
  });

  test('refuses 41 characters', () => {
    expect(validateName('x'.repeat(41), 'hive')).toBe('Too long by 1 character. The limit is 40.');
  });

  test.each([
    ['another case', 'KÖNIGIN 1'],
    ['a combining accent', 'Ko\u0308nigin 1'],
    ['surrounding spaces', '  Königin 1 '],
    ['repeated and no-break spaces', 'Königin \u00A0 1'],
  ])('finds a duplicate written with %s', (_variant, name) => {
    expect(validateName(name, 'hive', [{ name: 'Königin 1' }])).toBe(
      'You already have a hive called Königin 1.',
    );
  });

  test('treats a name without the accent as another name', () => {
    expect(validateName('Konigin', 'hive', [{ name: 'Königin' }])).toBeUndefined();
  });
});

test.each(['a\0b', 'a\uD83Db'])('validateText refuses %j, which SQLite would alter', (text) => {
  expect(validateText(text, 10)).toMatch(/can't be saved/);
});

test('sortByName uses natural order', () => {
  const hives = ['Hive 1', 'Hive 10', 'hive 2'].map((name) => ({ name }));

  expect(sortByName(hives).map(({ name }) => name)).toEqual(['Hive 1', 'hive 2', 'Hive 10']);
});
