import { screen } from '@testing-library/react-native';

import { buildHive, buildInspection } from '../../../dev/scenarios/records';
import { renderApp } from '../../../test/support/renderApp';
import { parseLocalTime } from '../../../test/support/time';
import { enterText, getControl, listLabels, pressButtons } from '../../../test/support/user';

const bramble = buildHive('Bramble', { archivedOn: '2027-02-20', archiveReason: 'died' });

async function openArchivedHives(activeHives = []) {
  const device = await renderApp({
    hives: [bramble, ...activeHives],
    inspections: [buildInspection(bramble, parseLocalTime('2027-02-01'))],
  });
  await pressButtons('Menu', 'Archived hives');
  return device;
}

test('lists the reason, the date and the number of visits', async () => {
  await openArchivedHives();

  expect(screen.getByText('Died · Feb 20 · 1 visit')).toBeOnTheScreen();
});

test('Restore returns the hive to Apiary', async () => {
  await openArchivedHives();

  await pressButtons('Restore Bramble', 'Go back');

  expect(getControl('button', 'Inspect Bramble')).toBeOnTheScreen();
});

test('Restore onto a name in use asks for a new name', async () => {
  const device = await openArchivedHives([buildHive('BRAMBLE')]);

  await pressButtons('Restore Bramble');
  await enterText('Name', 'Old Bramble');
  await pressButtons('Restore');

  expect((await device.readLogbook()).hives[0]).toMatchObject({
    name: 'Old Bramble',
    status: 'active',
  });
});

test('Delete compares the typed name like any other', async () => {
  await openArchivedHives();

  await pressButtons('Delete Bramble');
  await enterText("Type the hive's name to confirm", 'bramble ');
  await pressButtons('Delete');

  expect(screen.getByText('No archived hives')).toBeOnTheScreen();
});

test('the hive opens with no action that changes it', async () => {
  await openArchivedHives();

  await pressButtons('Bramble');

  expect(listLabels('button')).toEqual([
    'Go back',
    'Hive record',
    expect.stringContaining('Feb 1'),
  ]);
});

test('its inspections open read-only', async () => {
  await openArchivedHives();

  await pressButtons('Bramble', 'Monday, Feb 1');

  expect(listLabels('button')).toEqual(['Go back']);
});
