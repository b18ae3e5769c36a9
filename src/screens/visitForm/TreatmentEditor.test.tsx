import { screen } from '@testing-library/react-native';

import { buildQuickVisit } from '../../../dev/scenarios/records';
import { parseLocalTime, setTimeZone } from '../../../test/support/time';
import {
  chooseOption,
  enterText,
  getControl,
  getField,
  listLabels,
  pickDate,
  pressButtons,
  pressElement,
  pressSystemBack,
  queryButton,
} from '../../../test/support/user';
import { linden, readNewestInspection, openCareEditor } from '../../../test/support/wizard';

describe('a treatment', () => {
  async function saveTreatment(device) {
    await pressButtons('Save treatment');
    return (await readNewestInspection(device)).treatments[0];
  }

  test('starts with no suggested product, dose or duration', async () => {
    await openCareEditor('Add treatment');

    expect(listLabels('radio')).toEqual([]);
    expect(getField('Dose')).toHaveDisplayValue('');
    expect(queryButton('End date, No end date')).toBeOnTheScreen();
  });

  test('starting on 1 August in Los Angeles is shown as 1 August', async () => {
    setTimeZone('America/Los_Angeles');
    await openCareEditor('Add treatment');

    await enterText('Product', 'Thymol');
    await pickDate('Start date', '2027-08-01 00:00');
    await pressButtons('Save treatment');

    expect(queryButton('Thymol, Aug 1 · No end date')).toBeOnTheScreen();
  });

  test('cannot end before it starts', async () => {
    await openCareEditor('Formic Pro', { draft: { treatments: [{}] } });

    await pickDate('End date', '2027-06-16');
    await pressButtons('Save treatment');

    expect(screen.getByText("The end date can't be before the start date.")).toBeOnTheScreen();
  });

  test('keeps an empty end date when the picker is cancelled', async () => {
    await openCareEditor('Add treatment');

    await pressButtons('End date', 'Cancel');

    expect(queryButton('End date, No end date')).toBeOnTheScreen();
  });

  test('keeps its own end date when the start date changes', async () => {
    const device = await openCareEditor('Formic Pro', {
      draft: { treatments: [{ endDate: '2027-07-01' }] },
    });

    await pickDate('Start date', '2027-06-12');

    expect((await saveTreatment(device)).endDate).toBe('2027-07-01');
  });

  test('can have its end date cleared', async () => {
    const device = await openCareEditor('Formic Pro', {
      draft: { treatments: [{ durationDays: 7, hasReminder: true }] },
    });

    await pressButtons('Clear end date');

    expect(await saveTreatment(device)).toMatchObject({ endDate: null, hasReminder: false });
  });

  test('with a future end date has its reminder switched on', async () => {
    await openCareEditor('Add treatment');

    await pickDate('End date', '2027-07-01');

    expect(getControl('switch', 'Remind me')).toBeChecked();
  });

  test('can have its reminder switched off', async () => {
    const device = await openCareEditor('Formic Pro', {
      draft: { treatments: [{ durationDays: 7, hasReminder: true }] },
    });

    await pressElement(getControl('switch', 'Remind me'));

    expect((await saveTreatment(device)).hasReminder).toBe(false);
  });

  test('takes a batch number, supplier and withdrawal days behind one disclosure', async () => {
    const device = await openCareEditor('Formic Pro', {
      draft: { treatments: [{ durationDays: 7 }] },
    });

    await pressButtons('Batch, supplier and withdrawal');
    await enterText('Batch number', ' B-1 ');
    await enterText('Supplier', 'Bee shop');
    await enterText('Withdrawal days', '14');

    expect(await saveTreatment(device)).toMatchObject({
      batchNumber: 'B-1',
      supplier: 'Bee shop',
      withdrawalDays: 14,
    });
  });

  test('is autosaved while it is being entered', async () => {
    const device = await openCareEditor('Add treatment');

    await enterText('Product', 'Thymol');

    expect((await readNewestInspection(device)).treatments).toMatchObject([{ product: 'Thymol' }]);
  });

  test('returns to its earlier values when the changes are discarded', async () => {
    const device = await openCareEditor('Formic Pro', { draft: { treatments: [{}] } });
    await enterText('Product', 'Thymol');

    await pressButtons('Close', 'Discard');

    expect((await readNewestInspection(device)).treatments).toMatchObject([
      { product: 'Formic Pro' },
    ]);
  });

  test('is not lost to the Back button without a question', async () => {
    await openCareEditor('Add treatment');
    await enterText('Product', 'Thymol');

    await pressSystemBack();
    await pressButtons('Keep editing');

    expect(getField('Product')).toHaveDisplayValue('Thymol');
  });

  describe('with a product used before', () => {
    const inspections = [
      ['2027-01-05', { product: 'THYMOL', dose: '2 trays' }],
      ['2027-03-01', { product: 'Thymol', dose: '1 tray', durationDays: 10, withdrawalDays: 5 }],
      ['2027-04-01', { product: 'Oxalic acid', dose: '30 ml' }],
    ].map(([date, treatment]) =>
      buildQuickVisit(linden, parseLocalTime(date), { treatments: [treatment] }),
    );

    test('keeps the recalled duration when the start date changes', async () => {
      const device = await openCareEditor('Add treatment', { inspections });
      await chooseOption('Recent products', 'Thymol');

      await pickDate('Start date', '2027-06-12');

      expect((await saveTreatment(device)).endDate).toBe('2027-06-22');
    });

    test("keeps a saved treatment's dose when its own product is tapped", async () => {
      await openCareEditor('Thymol', {
        inspections,
        draft: { treatments: [{ product: 'Thymol', dose: 'Half a tray' }] },
      });

      await chooseOption('Recent products', 'Thymol');

      expect(getField('Dose')).toHaveDisplayValue('Half a tray');
    });

    test('offers each product once, the latest first', async () => {
      await openCareEditor('Add treatment', { inspections });

      expect(listLabels('radio')).toEqual(['Oxalic acid', 'Thymol']);
    });

    test("brings back that product's own last values in one tap", async () => {
      const device = await openCareEditor('Add treatment', { inspections });

      await chooseOption('Recent products', 'Thymol');

      expect(await saveTreatment(device)).toMatchObject({
        dose: '1 tray',
        endDate: '2027-06-27',
        withdrawalDays: 5,
      });
    });
  });
});
