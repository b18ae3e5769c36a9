import { useEffect, useReducer, useState, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { PALETTES } from '../../src/theme/palette';
import type { PreviewDevice } from '../previewDevice';
import { previewOptions } from '../previewOptions';
import { OptionButtons } from './OptionButtons';
import { formatInstant, ReminderList } from './ReminderList';
import { SCENARIO_NAMES } from '../scenarios/scenarios';
import type { StorageMode } from '../standIns/previewStorage';

const SETTINGS_DIALOG_ID = 'system-settings';
/** Matches the media query in preview.css. */
const MIN_PANEL_WINDOW_WIDTH = 900;
const HOUR_MS = 3_600_000;
const CLOCK_TICK_MS = 5000;

const SCENARIO_OPTIONS = [
  { label: 'fresh install', value: '' },
  ...SCENARIO_NAMES.map((name) => ({ label: name, value: name })),
];
const CLOCK_OPTIONS = [
  { label: '+1 hour', value: HOUR_MS },
  { label: '+1 day', value: 24 * HOUR_MS },
  { label: '+3 days', value: 3 * 24 * HOUR_MS },
  { label: '+7 days', value: 7 * 24 * HOUR_MS },
];
const PERMISSION_OPTIONS = [
  { label: 'Not asked', value: 'undetermined' },
  { label: 'Allowed', value: 'granted' },
  { label: 'Denied', value: 'denied' },
] as const;
const STORAGE_OPTIONS = [
  { label: 'Working', value: 'working' },
  { label: 'Fail writes', value: 'failingWrites' },
  { label: 'Fail reads', value: 'failingReads' },
  { label: 'Stall', value: 'stalled' },
] as const;

export function openSettingsDialog(): Promise<void> {
  document.querySelector<HTMLDialogElement>(`#${SETTINGS_DIALOG_ID}`)?.showModal();
  return Promise.resolve();
}

function resetPreview(): void {
  localStorage.clear();
  location.reload();
}

export function PreviewPanel({ device }: { device: PreviewDevice }): ReactNode {
  // The scheduler is mutable, so the React Compiler must not cache what is read from it.
  'use no memo';
  const { scheduler } = device;
  const palette = PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const isWide = useWindowDimensions().width >= MIN_PANEL_WINDOW_WIDTH;
  const [storageMode, setStorageMode] = useState<StorageMode>('working');
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => scheduler.subscribeToChanges(forceRender), [scheduler]);
  useEffect(() => {
    // Delivers the reminders that fall due as real time passes.
    const timer = setInterval(() => scheduler.advanceClock(0), CLOCK_TICK_MS);
    return () => clearInterval(timer);
  }, [scheduler]);

  const colorVariables = Object.fromEntries(
    Object.entries(palette).map(([name, color]) => [`--${name}`, color]),
  );
  const permissionButtons = (
    <OptionButtons
      legend="Notifications"
      options={PERMISSION_OPTIONS}
      selectedValue={scheduler.permission}
      onChoose={device.setPermission}
    />
  );

  return (
    <div className="preview" style={colorVariables}>
      {isWide && (
        <aside aria-label="Preview controls">
          <header>
            <h2>Broodbook preview</h2>
            <p>These controls stand in for the phone.</p>
          </header>
          <OptionButtons
            legend="Scenario"
            options={SCENARIO_OPTIONS}
            selectedValue={previewOptions.scenario ?? ''}
            onChoose={(name) =>
              location.assign(name === '' ? location.pathname : `?scenario=${name}`)
            }
          />
          <OptionButtons
            legend="Clock"
            detail={formatInstant(device.getCurrentTime())}
            options={CLOCK_OPTIONS}
            onChoose={device.advanceClock}
          />
          {permissionButtons}
          <OptionButtons
            legend="Storage"
            options={STORAGE_OPTIONS}
            selectedValue={storageMode}
            onChoose={(mode) => void device.storage.setMode(mode).then(() => setStorageMode(mode))}
          />
          <ReminderList
            title="Delivered reminders"
            reminders={scheduler.listDelivered()}
            onTap={(reminder) => scheduler.tapReminder(reminder)}
          />
          <ReminderList
            title="Pending reminders"
            reminders={scheduler.listPending()}
            onTap={(reminder) => scheduler.tapReminder(reminder)}
          />
          <button type="button" onClick={resetPreview}>
            Erase preview data and reset the clock
          </button>
        </aside>
      )}
      <dialog id={SETTINGS_DIALOG_ID} aria-label="System settings">
        <form method="dialog">
          <h2>System settings</h2>
          {permissionButtons}
          <button>Return to Broodbook</button>
        </form>
      </dialog>
    </div>
  );
}
