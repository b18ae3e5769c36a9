import { previewOptions } from './previewOptions';
import { FakeReminderScheduler } from './standIns/FakeReminderScheduler';
import { createPreviewStorage, type PreviewStorage } from './standIns/previewStorage';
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
  storage: PreviewStorage;
}

/** react-native-web reports this event as a return to the foreground. */
function simulateForeground(): void {
  document.dispatchEvent(new Event('visibilitychange'));
}

export function createPreviewDevice(): PreviewDevice {
  const storedState = JSON.parse(
    localStorage.getItem(STORAGE_KEY) ?? '{}',
  ) as Partial<StoredDeviceState>;
  const scheduler = new FakeReminderScheduler(() => Date.now());
  scheduler.advanceClock(storedState.clockOffsetMs ?? 0);
  const storedPermission = storedState.permission ?? 'undetermined';
  // A scenario represents an existing install, whose permission prompt has been answered.
  scheduler.setPermission(
    previewOptions.scenario && storedPermission === 'undetermined' ? 'granted' : storedPermission,
  );
  scheduler.subscribeToChanges(() => {
    const { clockOffsetMs, permission } = scheduler;
    localStorage.setItem(STORAGE_KEY, JSON.stringify({ clockOffsetMs, permission }));
  });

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
    storage: createPreviewStorage(),
  };
}
