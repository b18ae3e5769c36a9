import { screen } from '@testing-library/react-native';

import { setPickedBackup } from '../../../test/support/backupFile';
import { createAppDevice, launchApp } from '../../../test/support/renderApp';
import { pressButtons, queryButton, SAVE_ERROR } from '../../../test/support/user';
import { linden } from '../../../test/support/wizard';

const UNREADABLE = "Couldn't open your logbook";
const PAGE_SIZE = 4096;

/** Overwrites the hives table and leaves the header and schema intact. */
async function createDamagedDevice() {
  const device = await createAppDevice({ hives: [linden] });
  const [{ rootpage }] = device.storage.selectRows(
    "SELECT rootpage FROM sqlite_schema WHERE name = 'hives'",
  );
  device.storage.replaceFile(
    device.storage.readBytes().fill(7, (rootpage - 1) * PAGE_SIZE, rootpage * PAGE_SIZE),
  );
  return device;
}

test('Retry opens a database that failed to open', async () => {
  const device = await createAppDevice({ hives: [linden] });
  jest.spyOn(device, 'openDatabase').mockRejectedValueOnce(new Error('File is locked'));
  await launchApp(device);
  expect(screen.getByText(UNREADABLE)).toBeOnTheScreen();

  await pressButtons('Retry');

  expect(queryButton('Inspect Linden')).toBeOnTheScreen();
});

test('a first launch with no space says that storage is full', async () => {
  const device = await createAppDevice();
  device.storage.fillDisk();

  await launchApp(device);

  expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
});

test('a newer database asks for an update, and offers no restore over it', async () => {
  const device = await createAppDevice({ hives: [linden] });
  device.storage.selectRows('PRAGMA user_version = 99');

  await launchApp(device);

  expect(screen.getByText('Update Broodbook')).toBeOnTheScreen();
  expect(queryButton('Restore a backup')).toBeNull();
});

test('a database with a damaged page leads to the unreadable screen', async () => {
  await launchApp(await createDamagedDevice());

  expect(screen.getByText(UNREADABLE)).toBeOnTheScreen();
});

test('a backup replaces a damaged database, which is kept', async () => {
  const device = await createDamagedDevice();
  const damagedDatabase = device.storage.database;
  await setPickedBackup(device, { hives: [linden] });
  await launchApp(device);

  await pressButtons('Restore a backup', 'Choose file', 'Restore', 'Done');

  expect(queryButton('Inspect Linden')).toBeOnTheScreen();
  expect(device.fileAccess.quarantinedDatabase).toBe(damagedDatabase);
});
