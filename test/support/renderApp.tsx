import { render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { TextInput } from 'react-native';

import { createTestDevice } from './createTestDevice';
import { DEFAULT_NOW, parseLocalTime } from './time';
import { waitUntilIdle } from './user';
import { App } from '../../App';

/** Ignores its date limits, as some Android pickers do. */
function TestDateTimePicker({ onConfirm, renderDialog }) {
  const [text, setText] = useState('');
  const input = <TextInput aria-label="Picked time" value={text} onChangeText={setText} />;
  return renderDialog(input, () => onConfirm(parseLocalTime(text)));
}

afterEach(() => jest.useRealTimers());

/** Takes the options of `createTestDevice`. The clock follows Jest's fake timers. */
export async function createAppDevice(options = {}) {
  jest.useFakeTimers({ now: parseLocalTime(options.now ?? DEFAULT_NOW) });
  return {
    ...(await createTestDevice({ ...options, getBaseTime: () => Date.now() })),
    DateTimePicker: TestDateTimePicker,
    openSystemSettings: jest.fn(),
    isScreenReaderEnabled: jest.fn(async () => false),
    getFontScale: () => 1,
    setSystemAppearance: jest.fn(),
  };
}

export async function launchApp(device) {
  render(<App dependencies={device} />);
  await waitUntilIdle();
}

async function closeApp() {
  screen.unmount();
  await waitUntilIdle();
}

export async function restartApp(device) {
  await closeApp();
  await launchApp(device);
}

/** Launches the app on a new device, and returns the device. */
export async function renderApp(options) {
  const device = await createAppDevice(options);
  await launchApp(device);
  return device;
}
