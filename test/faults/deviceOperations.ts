import * as fc from 'fast-check';

import { defineOperation } from './defineOperation';
import { saveBackup } from '../../src/services/backupService';
import { pickBackup, readSafetyCopy, restoreBackup } from '../../src/services/restoreService';
import { openServiceContext } from '../../src/services/serviceContext';
import { saveSettings } from '../../src/services/settingsService';
import { settingsArbitrary } from '../support/arbitraries';
import { HOUR_MS, setTimeZone } from '../support/time';

const WRITE_STATEMENT = /^(INSERT|UPDATE|DELETE|COMMIT)/;

async function restoreModel(simulation, backup, source, restoredModel) {
  await restoreBackup(simulation.services, backup, source);
  simulation.safetyCopyModel = simulation.model;
  simulation.model = restoredModel.clone();
}

export const DEVICE_OPERATIONS = [
  defineOperation('saveSettings', [settingsArbitrary], async ({ services, model }, settings) => {
    await saveSettings(services, settings);
    model.settings = settings;
  }),

  defineOperation('saveBackup', [], async (simulation) => {
    const { fileAccess } = simulation.device;
    await saveBackup(simulation.services);
    fileAccess.setPickedFile(fileAccess.savedFiles.at(-1).text);
    simulation.backupModel = simulation.model.clone();
  }),

  defineOperation('restoreBackup', [], async (simulation) => {
    const backup = await pickBackup(simulation.device.fileAccess);
    if (backup) await restoreModel(simulation, backup, 'file', simulation.backupModel);
  }),

  defineOperation('undoRestore', [], async (simulation) => {
    const { services, safetyCopyModel } = simulation;
    if (safetyCopyModel)
      await restoreModel(simulation, await readSafetyCopy(services), 'safetyCopy', safetyCopyModel);
  }),

  defineOperation('restart', [], async (simulation) => {
    await simulation.services.database.close();
    simulation.services = await openServiceContext(simulation.device);
    await simulation.services.reminders.syncReminders();
  }),

  // The following happen while the app is in the background, so each ends with a foreground sync.

  defineOperation(
    'changeClock',
    [fc.integer({ min: -48, max: 240 })],
    ({ device, services }, hourCount) => {
      device.reminderScheduler.advanceClock(hourCount * HOUR_MS);
      return services.reminders.syncReminders();
    },
  ),

  defineOperation(
    'changeTimeZone',
    [fc.constantFrom('Europe/Amsterdam', 'America/Los_Angeles', 'Pacific/Auckland')],
    ({ services }, timeZone) => {
      setTimeZone(timeZone);
      return services.reminders.syncReminders();
    },
  ),

  defineOperation(
    'changePermission',
    [fc.constantFrom('granted', 'granted', 'denied', 'undetermined')],
    ({ device, services }, permission) => {
      device.reminderScheduler.setPermission(permission);
      return services.reminders.syncReminders();
    },
  ),
];

/** Each fault is armed for the duration of one operation. */
export const FAULTS = [
  defineOperation('failWriteAtIndex', [fc.nat(8)], ({ device }, failingIndex) => {
    let writeIndex = 0;
    device.storage.beforeStatement = (source) => {
      if (WRITE_STATEMENT.test(source) && writeIndex++ >= failingIndex)
        throw new Error('Simulated I/O error');
    };
  }),

  defineOperation('failScheduler', [], ({ device }) => {
    device.reminderScheduler.isFailing = true;
  }),
];

export function clearFaults({ device }) {
  device.storage.beforeStatement = () => undefined;
  device.reminderScheduler.isFailing = false;
}
