import {
  applyRecentProduct,
  calculateWithdrawalEnd,
  createTreatment,
  formatTreatmentPeriod,
  getTreatmentPhase,
  setEndDate,
  validateTreatment,
} from './treatment';

const TODAY = '2027-09-01';
const blankTreatment = createTreatment('treatment', { id: 'visit', inspectedOn: TODAY });
const treatmentWithoutEnd = { ...blankTreatment, product: 'Thymol gel' };
const treatmentWithWithdrawal = {
  ...treatmentWithoutEnd,
  endDate: '2027-09-12',
  withdrawalDays: 14,
};

describe('validateTreatment', () => {
  test.each([
    ['only a product and a start date', {}],
    ['an end on the start date', { endDate: TODAY }],
    ['0 withdrawal days and no end date', { withdrawalDays: 0 }],
  ])('accepts %s', (_description, values) => {
    expect(validateTreatment({ ...treatmentWithoutEnd, ...values })).toEqual({});
  });

  test('requires a product', () => {
    expect(validateTreatment({ ...treatmentWithoutEnd, product: ' ' })).toEqual({
      product: 'Enter the product name.',
    });
  });

  test('refuses an end before the start', () => {
    expect(validateTreatment({ ...treatmentWithoutEnd, endDate: '2027-08-31' }).endDate).toMatch(
      /before the start/,
    );
  });

  test('requires an end date for withdrawal days above 0', () => {
    expect(validateTreatment({ ...treatmentWithoutEnd, withdrawalDays: 1 }).endDate).toMatch(
      /Set an end date/,
    );
  });
});

test('the withdrawal period counts from the end date', () => {
  expect(calculateWithdrawalEnd(treatmentWithWithdrawal)).toBe('2027-09-26');
});

test.each([
  ['2027-08-31', null],
  ['2027-09-01', 'running'],
  ['2027-09-12', 'running'],
  ['2027-09-13', 'withdrawal'],
  ['2027-09-26', 'withdrawal'],
  ['2027-09-27', null],
])('on %s the phase is %s', (date, expectedPhase) => {
  expect(getTreatmentPhase(treatmentWithWithdrawal, date)).toBe(expectedPhase);
});

describe('a treatment without an end date', () => {
  test('is not running', () => {
    expect(getTreatmentPhase(treatmentWithoutEnd, TODAY)).toBeNull();
  });

  test('reads "No end date"', () => {
    expect(formatTreatmentPeriod(treatmentWithoutEnd, TODAY)).toBe('Sep 1 · No end date');
  });
});

describe('setEndDate', () => {
  test.each([
    ['2027-09-02', true],
    [TODAY, false],
    [null, false],
  ])('to %s sets hasReminder to %s', (endDate, hasReminder) => {
    expect(setEndDate(treatmentWithoutEnd, endDate, TODAY)).toMatchObject({ hasReminder });
  });

  test('leaves off a reminder that the user switched off', () => {
    expect(
      setEndDate({ ...treatmentWithWithdrawal, hasReminder: false }, '2027-09-20', TODAY)
        .hasReminder,
    ).toBe(false);
  });
});

describe('applyRecentProduct', () => {
  const recent = {
    ...treatmentWithWithdrawal,
    dose: '1 tray',
    startDate: '2026-08-01',
    endDate: '2026-08-15',
    batchNumber: 'B-1',
  };

  test('brings back the dose, duration and withdrawal days', () => {
    expect(applyRecentProduct(blankTreatment, recent, TODAY)).toMatchObject({
      dose: '1 tray',
      startDate: TODAY,
      endDate: '2027-09-15',
      withdrawalDays: 14,
    });
  });

  test('does not bring back the batch number', () => {
    expect(applyRecentProduct(blankTreatment, recent, TODAY).batchNumber).toBe('');
  });
});
