import { screen } from '@testing-library/react-native';

import { buildDraft, buildHive, buildInspection, buildYard } from '../../../dev/scenarios/records';
import { renderApp } from '../../../test/support/renderApp';
import { parseLocalTime } from '../../../test/support/time';
import {
  chooseOption,
  enterText,
  getControl,
  getField,
  pressButtons,
  pressSystemBack,
  pressTwice,
  SAVE_ERROR,
} from '../../../test/support/user';
import { linden } from '../../../test/support/wizard';

const CONFIRMATION_FIELD = "Type the hive's name to confirm";

async function openAddHive(name, options) {
  const device = await renderApp(options);
  await pressButtons('Add hive');
  await enterText('Name', name);
  return device;
}

describe('Add hive', () => {
  test('stores a trimmed name and note with emoji and quotes intact', async () => {
    const device = await openAddHive(" 🐝 Anna's '); DROP TABLE hives; ");

    await enterText('Note', ' "Blue" 🐝 ');
    await pressButtons('Save');

    expect((await device.readLogbook()).hives).toMatchObject([
      { name: "🐝 Anna's '); DROP TABLE hives;", note: '"Blue" 🐝' },
    ]);
  });

  test('asks for a name when saved without one', async () => {
    await openAddHive('');

    await pressButtons('Save');

    expect(screen.getByText('Enter a name for the hive.')).toBeOnTheScreen();
  });

  test('keeps an overlong name whole and blocks saving', async () => {
    await openAddHive('x'.repeat(45));

    expect(getField('Name')).toHaveDisplayValue('x'.repeat(45));
    expect(getControl('button', 'Save')).toBeDisabled();
  });

  test('saves once when Save is tapped twice', async () => {
    const { storage } = await openAddHive('Ash');

    await pressTwice(getControl('button', 'Save'));

    expect(storage.countRows('hives')).toBe(1);
    expect(screen.queryByText(SAVE_ERROR)).toBeNull();
  });

  test('asks before the Back button discards typed text', async () => {
    await openAddHive('Ash');

    await pressSystemBack();
    await pressButtons('Keep editing');

    expect(getField('Name')).toHaveDisplayValue('Ash');
  });
});

describe('the yard of a hive', () => {
  const orchard = buildYard('Orchard');
  const logbook = { yards: [orchard], hives: [buildHive('Birch', { yardId: orchard.id })] };

  test('can be chosen', async () => {
    const device = await openAddHive('Ash', logbook);

    await chooseOption('Yard', 'Orchard');
    await pressButtons('Save');

    expect((await device.readLogbook()).hives[1].yardId).toBe(orchard.id);
  });

  test.each([
    ['Meadow', ['Meadow', 'Orchard']],
    [' ORCHARD', ['Orchard']],
  ])('typed as %j leaves the yards %j', async (yardName, expectedNames) => {
    const device = await openAddHive('Ash', logbook);

    await pressButtons('New yard');
    await enterText('New yard', yardName);
    await pressButtons('Save');

    expect((await device.readLogbook()).yards.map(({ name }) => name)).toEqual(expectedNames);
  });

  test('is removed when its last hive leaves it', async () => {
    const { storage } = await renderApp(logbook);

    await pressButtons('Birch', 'Edit hive');
    await chooseOption('Yard', 'Orchard');
    await pressButtons('Save');

    expect(storage.countRows('yards')).toBe(0);
  });
});

describe('Edit hive', () => {
  async function openEditHive() {
    const instant = parseLocalTime('2027-06-10');
    const device = await renderApp({
      hives: [{ ...linden, nextCheckAt: '2027-06-24' }],
      inspections: [
        buildInspection(linden, instant, { treatments: [{}, {}] }),
        buildDraft(linden, instant, { treatments: [{}] }),
      ],
    });
    await pressButtons('Linden', 'Edit hive');
    return device;
  }

  test("accepts another spelling of the hive's own name, and returns to Hive Detail", async () => {
    await openEditHive();

    await enterText('Name', 'LINDEN');
    await pressButtons('Save');

    expect(getControl('heading', 'LINDEN')).toBeOnTheScreen();
  });

  test("takes the queen's year, and names her marking colour", async () => {
    await openEditHive();

    await chooseOption("Queen's year", '2026, white');
    await pressButtons('Save');

    expect(screen.getByText('2026 queen (white)')).toBeOnTheScreen();
  });

  test('archives with the date and reason, and clears the next check', async () => {
    const device = await openEditHive();

    await pressButtons('Archive');
    await chooseOption('Reason', 'Sold');
    await pressButtons('Archive');

    expect((await device.readLogbook()).hives).toMatchObject([
      { archivedOn: '2027-06-17', archiveReason: 'sold', nextCheckAt: null },
    ]);
  });

  test('hides an archived hive from Apiary', async () => {
    await openEditHive();

    await pressButtons('Archive', 'Archive');

    expect(screen.getByText('No hives yet')).toBeOnTheScreen();
  });

  test('keeps the draft of an archived hive', async () => {
    const device = await openEditHive();

    await pressButtons('Archive', 'Archive');

    expect((await device.readLogbook()).inspections).toMatchObject([
      { status: 'complete' },
      { status: 'draft' },
    ]);
  });

  test('saves a note that was typed just before archiving', async () => {
    const device = await openEditHive();

    await enterText('Note', 'Sold to Anna');
    await pressButtons('Archive', 'Archive');

    expect((await device.readLogbook()).hives[0].note).toBe('Sold to Anna');
  });

  test('says how many visits and treatments a deletion removes', async () => {
    await openEditHive();

    await pressButtons('Delete');

    expect(screen.getByText(/1 visit and 2 treatments/)).toBeOnTheScreen();
  });

  test('offers Archive instead of Delete', async () => {
    const device = await openEditHive();

    await pressButtons('Delete', 'Archive instead', 'Archive');

    expect((await device.readLogbook()).hives[0].status).toBe('archived');
  });

  test.each([
    ['Linde', 1],
    [' LINDEN ', 0],
  ])('confirming a deletion with %j leaves %d hives', async (name, expectedCount) => {
    const { storage } = await openEditHive();

    await pressButtons('Delete');
    await enterText(CONFIRMATION_FIELD, name);
    await pressButtons('Delete');

    expect(storage.countRows('hives')).toBe(expectedCount);
  });
});
