import * as fc from 'fast-check';

import { clearFaults, DEVICE_OPERATIONS, FAULTS } from './deviceOperations';
import { addHiveOperation, HIVE_OPERATIONS } from './hiveOperations';
import { LogbookModel } from './model';
import { VISIT_OPERATIONS } from './visitOperations';
import { StorageWriteError } from '../../src/db/errors';
import { openServiceContext } from '../../src/services/serviceContext';
import { getPropertyOptions } from '../support/arbitraries';
import { createTestDevice, flushPromises } from '../support/createTestDevice';
import { DEFAULT_TIME_ZONE, setTimeZone } from '../support/time';

/** A few days before daylight saving starts and ends. */
const START_TIMES = ['2027-03-24 23:30', '2027-10-27 07:30'];

const stepArbitrary = fc.record({
  operation: fc.oneof(
    addHiveOperation,
    ...HIVE_OPERATIONS,
    ...VISIT_OPERATIONS,
    ...VISIT_OPERATIONS,
    ...DEVICE_OPERATIONS,
  ),
  fault: fc.oneof({ weight: 6, arbitrary: fc.constant(null) }, ...FAULTS),
});

function indexById(records) {
  return Object.fromEntries(records.map((record) => [record.id, record]));
}

async function expectDatabaseToMatchModel({ device, model }) {
  const { settings, yards, hives, inspections } = await device.readLogbook();
  const namedHives = hives.map(({ yardId, ...hive }) => ({
    ...hive,
    yardName: indexById(yards)[yardId]?.name ?? null,
  }));
  expect(settings).toEqual(model.settings);
  expect(indexById(namedHives)).toEqual(indexById(model.hives));
  expect(indexById(inspections)).toEqual(indexById(model.inspections));
}

function expectNoOrphanOrSecondDraft({ device: { storage } }) {
  expect(storage.selectRows('PRAGMA foreign_key_check')).toEqual([]);
  expect(storage.selectRows('SELECT id FROM yards EXCEPT SELECT yardId FROM hives')).toEqual([]);
  expect(
    storage.selectRows(
      "SELECT hiveId FROM inspections WHERE status = 'draft' GROUP BY hiveId HAVING count(*) > 1",
    ),
  ).toEqual([]);
}

function expectRemindersToMatchModel({ device: { reminderScheduler }, services, model }) {
  const expectedReminders = model.listExpectedReminders(services.getCurrentTime());
  const isGranted = reminderScheduler.permission === 'granted';
  const pendingReminders = reminderScheduler
    .listPending()
    .map(({ id, title, fireAt }) => ({ id, title, fireAt }));
  expect(indexById(pendingReminders)).toEqual(indexById(isGranted ? expectedReminders : []));
  expect(services.reminders.getAlertStatus().areAlertsOff).toBe(
    !isGranted && expectedReminders.length > 0,
  );
}

async function runStep(simulation, { operation, fault }) {
  fault?.run(simulation);
  try {
    await operation.run(simulation);
  } catch (error) {
    if (!(error instanceof StorageWriteError) || error.cause.message !== 'Simulated I/O error')
      throw error;
  }
  await flushPromises();
  if (!fault) return;
  clearFaults(simulation);
  await simulation.services.reminders.syncReminders();
}

test('any sequence of operations and faults keeps the logbook and the reminders consistent', async () => {
  const property = fc.asyncProperty(
    fc.constantFrom(...START_TIMES),
    fc.array(stepArbitrary, { maxLength: 80, size: 'max' }),
    async (now, steps) => {
      setTimeZone(DEFAULT_TIME_ZONE);
      const device = await createTestDevice({ now });
      const services = await openServiceContext(device);
      const simulation = {
        device,
        services,
        model: new LogbookModel((await device.readLogbook()).settings),
      };

      for (const step of steps) {
        await runStep(simulation, step);

        await expectDatabaseToMatchModel(simulation);
        expectNoOrphanOrSecondDraft(simulation);
        expectRemindersToMatchModel(simulation);
      }
    },
  );

  await fc.assert(property, getPropertyOptions(60));
});
