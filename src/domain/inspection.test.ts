import {
  prefillWeather,
  setFields,
  setInspectionDate,
  setQueenStatus,
  setVarroaMethod,
  toCompleteInspection,
} from './inspection';
import { buildDraft } from '../../dev/scenarios/records';
import { parseLocalTime } from '../../test/support/time';

const now = parseLocalTime('2027-06-17 15:40');
const draft = buildDraft({ id: 'hive' }, now);

describe('queen cells', () => {
  const draftWithAutomaticCell = setQueenStatus(draft, 'cellsPresent');

  test('default to 0', () => {
    expect(draft.queenCells).toBe(0);
  });

  test('rise from 0 to 1 with "Queen cells present"', () => {
    expect(draftWithAutomaticCell.queenCells).toBe(1);
  });

  test('lose the automatic 1 with another status', () => {
    expect(setQueenStatus(draftWithAutomaticCell, 'seen').queenCells).toBe(0);
  });

  test('keep a 1 that the user entered, with any status', () => {
    expect(
      setQueenStatus(setFields(draftWithAutomaticCell, { queenCells: 1 }), 'seen').queenCells,
    ).toBe(1);
  });
});

describe('the varroa method', () => {
  test.each(['alcoholWash', 'sugarRoll'])('%s defaults the sample size to 300', (method) => {
    expect(setVarroaMethod(draft, method).sampleSize).toBe(300);
  });

  test.each([
    ['none', { mitesCounted: null, sampleSize: null }],
    ['stickyBoard', { mitesCounted: 9, sampleSize: null }],
  ])('%s saves the values that it hides as null', (varroaMethod, expectedValues) => {
    expect(
      toCompleteInspection({ ...draft, varroaMethod, mitesCounted: 9, sampleSize: 300 }, now),
    ).toMatchObject(expectedValues);
  });
});

describe('changing the date', () => {
  const draftWithPrefilledWeather = prefillWeather(draft, {
    weatherCondition: 'sunny',
    temperatureC: 0,
    wind: 'light',
  });

  test('keeps the time of day, across a daylight saving change too', () => {
    expect(setInspectionDate(draft, '2027-03-01', now)).toMatchObject({
      inspectedOn: '2027-03-01',
      inspectedAt: parseLocalTime('2027-03-01 15:40').toISOString(),
    });
  });

  test('caps the time at now', () => {
    const nextMorning = parseLocalTime('2027-06-18 09:00');

    expect(setInspectionDate(draft, '2027-06-18', nextMorning).inspectedAt).toBe(
      nextMorning.toISOString(),
    );
  });

  test('clears prefilled weather', () => {
    expect(setInspectionDate(draftWithPrefilledWeather, '2027-06-10', now)).toMatchObject({
      weatherCondition: null,
      temperatureC: null,
      wind: null,
    });
  });

  test('keeps the weather values that the user chose', () => {
    const draftWithChosenWind = setFields(draftWithPrefilledWeather, { wind: 'strong' });

    expect(setInspectionDate(draftWithChosenWind, '2027-06-10', now)).toMatchObject({
      weatherCondition: null,
      wind: 'strong',
    });
  });

  test('moves only the treatments that started on the previous date, keeping their duration', () => {
    const draftWithTreatments = buildDraft({ id: 'hive' }, now, {
      treatments: [{ durationDays: 14 }, { startDate: '2027-06-01' }],
    });

    expect(setInspectionDate(draftWithTreatments, '2027-06-10', now).treatments).toMatchObject([
      { startDate: '2027-06-10', endDate: '2027-06-24' },
      { startDate: '2027-06-01' },
    ]);
  });

  test('to the same date changes nothing', () => {
    expect(setInspectionDate(draftWithPrefilledWeather, '2027-06-17', now)).toBe(
      draftWithPrefilledWeather,
    );
  });
});
