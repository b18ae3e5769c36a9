import { screen } from '@testing-library/react-native';

import {
  chooseOption,
  enterText,
  getRadio,
  pressButtons,
  queryButton,
} from '../../../test/support/user';
import { readNewestInspection, openCareEditor } from '../../../test/support/wizard';

describe('a feeding', () => {
  test.each([
    ['1:1 syrup', 'L'],
    ['2:1 syrup', 'L'],
    ['Fondant', 'kg'],
    ['Pollen patty', 'kg'],
    ['Other', 'kg'],
  ])('of %s defaults to %s', async (type, unit) => {
    await openCareEditor('Add feeding');

    await chooseOption('Type', type);

    expect(getRadio('Unit', unit)).toBeChecked();
  });

  test('keeps a unit that the user chose when its type changes', async () => {
    await openCareEditor('1:1 syrup', { draft: { feedings: [{ unit: 'kg' }] } });

    await chooseOption('Type', '2:1 syrup');

    expect(getRadio('Unit', 'kg')).toBeChecked();
  });

  test.each([
    ['a type', 'Choose a type of feed.'],
    ['an amount', 'Enter an amount.'],
  ])('needs %s', async (_field, expectedMessage) => {
    await openCareEditor('Add feeding');

    await pressButtons('Save feeding');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('of 0.25 kg is listed unrounded', async () => {
    await openCareEditor('Add feeding');

    await chooseOption('Type', 'Fondant');
    await enterText('Amount', '0,25');
    await pressButtons('Save feeding');

    expect(queryButton('Fondant, 0.25 kg')).toBeOnTheScreen();
  });

  test('is changed in place', async () => {
    const device = await openCareEditor('1:1 syrup', {
      draft: { feedings: [{}, { type: 'other' }] },
    });

    await chooseOption('Amount', '5');
    await pressButtons('Save feeding');

    expect((await readNewestInspection(device)).feedings).toMatchObject([
      { amount: 5 },
      { type: 'other' },
    ]);
  });

  test('can be removed', async () => {
    const device = await openCareEditor('1:1 syrup', { draft: { feedings: [{}] } });

    await pressButtons('Remove');

    expect((await readNewestInspection(device)).feedings).toEqual([]);
  });
});
