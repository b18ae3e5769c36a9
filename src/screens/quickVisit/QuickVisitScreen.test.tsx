import { screen } from '@testing-library/react-native';

import { buildHive, buildQuickVisit, buildYard } from '../../../dev/scenarios/records';
import { renderApp } from '../../../test/support/renderApp';
import { parseLocalTime } from '../../../test/support/time';
import {
  chooseOption,
  enterText,
  getControl,
  pickDate,
  pressButtons,
  pressElement,
  pressSystemBack,
  pressElementTwice,
  queryButton,
} from '../../../test/support/user';
import { readNewestInspection } from '../../../test/support/wizard';

const yard = buildYard('Orchard');
const ash = buildHive('Ash', { yardId: yard.id, nextCheckAt: '2027-06-20' });
const birch = buildHive('Birch', { yardId: yard.id });
const cedar = buildHive('Cedar');
const logbook = { yards: [yard], hives: [ash, birch, cedar] };

async function selectHives(...options) {
  for (const option of options) await pressElement(getControl('checkbox', option));
  await pressButtons(/^Continue/);
}

async function startVisitFor(...options) {
  const device = await renderApp(logbook);
  await pressButtons('Quick visit');
  await selectHives(...options);
  return device;
}

test.each([
  [['All of Orchard'], [ash, birch]],
  [
    ['Ash', 'Cedar'],
    [ash, cedar],
  ],
])('for %j saves one record per hive', async (options, expectedHives) => {
  const device = await startVisitFor(...options);

  await enterText('Notes', 'Mouse guards on');
  await pressButtons('Save for 2 hives');

  expect((await device.readLogbook()).inspections).toMatchObject(
    expectedHives.map(({ id }) => ({ hiveId: id, kind: 'quick', notes: 'Mouse guards on' })),
  );
});

test('confirms the save, which Apiary does not show', async () => {
  await startVisitFor('All of Orchard');

  await enterText('Notes', 'Mouse guards on');
  await pressButtons('Save for 2 hives');

  expect(screen.getByText('Saved for 2 hives')).toBeOnTheScreen();
});

test('saves once when Save is tapped twice', async () => {
  const { storage } = await startVisitFor('Ash');
  await enterText('Notes', 'Hefted');

  await pressElementTwice(getControl('button', 'Save visit'));

  expect(storage.countRows('inspections')).toBe(1);
});

test('leaves the next check alone', async () => {
  const device = await startVisitFor('Ash');

  await enterText('Notes', 'Hefted');
  await pressButtons('Save visit');

  expect((await device.readLogbook()).hives[0]).toEqual(ash);
});

test('needs at least one entry', async () => {
  await startVisitFor('Ash');

  await enterText('Notes', '  ');
  await pressButtons('Save visit');

  expect(screen.getByText(/^Add something to record/)).toBeOnTheScreen();
});

test('from Hive Detail takes a date, a mite count and a harvest, and shows in history', async () => {
  await renderApp(logbook);
  await pressButtons('Ash', 'Quick visit');

  await pickDate('Today', '2027-06-10');
  await chooseOption('Mite test', 'Sugar roll');
  await enterText('Mites counted', '3');
  await enterText('Honey harvested', '12,5');
  await pressButtons('Save visit');

  expect(
    queryButton('Thursday, Jun 10, Quick visit, Mites 1.0%, Harvest 12.5 kg'),
  ).toBeOnTheScreen();
});

test('for several hives offers no mite count or harvest', async () => {
  await startVisitFor('All of Orchard');

  expect(screen.queryByText(/Mite test|Honey harvested/)).toBeNull();
});

test('neither copies nor drops a harvest when a second hive is added', async () => {
  await startVisitFor('Ash');
  await enterText('Honey harvested', '12');
  await pressButtons('Ash');
  await selectHives('Birch');

  await pressButtons('Save for 2 hives');

  expect(screen.getByText(/^A mite count or harvest is for one hive/)).toBeOnTheScreen();
});

test.each([
  ['Close', () => pressButtons('Close')],
  ['the Back button', pressSystemBack],
])('asks before %s leaves it unsaved', async (_control, leaveScreen) => {
  await startVisitFor('Ash');
  await enterText('Notes', 'Hefted');

  await leaveScreen();

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

describe('once saved', () => {
  const visit = buildQuickVisit(ash, parseLocalTime('2027-06-17 09:00'), { notes: 'Hefted' });

  async function openVisit() {
    const device = await renderApp({ ...logbook, inspections: [visit] });
    await pressButtons('Ash', 'Today');
    return device;
  }

  test('can be edited', async () => {
    const device = await openVisit();

    await pressButtons('Edit');
    await enterText('Notes', 'Light');
    await pressButtons('Save changes');

    expect(await readNewestInspection(device)).toMatchObject({ id: visit.id, notes: 'Light' });
  });

  test('can be deleted', async () => {
    const { storage } = await openVisit();

    await pressButtons('Delete', 'Delete quick visit');

    expect(storage.countRows('inspections')).toBe(0);
  });
});
