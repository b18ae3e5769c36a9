import * as fc from 'fast-check';

import { createBackupFile, saveBackup } from './backupService';
import {
  pickBackup,
  readSafetyCopy,
  replaceDamagedDatabase,
  restoreBackup,
} from './restoreService';
import { buildHive, buildInspection, buildLogbook } from '../../dev/scenarios/records';
import { getPropertyOptions, logbookArbitrary } from '../../test/support/arbitraries';
import {
  createTestDevice,
  createTestServices,
  flushPromises,
} from '../../test/support/createTestDevice';
import { getBackupSummary } from '../db/backupRepository';
import { StorageWriteError } from '../db/errors';
import { BackupError } from '../domain/backup/backupError';
import { serializeBackup } from '../domain/backup/backupFormat';
import { parseBackup } from '../domain/backup/parseBackup';

const CREATED_AT = '2027-06-17T10:00:00.000Z';

function createBackup(hiveName) {
  const hive = buildHive(hiveName, { nextCheckAt: '2027-06-24' });
  const inspection = buildInspection(hive, new Date(2027, 5, 10), {
    feedings: [{}],
    treatments: [{}],
  });
  return {
    createdAt: CREATED_AT,
    logbook: buildLogbook({ hives: [hive], inspections: [inspection] }),
  };
}

const oldBackup = createBackup('Old');
const newBackup = createBackup('New');

async function restoreFile(services, content) {
  services.fileAccess.setPickedFile(content);
  await restoreBackup(services, await pickBackup(services.fileAccess), 'file');
}

test('backup then restore reproduces any valid logbook exactly', async () => {
  const property = fc.asyncProperty(logbookArbitrary, async (logbook) => {
    const { file } = await createBackupFile(await createTestServices(logbook));
    const target = await createTestServices(oldBackup.logbook);

    await restoreFile(target, file.text);

    expect(await target.readLogbook()).toEqual(logbook);
  });

  await fc.assert(property, getPropertyOptions(100));
});

