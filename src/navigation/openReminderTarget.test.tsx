import { screen } from '@testing-library/react-native';

import { buildHive, buildInspection } from '../../dev/scenarios/records';
import { createAppDevice, launchApp, renderApp } from '../../test/support/renderApp';
import { parseLocalTime } from '../../test/support/time';
import {
  enterText,
  getControl,
  getField,
  pressButtons,
  triggerEvent,
} from '../../test/support/user';
import { linden, renderWizardStep } from '../../test/support/wizard';

const clover = buildHive('Clover');
const archivedHive = buildHive('Bramble', { archivedOn: '2027-02-20' });
const deletedHive = buildHive('Gone');
const hives = [linden, clover, archivedHive];

function tapReminder({ reminderScheduler }, { id }) {
  return triggerEvent(() => reminderScheduler.tapReminder({ id, hiveId: id }));
}

test('a tap that launches the app opens Hive Detail', async () => {
  const device = await createAppDevice({ hives });
  await tapReminder(device, clover);

  await launchApp(device);

  expect(getControl('heading', 'Clover')).toBeOnTheScreen();
});

test('a tap from another screen leaves Apiary one step back', async () => {
  const device = await renderApp({ hives });
  await pressButtons('Linden');

  await tapReminder(device, clover);
  await pressButtons('Go back');

  expect(screen.getByText('Apiary')).toBeOnTheScreen();
});

test.each([
  ['archived', archivedHive],
  ['deleted', deletedHive],
])('a tap for a hive that is %s opens Apiary', async (_state, hive) => {
  const device = await renderApp({ hives });
  await pressButtons('Menu', 'Settings');

  await tapReminder(device, hive);

  expect(screen.getByText('Apiary')).toBeOnTheScreen();
});

describe('in an open wizard', () => {
  async function enterUnsavedTreatment() {
    const device = await renderWizardStep('care', { hives });
    await pressButtons('Add treatment');
    await enterText('Product', 'Thym');
    return device;
  }

  test.each([
    ['active', clover],
    ['deleted', deletedHive],
  ])('a tap for a hive that is %s loses no input', async (_state, hive) => {
    const device = await enterUnsavedTreatment();

    await tapReminder(device, hive);
    await pressButtons('Go back');

    expect(getField('Product')).toHaveDisplayValue('Thym');
  });

  test('"Start inspection" after a tap for the same hive returns to that wizard', async () => {
    const device = await enterUnsavedTreatment();

    await tapReminder(device, linden);
    await pressButtons('Start inspection');

    expect(getField('Product')).toHaveDisplayValue('Thym');
  });
});

test('Edit after a tap returns to the open edit of the same inspection', async () => {
  const device = await renderApp({
    hives,
    inspections: [buildInspection(linden, parseLocalTime('2027-06-17 09:00'))],
  });
  await pressButtons('Linden', 'Today', 'Notes');
  await enterText('Notes', 'Unsaved');

  await tapReminder(device, linden);
  await pressButtons('Today', 'Edit');

  expect(getField('Notes')).toHaveDisplayValue('Unsaved');
});
