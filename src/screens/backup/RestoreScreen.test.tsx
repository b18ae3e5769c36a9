import { screen } from '@testing-library/react-native';

import { buildHive, buildInspection } from '../../../dev/scenarios/records';
import { setPickedBackup } from '../../../test/support/backupFile';
import { renderApp, restartApp } from '../../../test/support/renderApp';
import { parseLocalTime } from '../../../test/support/time';
import {
  listLabels,
  pressButtons,
  pressSystemBack,
  queryButton,
  SAVE_ERROR,
} from '../../../test/support/user';
import { linden } from '../../../test/support/wizard';

const clover = buildHive('Clover');
const backedUpRecords = {
  settings: { appearance: 'dark' },
  hives: [clover, buildHive('Bramble', { archivedOn: '2027-02-20' })],
  inspections: [
    buildInspection(clover, parseLocalTime('2027-05-01'), { treatments: [{}, {}, {}] }),
  ],
};

async function openPreview() {
  const device = await renderApp({ hives: [linden] });
  await setPickedBackup(device, backedUpRecords);
  await pressButtons('Menu', 'Settings', 'Backup and restore', 'Restore a backup', 'Choose file');
  return device;
}

const listInspectButtons = () => listLabels('button', /^Inspect /);

test("the preview shows the backup's date and counts beside what it replaces", async () => {
  await openPreview();

  expect(screen.getByLabelText('In the backup')).toHaveTextContent(
    /Jun 2, 2027.*Hives2Visits1Treatments3/,
  );
  expect(screen.getByLabelText('On this phone now')).toHaveTextContent(/Hives1Visits0Treatments0/);
});

test('Cancel changes nothing', async () => {
  const device = await openPreview();

  await pressButtons('Cancel');

  expect((await device.readLogbook()).hives).toEqual([linden]);
  expect(queryButton('Undo last restore')).toBeNull();
});

test('Restore replaces the hives', async () => {
  await openPreview();

  await pressButtons('Restore', 'Done');

  expect(listInspectButtons()).toEqual(['Inspect Clover']);
});

test("the backup's settings apply at once", async () => {
  const { setSystemAppearance } = await openPreview();

  await pressButtons('Restore');

  expect(setSystemAppearance).toHaveBeenLastCalledWith('dark');
});

test('the screen cannot be left while it is restoring', async () => {
  const { storage } = await openPreview();
  storage.beforeStatement = (source) => source === 'COMMIT' && new Promise(() => {});
  await pressButtons('Restore');

  await pressSystemBack();

  expect(screen.getByRole('progressbar', { name: 'Restoring' })).toBeOnTheScreen();
});

test('a failed restore says that nothing changed, and can be repeated', async () => {
  const { storage } = await openPreview();
  storage.setWritesFailing(true);
  await pressButtons('Restore');
  expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
  expect(screen.getByText('Your logbook is unchanged.')).toBeOnTheScreen();

  storage.setWritesFailing(false);
  await pressButtons('Restore');

  expect(screen.getByText('Logbook restored')).toBeOnTheScreen();
});

test('"Undo last restore" brings back the replaced logbook after a restart', async () => {
  const device = await openPreview();
  await pressButtons('Restore');
  await restartApp(device);

  await pressButtons(
    'Menu',
    'Settings',
    'Backup and restore',
    'Undo last restore',
    'Restore',
    'Done',
  );

  expect(listInspectButtons()).toEqual(['Inspect Linden']);
});

test('an undo can itself be undone', async () => {
  await openPreview();
  await pressButtons('Restore', 'Done');
  const undoRestore = () =>
    pressButtons('Menu', 'Settings', 'Backup and restore', 'Undo last restore', 'Restore', 'Done');

  await undoRestore();
  await undoRestore();

  expect(listInspectButtons()).toEqual(['Inspect Clover']);
});

describe('from the first-run screen', () => {
  test('a backup is restored', async () => {
    await setPickedBackup(await renderApp(), backedUpRecords);

    await pressButtons('Restore a backup', 'Choose file', 'Restore', 'Done');

    expect(listInspectButtons()).toEqual(['Inspect Clover']);
  });

  test('a refused file gets its own message and no Restore button', async () => {
    const { fileAccess } = await renderApp();
    fileAccess.setPickedFile('');

    await pressButtons('Restore a backup', 'Choose file');

    expect(screen.getByText('This file is empty')).toBeOnTheScreen();
    expect(queryButton('Restore')).toBeNull();
  });

  test('cancelling the file picker is not an error', async () => {
    await renderApp();

    await pressButtons('Restore a backup', 'Choose file');

    expect(screen.queryByText(/unchanged/)).toBeNull();
  });
});
