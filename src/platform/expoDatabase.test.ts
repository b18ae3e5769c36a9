import { openDatabaseAsync } from 'expo-sqlite';

import { openDatabase, quarantineDatabase } from './expoDatabase';
import { createEmptyDirectory, readDirectory, writeFile } from '../../test/support/fileSystem';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

describe('the database file', () => {
  function createDamagedDatabase() {
    const directory = createEmptyDirectory('SQLite');
    writeFile(directory, 'broodbook.db', 'damaged');
    writeFile(directory, 'broodbook.db-journal', 'journal');
    return directory;
  }

  test('is opened with a connection of its own', async () => {
    await openDatabase();

    expect(openDatabaseAsync).toHaveBeenCalledWith('broodbook.db', { useNewConnection: true });
  });

  test('is kept with its journal under another name by a quarantine', async () => {
    const directory = createDamagedDatabase();
    jest.spyOn(Date, 'now').mockReturnValueOnce(7);

    await quarantineDatabase();

    expect(readDirectory(directory)).toEqual({
      'damaged-7-broodbook.db': 'damaged',
      'damaged-7-broodbook.db-journal': 'journal',
    });
  });

  test('replaces the new file when a quarantine is undone', async () => {
    const directory = createDamagedDatabase();
    const undoQuarantine = await quarantineDatabase();
    writeFile(directory, 'broodbook.db', 'new');

    await undoQuarantine();

    expect(readDirectory(directory)).toEqual({
      'broodbook.db': 'damaged',
      'broodbook.db-journal': 'journal',
    });
  });
});
