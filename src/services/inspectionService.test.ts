import { archiveHive, moveNextCheck, restoreHive } from './hiveService';
import {
  completeInspection,
  deleteInspection,
  editInspection,
  saveQuickVisit,
} from './inspectionService';
import {
  buildDraft,
  buildHive,
  buildInspection,
  buildQuickVisit,
  REQUIRED_VALUES,
} from '../../dev/scenarios/records';
import { createTestServices, flushPromises } from '../../test/support/createTestDevice';
import { parseLocalTime, setTimeZone } from '../../test/support/time';
import { StorageWriteError } from '../db/errors';
import { listVisits } from '../db/historyRepository';
import { setInspectionDate } from '../domain/inspection';

const hive = buildHive('Linden', { nextCheckAt: '2027-06-22' });
const earlierInspection = buildInspection(hive, parseLocalTime('2027-05-20'), { reminderDays: 14 });
const latestInspection = buildInspection(hive, parseLocalTime('2027-06-15 09:00'), {
  reminderDays: 7,
  feedings: [{}],
  treatments: [{}],
});

function createServices(options) {
  return createTestServices({
    now: '2027-06-17 15:40',
    hives: [hive],
    inspections: [earlierInspection, latestInspection],
    ...options,
  });
}

function buildFilledDraft(localTime) {
  return buildDraft(hive, parseLocalTime(localTime), REQUIRED_VALUES);
}

async function readNextCheck(services) {
  return (await services.readLogbook()).hives[0].nextCheckAt;
}

function changeDate(services, inspection, date) {
  return editInspection(services, setInspectionDate(inspection, date, services.getCurrentTime()));
}

describe('completeInspection', () => {
  test.each([
    [3, '2027-06-19'],
    [7, '2027-06-23'],
    [14, '2027-06-30'],
    [null, null],
  ])(
    'with reminderDays %j counts from the inspection date to %j',
    async (reminderDays, expectedDueDate) => {
      const services = await createServices();

      await completeInspection(services, buildFilledDraft('2027-06-16'), reminderDays);

      expect(await readNextCheck(services)).toBe(expectedDueDate);
    },
  );

  test('at 00:30 before daylight saving starts alerts at 08:00 local time', async () => {
    const services = await createServices({ now: '2027-03-25 00:30', inspections: [] });

    await completeInspection(services, buildFilledDraft('2027-03-25 00:30'), 7);
    await flushPromises();

    expect((await services.readLogbook()).inspections[0].inspectedOn).toBe('2027-03-25');
    expect(services.reminderScheduler.listPending()[0].fireAt.toISOString()).toBe(
      '2027-04-01T06:00:00.000Z',
    );
  });

  test('dated before the latest inspection leaves the next check alone', async () => {
    const services = await createServices();

    await completeInspection(services, buildFilledDraft('2027-06-01'), null);

    expect(await readNextCheck(services)).toBe('2027-06-22');
  });

  test('is the latest despite a later quick visit', async () => {
    const services = await createServices({
      inspections: [buildQuickVisit(hive, parseLocalTime('2027-06-17'), { notes: 'Fed' })],
    });

    await completeInspection(services, buildFilledDraft('2027-06-16'), 3);

    expect(await readNextCheck(services)).toBe('2027-06-19');
  });

  test('at 15:40, back-dated to a day with a 09:00 visit, is the later of the two', async () => {
    const services = await createServices();
    const draft = setInspectionDate(
      buildFilledDraft('2027-06-17 15:40'),
      '2027-06-15',
      services.getCurrentTime(),
    );

    await completeInspection(services, draft, 3);

    const visits = await services.database.runQuery((sql) =>
      listVisits(sql, hive.id, { limit: 2, offset: 0 }),
    );
    expect(visits.map(({ id }) => id)).toEqual([draft.id, latestInspection.id]);
  });

  test('commits before the permission prompt is answered', async () => {
    const services = await createServices({ permission: 'undetermined' });
    services.reminderScheduler.requestPermission = () => new Promise(() => {});

    await completeInspection(services, buildFilledDraft('2027-06-17'), 7);

    expect(await readNextCheck(services)).toBe('2027-06-24');
  });

  test('keeps its calendar date after the user travels', async () => {
    const services = await createServices({ inspections: [] });
    await completeInspection(services, buildFilledDraft('2027-06-17 00:30'), 7);

    setTimeZone('America/Los_Angeles');

    expect((await services.readLogbook()).inspections[0].inspectedOn).toBe('2027-06-17');
  });
});

