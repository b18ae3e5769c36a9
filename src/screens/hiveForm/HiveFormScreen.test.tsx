import { screen } from '@testing-library/react-native';

import { buildHive, buildYard } from '../../../dev/scenarios/records';
import { renderApp } from '../../../test/support/renderApp';
import {
  chooseOption,
  enterText,
  getControl,
  getField,
  pressButtons,
  pressSystemBack,
  pressElementTwice,
  SAVE_ERROR,
} from '../../../test/support/user';
import { linden } from '../../../test/support/wizard';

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

  test('keeps an overlong name whole', async () => {
    await openAddHive('x'.repeat(45));

    expect(getField('Name')).toHaveDisplayValue('x'.repeat(45));
  });

  test('blocks saving an overlong name', async () => {
    await openAddHive('x'.repeat(45));

    expect(getControl('button', 'Save')).toBeDisabled();
  });

  test('saves once when Save is tapped twice', async () => {
    const { storage } = await openAddHive('Ash');

    await pressElementTwice(getControl('button', 'Save'));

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
    await renderApp({ hives: [linden] });
    await pressButtons('Linden', 'Edit hive');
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
});
