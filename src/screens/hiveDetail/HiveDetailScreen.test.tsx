import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import {
  buildDraft,
  buildInspection,
  buildMiteWash,
  buildQuickVisit,
} from '../../../dev/scenarios/records';
import { listChartPoints } from '../../../test/support/charts';
import { renderApp } from '../../../test/support/renderApp';
import { parseLocalTime } from '../../../test/support/time';
import { dragOnElement, listLabels, pressButtons, triggerEvent } from '../../../test/support/user';
import { linden } from '../../../test/support/wizard';

const TREND_PLACEHOLDER = 'Trends appear after two inspections';
const june10 = parseLocalTime('2027-06-10');

/** One inspection per element, on consecutive days from 1 April. */
function buildHistory(visits) {
  return visits.map((values, index) =>
    buildInspection(linden, new Date(2027, 3, 1 + index, 12), values),
  );
}

async function openLinden(inspections) {
  const device = await renderApp({ hives: [linden], inspections });
  await pressButtons('Linden');
  return device;
}

describe('the charts', () => {
  test.each([
    [0, 0],
    [1, 1],
  ])('with %d inspections show the message and %d points', async (inspectionCount, pointCount) => {
    await openLinden(buildHistory(Array(inspectionCount).fill({})));

    expect(screen.getByText(TREND_PLACEHOLDER)).toBeOnTheScreen();
    expect(listChartPoints(/^Colony strength/)).toHaveLength(pointCount);
  });

  test('show the last ten inspections, oldest first', async () => {
    await openLinden(
      buildHistory(Array.from({ length: 12 }, (_, honeyFrames) => ({ honeyFrames }))),
    );

    expect(
      screen.getByLabelText('Honey stores, oldest first: 2, 3, 4, 5, 6, 7, 8, 9, 10, 11'),
    ).toBeOnTheScreen();
  });

  test('leave out drafts and quick visits', async () => {
    await openLinden([
      ...buildHistory([{ strength: 5 }]),
      buildDraft(linden, june10, { strength: 9 }),
      buildQuickVisit(linden, june10, { notes: 'Fed' }),
    ]);

    expect(screen.getByLabelText('Colony strength, oldest first: 5')).toBeOnTheScreen();
  });

  test('have a heading that states both changes', async () => {
    await openLinden(
      buildHistory([
        { strength: 5, honeyFrames: 3 },
        { strength: 7, honeyFrames: 4.5 },
      ]),
    );

    expect(screen.getByText('Building up')).toBeOnTheScreen();
    expect(screen.getByText('Strength +2, honey +1.5 since Apr 1')).toBeOnTheScreen();
  });

  test("show a touched visit's date and values", async () => {
    await openLinden(buildHistory([{ strength: 3, honeyFrames: 1.5 }, {}]));

    await dragOnElement(screen.getByLabelText(/^Colony strength/), [40, 50]);

    for (const text of ['3', 'of 10 · Apr 1', '1.5', 'frames · Apr 1'])
      expect(screen.getByText(text)).toBeOnTheScreen();
  });
});

describe('the mite chart', () => {
  test('is absent with one wash and one board count', async () => {
    await openLinden(
      buildHistory([buildMiteWash(3), { varroaMethod: 'stickyBoard', mitesCounted: 20 }]),
    );

    expect(screen.queryByText('Mite rate')).toBeNull();
  });

  test('appears with its threshold from two counts, quick visits included', async () => {
    await openLinden([
      ...buildHistory([buildMiteWash(3)]),
      buildQuickVisit(linden, june10, buildMiteWash(12)),
    ]);

    expect(screen.getByLabelText('Mite rate, oldest first: 1.0%, 4.0%')).toContainElement(
      screen.getByTestId('chart-threshold'),
    );
  });
});

describe('the history', () => {
  test('lists complete visits, newest first', async () => {
    await openLinden([
      buildQuickVisit(linden, june10, { notes: 'Fed' }),
      buildDraft(linden, june10),
      ...buildHistory([{}]),
    ]);

    expect(listLabels('button', /^Thursday/)).toEqual([
      'Thursday, Jun 10, Quick visit',
      'Thursday, Apr 1, Queen seen · Solid brood · Calm, Strength 6, Honey 4',
    ]);
  });

  test('loads every visit once, a page at a time', async () => {
    const inspections = buildHistory(Array(60).fill({}));
    await openLinden(inspections);
    const list = screen.UNSAFE_getAllByType(FlatList).at(-1);
    const loadedCounts = [];

    for (let pageIndex = 0; pageIndex < 3; pageIndex += 1) {
      loadedCounts.push(list.props.data.length);
      await triggerEvent(() => fireEvent(list, 'endReached'));
    }

    expect(loadedCounts).toEqual([25, 50, 60]);
    expect(list.props.data).toEqual(inspections.reverse());
  });
});

test.each([
  ['2027-06-20', 'Running until Jun 20 Withdrawal ends Jul 4'],
  ['2027-06-12', 'Ended Jun 12 Withdrawal ends Jun 26'],
])('a treatment that ends on %s reads %j', async (endDate, expectedText) => {
  await openLinden([
    buildQuickVisit(linden, june10, { treatments: [{ endDate, withdrawalDays: 14 }] }),
  ]);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the harvest total covers this year only', async () => {
  const harvests = [
    ['2026-12-31', 9],
    ['2027-01-01', 0.1],
    ['2027-06-01', 0.2],
  ];

  await openLinden(
    harvests.map(([date, harvestKg]) =>
      buildQuickVisit(linden, parseLocalTime(date), { harvestKg }),
    ),
  );

  expect(screen.getByText('0.3 kg harvested')).toBeOnTheScreen();
});