describe('editInspection', () => {
  test.each([
    ['the latest inspection recalculates', latestInspection, '2027-06-12', '2027-06-19'],
    ['an earlier inspection keeps', earlierInspection, '2027-05-18', '2027-06-22'],
    [
      'an inspection that becomes the latest recalculates',
      earlierInspection,
      '2027-06-16',
      '2027-06-30',
    ],
    [
      'an inspection that stops being the latest keeps',
      latestInspection,
      '2027-05-01',
      '2027-06-22',
    ],
  ])(
    'a new date for %s the next check',
    async (_description, inspection, date, expectedDueDate) => {
      const services = await createServices();

      await changeDate(services, inspection, date);

      expect(await readNextCheck(services)).toBe(expectedDueDate);
    },
  );

  test.each(['2027-07-04', null])(
    'does not override a next check that the user set to %j',
    async (date) => {
      const services = await createServices();
      await moveNextCheck(services, hive.id, date);

      await changeDate(services, latestInspection, '2027-06-12');

      expect(await readNextCheck(services)).toBe(date);
    },
  );

  test('does not bring back a next check that archiving cleared', async () => {
    const services = await createServices();
    await archiveHive(services, hive.id, null);
    await restoreHive(services, hive.id, hive.name);

    await changeDate(services, latestInspection, '2027-06-12');

    expect(await readNextCheck(services)).toBeNull();
  });

  test('of the notes of a May visit in July changes neither its date nor the next check', async () => {
    const services = await createServices({ now: '2027-07-10', inspections: [earlierInspection] });

    await editInspection(services, { ...earlierInspection, notes: 'Corrected' });

    expect(await services.readLogbook()).toMatchObject({
      hives: [{ nextCheckAt: '2027-06-22' }],
      inspections: [{ notes: 'Corrected', inspectedAt: earlierInspection.inspectedAt }],
    });
  });
});

describe('deleteInspection', () => {
  test('removes its feedings and treatments', async () => {
    const services = await createServices();

    await deleteInspection(services, latestInspection.id);

    expect(['feedings', 'treatments'].map((table) => services.storage.countRows(table))).toEqual([
      0, 0,
    ]);
  });

  test('of the latest inspection keeps the reminder', async () => {
    const services = await createServices();

    await deleteInspection(services, latestInspection.id);
    await flushPromises();

    expect(services.reminderScheduler.listPending()).toMatchObject([
      { fireAt: parseLocalTime('2027-06-22 08:00') },
    ]);
  });
});

describe('saveQuickVisit', () => {
  const hives = [hive, buildHive('Clover'), buildHive('Heather')];
  const hiveIds = hives.map(({ id }) => id);
  const template = buildDraft({ id: '' }, parseLocalTime('2027-06-17'), {
    kind: 'quick',
    feedings: [{}],
    treatments: [{}],
  });

  test('stores one record per hive, each with its own entries', async () => {
    const services = await createTestServices({ hives });

    await saveQuickVisit(services, template, hiveIds);

    expect((await services.readLogbook()).inspections).toMatchObject(
      hiveIds.map((hiveId) => ({
        hiveId,
        kind: 'quick',
        feedings: [{ amount: 2 }],
        treatments: [{ product: 'Formic Pro' }],
      })),
    );
  });

  test('stores nothing when its last statement fails', async () => {
    const services = await createTestServices({ hives });
    services.storage.beforeStatement = (source) => {
      if (source.startsWith('INSERT INTO treatments')) throw new Error('Simulated I/O error');
    };

    await expect(saveQuickVisit(services, template, hiveIds)).rejects.toThrow(StorageWriteError);

    expect(['inspections', 'feedings'].map((table) => services.storage.countRows(table))).toEqual([
      0, 0,
    ]);
  });
});
