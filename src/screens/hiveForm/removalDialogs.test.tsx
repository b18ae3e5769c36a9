import { screen } from '@testing-library/react-native';

import { buildDraft, buildInspection } from '../../../dev/scenarios/records';
import { renderApp } from '../../../test/support/renderApp';
import { parseLocalTime } from '../../../test/support/time';
import { chooseOption, enterText, pressButtons } from '../../../test/support/user';
import { linden } from '../../../test/support/wizard';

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

describe('Archive', () => {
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
});

describe('Delete', () => {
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
    await enterText("Type the hive's name to confirm", name);
    await pressButtons('Delete');

    expect(storage.countRows('hives')).toBe(expectedCount);
  });
});
