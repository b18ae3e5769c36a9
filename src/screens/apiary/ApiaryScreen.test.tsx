import { screen } from '@testing-library/react-native';

import {
  buildDraft,
  buildHive,
  buildInspection,
  buildMiteWash,
  buildQuickVisit,
  buildYard,
} from '../../../dev/scenarios/records';
import { createAppDevice, launchApp, renderApp } from '../../../test/support/renderApp';
import { DAY_MS, DEFAULT_NOW, MINUTE_MS, parseLocalTime } from '../../../test/support/time';
import {
  advanceTime,
  chooseOption,
  enterText,
  getControl,
  getRadio,
  listLabels,
  pressButtons,
  returnToForeground,
} from '../../../test/support/user';
import { linden } from '../../../test/support/wizard';
import { PALETTES } from '../../theme/palette';

function listHiveNames() {
  return listLabels('button', /^Inspect /).map((label) => label.replace('Inspect ', ''));
}

function buildHives(count) {
  return Array.from({ length: count }, (_, index) => buildHive(`Hive ${index + 1}`));
}

/** One inspection of Linden per argument, on consecutive days from 1 June. */
function buildHistory(...visits) {
  return visits.map((values, index) =>
    buildInspection(linden, parseLocalTime(`2027-06-0${index + 1}`), values),
  );
}

describe('a row', () => {
  test('gives the last inspection, the next check and the last strength', async () => {
    await renderApp({
      hives: [{ ...linden, nextCheckAt: '2027-06-24' }],
      inspections: buildHistory({ strength: 5 }, { strength: 7 }),
    });

    expect(getControl('button', 'Linden')).toHaveAccessibleName(
      'Linden, Inspected Jun 2, Next check Jun 24, Strength 7',
    );
  });

  test('does not count a draft or a quick visit as an inspection', async () => {
    const now = parseLocalTime(DEFAULT_NOW);

    await renderApp({
      hives: [linden],
      inspections: [
        buildDraft(linden, now, { strength: 9 }),
        buildQuickVisit(linden, now, { notes: 'Fed' }),
      ],
    });

    expect(getControl('button', 'Linden')).toHaveAccessibleName('Linden, No inspections');
  });

  test('turns from "Due today" to a red "Overdue" at midnight', async () => {
    await renderApp({ now: '2027-06-17 23:59', hives: [{ ...linden, nextCheckAt: '2027-06-17' }] });
    expect(screen.getByText('Due today')).toBeOnTheScreen();

    await advanceTime(MINUTE_MS);

    expect(screen.getByText('Overdue since Jun 17')).toHaveStyle({ color: PALETTES.light.danger });
  });

  test('updates its due date on returning to the foreground', async () => {
    const { reminderScheduler } = await renderApp({
      hives: [{ ...linden, nextCheckAt: '2027-06-18' }],
    });

    reminderScheduler.advanceClock(DAY_MS);
    await returnToForeground();

    expect(screen.getByText('Due today')).toBeOnTheScreen();
  });

  test.each([
    ['Queenless', [{ queenStatus: 'queenless' }]],
    ['Queen not found', [{ queenStatus: 'notFound' }]],
    ['3 queen cells', [{ queenCells: 3 }]],
    ['Mites 3.7%', [buildMiteWash(11), {}]],
    ['Declining', [{ strength: 7 }, { strength: 6 }, { strength: 5 }]],
    ['Formic Pro', [{ treatments: [{ endDate: '2027-06-17' }] }]],
  ])('is flagged %j', async (flag, visits) => {
    await renderApp({ hives: [linden], inspections: buildHistory(...visits) });

    expect(screen.getByText(flag)).toBeOnTheScreen();
  });

  test.each([
    ['a queen seen since', [{ queenStatus: 'queenless' }, {}]],
    ['a lower mite count since', [buildMiteWash(11), buildMiteWash(2)]],
    ['a strength drop of 1', [{ strength: 7 }, {}]],
    ['a drop before the last three inspections', [{ strength: 9 }, {}, {}, {}]],
    ['a treatment that has ended', [{ treatments: [{ endDate: '2027-06-16' }] }]],
  ])('has no flag after %s', async (_description, visits) => {
    await renderApp({ hives: [linden], inspections: buildHistory(...visits) });

    expect(getControl('button', 'Linden')).toHaveAccessibleName(/Strength 6$/);
  });
});

