import {
  createVisitForm,
  getNumberText,
  setInspection,
  setNumberText,
  validateVisitForm,
} from './visitForm';
import { buildInspection, buildMiteWash } from '../../dev/scenarios/records';

function createForm(values = {}, tempUnit = 'C') {
  return createVisitForm({ ...buildInspection({ id: 'hive' }, new Date(0)), ...values }, tempUnit);
}

describe('validation', () => {
  test('passes with only the six required observations', () => {
    expect(validateVisitForm(createForm())).toEqual({});
  });

  test.each([
    'queenStatus',
    'broodPattern',
    'honeyFrames',
    'strength',
    'varroaMethod',
    'temperament',
  ])('requires %s', (field) => {
    expect(validateVisitForm(createForm({ [field]: null }))).toEqual({
      [field]: expect.any(String),
    });
  });

  test.each(['alcoholWash', 'sugarRoll', 'stickyBoard'])(
    'requires a count for %s',
    (varroaMethod) => {
      expect(validateVisitForm(createForm({ varroaMethod })).mitesCounted).toMatch(
        /number of mites/,
      );
    },
  );

  test('requires a sample size for a wash', () => {
    const form = setNumberText(createForm(buildMiteWash(3)), 'sampleSize', '');

    expect(validateVisitForm(form).sampleSize).toMatch(/number of bees/);
  });

  test('ignores invalid text in a field that the method hides', () => {
    const form = setNumberText(createForm({ varroaMethod: 'none' }), 'mitesCounted', 'many');

    expect(validateVisitForm(form)).toEqual({});
  });

  test('accepts notes of 1,000 code points', () => {
    expect(validateVisitForm(createForm({ notes: '🐝'.repeat(1000) }))).toEqual({});
  });

  test('refuses notes of 1,001 code points', () => {
    expect(validateVisitForm(createForm({ notes: 'x'.repeat(1001) })).notes).toMatch(
      /Too long by 1 /,
    );
  });
});

describe('with °F selected', () => {
  const form = createForm({}, 'F');

  test('the entered value is stored as unrounded °C', () => {
    expect(setNumberText(form, 'temperatureC', '70').inspection.temperatureC).toBeCloseTo(
      21.111111,
      6,
    );
  });

  test('a stored value reads as it was entered', () => {
    const { inspection } = setNumberText(form, 'temperatureC', '70');

    expect(getNumberText(createVisitForm(inspection, 'F'), 'temperatureC')).toBe('70');
  });

  test.each(['-4', '122'])('%s is in range', (text) => {
    expect(validateVisitForm(setNumberText(form, 'temperatureC', text))).toEqual({});
  });

  test.each(['-5', '123'])('%s is refused with the range in °F', (text) => {
    expect(validateVisitForm(setNumberText(form, 'temperatureC', text)).temperatureC).toBe(
      'Enter a number from −4 to 122.',
    );
  });
});

test('a value set by another control replaces the typed text', () => {
  const form = setNumberText(createForm(), 'strength', '77');

  expect(getNumberText(setInspection(form, { ...form.inspection, strength: 7 }), 'strength')).toBe(
    '7',
  );
});
