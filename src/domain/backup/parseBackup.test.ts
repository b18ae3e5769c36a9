import { serializeBackup } from './backupFormat';
import { parseBackup } from './parseBackup';
import {
  buildDraft,
  buildHive,
  buildInspection,
  buildLogbook,
  buildQuickVisit,
  buildYard,
} from '../../../dev/scenarios/records';
import { parseLocalTime } from '../../../test/support/time';
import { createTreatmentCsv } from '../exports/treatmentRecord';
import { createVisitCsv } from '../exports/visitCsv';

const yard = buildYard('Orchard');
const hive = buildHive('Königin 🐝', { yardId: yard.id });
const instant = parseLocalTime('2027-06-10');
const inspection = buildInspection(hive, instant, {
  notes: 'Line 1\nLine 2',
  feedings: [{}],
  treatments: [{ durationDays: 7 }],
});
const backup = {
  createdAt: instant.toISOString(),
  logbook: buildLogbook({ yards: [yard], hives: [hive], inspections: [inspection] }),
};

async function createBackupText(changes = {}) {
  return JSON.stringify({ ...JSON.parse(await serializeBackup(backup)), ...changes });
}

function getParseError(text) {
  return parseBackup(text).catch((error) => error);
}

test.each([
  ['as written', (text) => text],
  ['with a byte order mark', (text) => `\uFEFF${text}`],
  ['with CRLF line endings', (text) => text.replaceAll('\n', '\r\n')],
  ['indented', (text) => JSON.stringify(JSON.parse(text), null, '\t')],
  [
    'with its keys reordered',
    (text) => JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(text)).reverse())),
  ],
  ['with its timestamps rewritten', (text) => text.replaceAll('T10:00:00.000Z', 'T12:00:00+02:00')],
])('reads the same logbook from a backup %s', async (_variant, transformText) => {
  expect(await parseBackup(transformText(await serializeBackup(backup)))).toEqual(backup);
});

test('accepts a visit dated in the future, because a clock may be wrong', async () => {
  const inspections = [buildInspection(hive, parseLocalTime('2090-01-01'))];

  expect((await parseBackup(await createBackupText({ inspections }))).logbook.inspections).toEqual(
    inspections,
  );
});

test('accepts an archived hive with the name of an active one', async () => {
  const hives = [hive, buildHive(hive.name, { archivedOn: '2026-01-01' })];

  expect((await parseBackup(await createBackupText({ hives }))).logbook.hives).toEqual(hives);
});

test.each([
  ['an empty file', 'empty', async () => ' \n'],
  ['a truncated file', 'truncated', async () => (await createBackupText()).slice(0, -30)],
  ["another app's JSON", 'foreign', async () => '{"hives": []}'],
  ['a JSON array', 'foreign', async () => '[1]'],
  ['plain text', 'foreign', async () => 'Dear diary'],
  ['our visit CSV', 'spreadsheet', () => createVisitCsv(backup.logbook)],
  ['our treatment CSV', 'spreadsheet', () => createTreatmentCsv([])],
  ['a newer format', 'newerVersion', () => createBackupText({ version: 2, hives: 'changed' })],
  [
    'a duplicate id',
    'duplicateId',
    () => createBackupText({ inspections: [inspection, inspection] }),
  ],
  ['a visit without its hive', 'missingParent', () => createBackupText({ hives: [] })],
  ['a hive without its yard', 'missingParent', () => createBackupText({ yards: [] })],
  ['a missing section', 'invalidRecord', () => createBackupText({ inspections: undefined })],
  [
    'two active hives of one name',
    'invalidRecord',
    () => createBackupText({ hives: [hive, buildHive('KÖNIGIN 🐝')] }),
  ],
  [
    'two drafts of one hive',
    'invalidRecord',
    () => createBackupText({ inspections: [buildDraft(hive, instant), buildDraft(hive, instant)] }),
  ],
  [
    'an empty quick visit',
    'invalidRecord',
    () => createBackupText({ inspections: [buildQuickVisit(hive, instant, {})] }),
  ],
])('refuses %s as %s', async (_description, problem, createText) => {
  expect(await getParseError(await createText())).toMatchObject({ problem });
});

test.each([
  [{ strength: 11 }, 'Strength score: Enter a number from 1 to 10.'],
  [{ temperament: null }, 'Temperament: Choose a temperament.'],
  [{ wind: 'gale' }, "Wind: It isn't a value that Broodbook can use."],
  [{ honeyFrames: undefined }, 'Honey frames: It is missing.'],
  [
    { feedings: [{ ...inspection.feedings[0], amount: 0 }] },
    'Feeding amount: Enter an amount greater than 0, up to 999.',
  ],
  [
    { treatments: [{ ...inspection.treatments[0], endDate: '2027-06-31' }] },
    "End date: It isn't a value that Broodbook can use.",
  ],
])('names the hive, date and field of the invalid record %#', async (changes, expectedDetail) => {
  const error = await getParseError(
    await createBackupText({ inspections: [{ ...inspection, ...changes }] }),
  );

  expect(error.userMessage.detail).toBe(
    `Hive “Königin 🐝”, visit on 2027-06-10, ${expectedDetail}`,
  );
});
