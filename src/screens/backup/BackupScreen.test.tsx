import { screen } from '@testing-library/react-native';

import { buildInspection } from '../../../dev/scenarios/records';
import { renderApp, restartApp } from '../../../test/support/renderApp';
import { parseLocalTime } from '../../../test/support/time';
import { enterText, pressButtons, SAVE_ERROR } from '../../../test/support/user';
import { linden } from '../../../test/support/wizard';

const PROMPT = "Recent visits aren't backed up";

function renderWithVisits(visitCount) {
  const inspections = Array.from({ length: visitCount }, () =>
    buildInspection(linden, parseLocalTime('2027-06-10')),
  );
  return renderApp({ hives: [linden], inspections });
}

async function openBackup() {
  const device = await renderWithVisits(1);
  await pressButtons('Menu', 'Settings', 'Backup and restore');
  return device;
}

test.each([
  ['Save backup', 'Last saved today'],
  ['Share', 'Last shared today'],
])('after %j the status reads %j', async (button, expectedStatus) => {
  await openBackup();

  await pressButtons(button);

  expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
});

test.each(['isSaveCancelled', 'isDiskFull'])(
  '"Last saved" does not move when %s',
  async (condition) => {
    const { fileAccess } = await openBackup();
    fileAccess[condition] = true;

    await pressButtons('Save backup');

    expect(screen.getByText('No backup saved yet')).toBeOnTheScreen();
  },
);

test('a failed save is reported', async () => {
  const { fileAccess } = await openBackup();
  fileAccess.isDiskFull = true;

  await pressButtons('Save backup');

  expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
});

test('a backup that was saved is confirmed even when the phone is too full to note its date', async () => {
  const { storage } = await openBackup();
  storage.setWritesFailing(true);

  await pressButtons('Save backup');

  expect(screen.getByText(/The backup file is complete/)).toBeOnTheScreen();
});

test('Settings counts the visits since the last backup', async () => {
  await openBackup();
  await pressButtons('Save backup', 'Go back', 'Go back', 'Quick visit');
  await enterText('Notes', 'Hefted');

  await pressButtons('Save visit', 'Menu', 'Settings');

  expect(screen.getByText('Last saved today · 1 visit since')).toBeOnTheScreen();
});

describe('the prompt on Apiary', () => {
  test.each([
    [19, 0],
    [20, 1],
  ])('with %d visits in no backup shows %d times', async (visitCount, expectedCount) => {
    await renderWithVisits(visitCount);

    expect(screen.queryAllByText(PROMPT)).toHaveLength(expectedCount);
  });

  test('stays dismissed after a restart', async () => {
    const device = await renderWithVisits(20);

    await pressButtons('Dismiss');
    await restartApp(device);

    expect(screen.queryByText(PROMPT)).toBeNull();
  });

  test.each(['Save backup', 'Share'])('is gone after %j', async (button) => {
    await renderWithVisits(20);

    await pressButtons('Back up', button, 'Go back');

    expect(screen.queryByText(PROMPT)).toBeNull();
  });
});
