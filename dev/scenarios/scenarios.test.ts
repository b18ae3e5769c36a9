import { createScenario } from './scenarios';
import { countLogbook, serializeBackup } from '../../src/domain/backup/backupFormat';
import { parseBackup } from '../../src/domain/backup/parseBackup';
import { DEFAULT_NOW, parseLocalTime } from '../../test/support/time';

const now = parseLocalTime(DEFAULT_NOW);

test.each(['sample', 'long-text', 'baseline'])(
  'the %s scenario is a valid logbook',
  async (name) => {
    const backup = { createdAt: now.toISOString(), logbook: createScenario(name, now, 1) };

    expect(await parseBackup(await serializeBackup(backup))).toEqual(backup);
  },
);

test.each([
  ['baseline', 25, 2500],
  ['large', 250, 25_000],
])('the %s scenario has %d hives and %d visits', (name, hiveCount, visitCount) => {
  expect(countLogbook(createScenario(name, now, 1))).toMatchObject({ hiveCount, visitCount });
});