describe('a damaged backup', () => {
  const JSON_SCALAR = /(?<=": ?)("(?:[^"\\]|\\.)*"|[\w.+-]+)/g;

  function replaceValue(text, position, getReplacement) {
    const values = text.match(JSON_SCALAR);
    let valueIndex = 0;
    return text.replace(JSON_SCALAR, (value) =>
      valueIndex++ === position % values.length ? getReplacement(values) : value,
    );
  }

  function repeatLine(text, position, count) {
    const lines = text.split('\n');
    return lines
      .flatMap((line, index) => Array(index === position % lines.length ? count : 1).fill(line))
      .join('\n');
  }

  function replaceByte(text, position, byte) {
    const bytes = Buffer.from(text);
    bytes[position % bytes.length] = byte;
    return bytes;
  }

  const damageArbitrary = fc.oneof(
    fc.constant((text, position) => text.slice(0, position % text.length)),
    fc.nat(255).map((byte) => (text, position) => replaceByte(text, position, byte)),
    fc.constantFrom(0, 2).map((count) => (text, position) => repeatLine(text, position, count)),
    fc
      .constantFrom(
        'null',
        'true',
        '""',
        '-1',
        '0',
        '0.5',
        '1e999',
        '"draft"',
        '"complete"',
        '"quick"',
        '"archived"',
        '"a\\u0000"',
        '[]',
      )
      .map((json) => (text, position) => replaceValue(text, position, () => json)),
    fc
      .nat()
      .map(
        (index) => (text, position) =>
          replaceValue(text, position, (values) => values[index % values.length]),
      ),
  );

  test('either restores as a valid logbook or is refused with the database unchanged', async () => {
    const property = fc.asyncProperty(
      logbookArbitrary,
      damageArbitrary,
      fc.noBias(fc.nat()),
      async (logbook, applyDamage, position) => {
        const services = await createTestServices(oldBackup.logbook);
        const content = applyDamage(
          await serializeBackup({ createdAt: CREATED_AT, logbook }),
          position,
        );

        const error = await restoreFile(services, content).catch((cause) => cause);

        if (error) {
          expect(error).toBeInstanceOf(BackupError);
          expect(await services.readLogbook()).toEqual(oldBackup.logbook);
        } else {
          const { file } = await createBackupFile(services);
          expect((await parseBackup(file.text)).logbook).toEqual(await services.readLogbook());
        }
      },
    );

    await fc.assert(property, getPropertyOptions(400));
  });
});

test('a failure at any statement of a restore leaves the old logbook whole', async () => {
  const services = await createTestServices(oldBackup.logbook);
  const failedStatements = [];

  while (failedStatements.at(-1) !== 'COMMIT') {
    let remainingCount = failedStatements.length;
    services.storage.beforeStatement = (source) => {
      if (remainingCount-- !== 0) return;
      failedStatements.push(source);
      throw new Error('Simulated I/O error');
    };

    await expect(restoreBackup(services, newBackup, 'file')).rejects.toThrow();

    expect(await services.readLogbook()).toEqual(oldBackup.logbook);
  }
  expect(failedStatements).toContainEqual(expect.stringContaining('INSERT INTO treatments'));
});

test('nothing is replaced when the safety copy cannot be written', async () => {
  const services = await createTestServices(oldBackup.logbook);
  services.fileAccess.isDiskFull = true;

  await expect(restoreBackup(services, newBackup, 'file')).rejects.toThrow('No space');

  expect(await services.readLogbook()).toEqual(oldBackup.logbook);
});

test('a failed restore keeps the previous safety copy', async () => {
  const services = await createTestServices(oldBackup.logbook);
  await restoreBackup(services, newBackup, 'file');
  services.storage.setWritesFailing(true);

  await expect(restoreBackup(services, createBackup('Third'), 'file')).rejects.toThrow(
    StorageWriteError,
  );

  expect((await readSafetyCopy(services)).logbook).toEqual(oldBackup.logbook);
});

test('after an undo, visits that were backed up still count as backed up', async () => {
  const services = await createTestServices(oldBackup.logbook);
  await saveBackup(services);
  await restoreBackup(services, newBackup, 'file');

  await restoreBackup(services, await readSafetyCopy(services), 'safetyCopy');

  expect((await services.database.runQuery(getBackupSummary)).newVisitCount).toBe(0);
});

test('only the latest safety copy is kept', async () => {
  const services = await createTestServices(oldBackup.logbook);

  await restoreBackup(services, newBackup, 'file');
  await restoreBackup(services, oldBackup, 'file');

  expect(services.fileAccess.privateFiles.size).toBe(1);
});

test("a restore replaces the old hives' reminders with the new hives'", async () => {
  const services = await createTestServices(oldBackup.logbook);

  await restoreBackup(services, newBackup, 'file');
  await flushPromises();

  expect(services.reminderScheduler.listPending()).toMatchObject([{ title: 'Time to check New' }]);
});

test('a backup holds no reminder id', async () => {
  const { file } = await createBackupFile(await createTestServices(oldBackup.logbook));

  expect(JSON.parse(file.text).hives[0]).not.toHaveProperty('reminderId');
});

test('a file over 100 MB is refused before it is read', async () => {
  const { fileAccess } = await createTestDevice();
  fileAccess.pickedFile = { sizeBytes: 100_000_001, readText: jest.fn() };

  await expect(pickBackup(fileAccess)).rejects.toMatchObject({ problem: 'tooLarge' });

  expect(fileAccess.pickedFile.readText).not.toHaveBeenCalled();
});

test("the picker's copy of a refused file is deleted", async () => {
  const { fileAccess } = await createTestDevice();
  fileAccess.pickedFile = { sizeBytes: 2_000_000_000, deleteCopy: jest.fn() };

  await expect(pickBackup(fileAccess)).rejects.toThrow(BackupError);

  expect(fileAccess.pickedFile.deleteCopy).toHaveBeenCalledTimes(1);
});

test('a backup re-saved as Latin-1 is refused, and not restored with damaged accents', async () => {
  const { fileAccess } = await createTestDevice();
  fileAccess.setPickedFile(Buffer.from(await serializeBackup(createBackup('Königin')), 'latin1'));

  await expect(pickBackup(fileAccess)).rejects.toMatchObject({ problem: 'unreadable' });
});

test('a failed restore over a damaged database puts the damaged file back', async () => {
  const device = await createTestDevice();
  device.storage.replaceFile(new Uint8Array(4096).fill(7));
  const damagedDatabase = device.storage.database;
  device.storage.beforeStatement = (source) => {
    if (source.startsWith('INSERT INTO hives')) throw new Error('Simulated I/O error');
  };

  await expect(replaceDamagedDatabase(device, newBackup)).rejects.toThrow(StorageWriteError);

  expect(device.storage.database).toBe(damagedDatabase);
});