test('hives are listed in natural order', async () => {
  await renderApp({ hives: ['1', '10', '2'].map((name) => buildHive(name)) });

  expect(listHiveNames()).toEqual(['1', '2', '10']);
});

test('the empty state does not show while hives are loading', async () => {
  const device = await createAppDevice({ hives: [linden] });
  device.storage.beforeStatement = (source) =>
    source.includes('FROM hives') && new Promise(() => {});

  await launchApp(device);

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.queryByText('No hives yet')).toBeNull();
});

describe('yards', () => {
  const orchard = buildYard('Orchard');
  const meadow = buildYard('Meadow');
  const logbook = {
    yards: [orchard, meadow],
    hives: [
      buildHive('Ash'),
      buildHive('Birch', { yardId: orchard.id }),
      buildHive('Cedar', { yardId: meadow.id }),
    ],
  };

  test('group the hives, with hives of no yard last', async () => {
    await renderApp(logbook);

    expect(listHiveNames()).toEqual(['Cedar', 'Birch', 'Ash']);
  });

  test('have no heading until one exists', async () => {
    await renderApp({ hives: [linden] });

    expect(screen.queryByText('No yard')).toBeNull();
  });

  test('can be renamed', async () => {
    await renderApp(logbook);

    await pressButtons('Orchard');
    await enterText('Name', ' Top field ');
    await pressButtons('Save');

    expect(getControl('button', 'Top field')).toBeOnTheScreen();
  });

  test("cannot take another yard's name", async () => {
    await renderApp(logbook);

    await pressButtons('Orchard');
    await enterText('Name', 'meadow');

    expect(screen.getByText('You already have a yard called Meadow.')).toBeOnTheScreen();
  });
});

describe('the filter', () => {
  const logbook = {
    hives: [
      buildHive('Ash', { nextCheckAt: '2027-06-16' }),
      buildHive('Birch', { nextCheckAt: '2027-06-17' }),
      buildHive('Cedar', { nextCheckAt: '2027-06-18' }),
      linden,
    ],
    inspections: buildHistory({ queenStatus: 'queenless' }),
  };

  test('is absent with three hives', async () => {
    await renderApp({ hives: buildHives(3) });

    expect(screen.queryByLabelText('Filter hives')).toBeNull();
  });

  test.each([
    ['Due 2', ['Ash', 'Birch']],
    ['Attention 1', ['Linden']],
  ])('%j lists %j', async (option, expectedNames) => {
    await renderApp(logbook);

    await chooseOption('Filter hives', option);

    expect(listHiveNames()).toEqual(expectedNames);
  });

  test('survives opening a hive', async () => {
    await renderApp(logbook);
    await chooseOption('Filter hives', 'Due 2');

    await pressButtons('Ash', 'Go back');

    expect(getRadio('Filter hives', 'Due 2')).toBeChecked();
  });

  test('says so when nothing is due', async () => {
    await renderApp({ hives: buildHives(4) });

    await chooseOption('Filter hives', 'Due 0');

    expect(screen.getByText('Nothing is due')).toBeOnTheScreen();
  });
});

describe('search', () => {
  test('is absent with eleven hives', async () => {
    await renderApp({ hives: buildHives(11) });

    expect(screen.queryByLabelText('Search hives')).toBeNull();
  });

  test('finds part of a name whatever its case and accents', async () => {
    await renderApp({ hives: [...buildHives(11), buildHive('Alte Königin')] });

    await enterText('Search hives', ' KONIG');

    expect(listHiveNames()).toEqual(['Alte Königin']);
  });
});
