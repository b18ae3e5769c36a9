import { previewOptions } from './previewOptions';
import { FakeReminderScheduler } from './standIns/FakeReminderScheduler';
import type { SqlConnection } from '../src/db/database';
import type { NotificationPermission } from '../src/services/reminderScheduler';

const STORAGE_KEY = 'previewDevice';

interface StoredDeviceState {
  clockOffsetMs: number;
  permission: NotificationPermission;
}

/** The simulated phone that the panel controls. Its clock and permission survive a reload. */
export interface PreviewDevice {
  scheduler: FakeReminderScheduler;
  getCurrentTime: () => Date;
  advanceClock: (durationMs: number) => void;
  setPermission: (permission: NotificationPermission) => void;
  attachConnection: (connection: SqlConnection) => SqlConnection;
  setWritesFailing: (isFailing: boolean) => Promise<void>;
}

/** react-native-web reports this event as a return to the foreground. */
function simulateForeground(): void {
  document.dispatchEvent(new Event('visibilitychange'));
}

/** Sets `data-writing` on the body during a transaction, so that a browser test can wait for it. */
function markTransactions(connection: SqlConnection): SqlConnection {
  return {
    runAsync: (source, params) => connection.runAsync(source, params),
    getAllAsync: (source, params) => connection.getAllAsync(source, params),
    closeAsync: () => connection.closeAsync(),
    execAsync: async (source) => {
      if (source === 'BEGIN') document.body.dataset.writing = '';
      await connection.execAsync(source).finally(() => {
        if (source === 'COMMIT' || source === 'ROLLBACK') delete document.body.dataset.writing;
      });
    },
  };
}

export function createPreviewDevice(): PreviewDevice {
  const storedState = JSON.parse(
    localStorage.getItem(STORAGE_KEY) ?? '{}',
  ) as Partial<StoredDeviceState>;
  const scheduler = new FakeReminderScheduler(() => Date.now());
  scheduler.advanceClock(storedState.clockOffsetMs ?? 0);
  const storedPermission = storedState.permission ?? 'undetermined';
  // The keeper of a scenario's hives would have answered the prompt long ago.
  scheduler.setPermission(
    previewOptions.scenario && storedPermission === 'undetermined' ? 'granted' : storedPermission,
  );
  scheduler.subscribeToChanges(() => {
    const { clockOffsetMs, permission } = scheduler;
    localStorage.setItem(STORAGE_KEY, JSON.stringify({ clockOffsetMs, permission }));
  });
  let attachedConnection: SqlConnection | undefined;

  return {
    scheduler,
    getCurrentTime: () => scheduler.getCurrentTime(),
    advanceClock: (durationMs) => {
      scheduler.advanceClock(durationMs);
      simulateForeground();
    },
    setPermission: (permission) => {
      scheduler.setPermission(permission);
      simulateForeground();
    },
    attachConnection: (connection) => {
      attachedConnection = connection;
      return markTransactions(connection);
    },
    setWritesFailing: async (isFailing) =>
      attachedConnection?.execAsync(`PRAGMA query_only = ${isFailing ? 'ON' : 'OFF'}`),
  };
}
