import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { listChartPoints } from './support/charts';
import { renderApp, restartApp } from './support/renderApp';
import { DAY_MS, MINUTE_MS, parseLocalTime } from './support/time';
import {
  chooseOption,
  enterText,
  getControl,
  getField,
  getRadio,
  pickDate,
  pressButtons,
  triggerEvent,
} from './support/user';
import { fillRequiredSteps, renderWizardStep } from './support/wizard';
import { buildHive, buildInspection } from '../dev/scenarios/records';

const hiveA = buildHive('Hive A');

async function addHive(name) {
  await pressButtons('Add hive');
  await enterText('Name', name);
  await pressButtons('Save');
}

async function inspectHiveA(reminderButton) {
  await pressButtons('Hive A', 'Start inspection');
  await fillRequiredSteps({ strength: 6, honeyFrames: 4 });
  await pressButtons(reminderButton);
}

test('1. Empty start: Apiary shows "No hives yet" and an Add hive button', async () => {
  await renderApp();

  expect(screen.getByText('No hives yet')).toBeOnTheScreen();
  expect(getControl('button', 'Add hive')).toBeEnabled();
});

test('2. Add hive: the row appears with "No inspections"', async () => {
  await renderApp();

  await addHive('Hive A');

  expect(getControl('button', 'Hive A')).toHaveTextContent(/No inspections/);
});

test('3. Duplicate name: an inline error appears and saving is blocked', async () => {
  const { storage } = await renderApp({ hives: [hiveA] });

  await addHive('hive a');

  expect(screen.getByRole('alert')).toHaveTextContent(/You already have a hive called Hive A/);
  expect(storage.countRows('hives')).toBe(1);
});

test('4. Full inspection: history shows it, and the next check is in 7 days', async () => {
  await renderApp({ now: '2027-06-17 14:20', hives: [hiveA] });

  await inspectHiveA('7 days');

  expect(screen.getByText('1 visit')).toBeOnTheScreen();
  expect(getControl('button', 'Today')).toHaveTextContent(/Strength 6.*Honey 4/);
  expect(getControl('button', 'Next check in 7 days')).toHaveTextContent(/Thursday, Jun 24/);
});

test('5. Varroa rate: 9 mites in 300 shows "3.0%", highlighted as high', async () => {
  await renderWizardStep('varroa');

  await chooseOption('Method', 'Alcohol wash');
  await enterText('Mites counted', '9');
  await enterText('Bees in sample', '300');

  expect(screen.getByText('3.0%')).toBeOnTheScreen();
  expect(screen.getByText('High')).toBeOnTheScreen();
});

test('6. Trend chart: the strength chart shows two points rising from 5 to 7', async () => {
  const inspections = [
    buildInspection(hiveA, parseLocalTime('2027-06-03'), { strength: 5 }),
    buildInspection(hiveA, parseLocalTime('2027-06-10'), { strength: 7 }),
  ];
  await renderApp({ hives: [hiveA], inspections });

  await pressButtons('Hive A');

  const [first, second, ...others] = listChartPoints('Colony strength, oldest first: 5, 7');
  expect(others).toEqual([]);
  expect(second.x).toBeGreaterThan(first.x);
  expect(second.y).toBeLessThan(first.y);
});

test('7. Draft resume: after a restart the app offers Resume with the entered values', async () => {
  const device = await renderApp({ hives: [hiveA] });
  await pressButtons('Hive A', 'Start inspection');
  await chooseOption('Queen status', 'Queenless');
  await pressButtons('Next');
  await enterText('Brood frames', '3');

  await restartApp(device);
  await pressButtons('Hive A', 'Start inspection', 'Resume');

  expect(getField('Brood frames')).toHaveDisplayValue('3');
  await pressButtons('Back');
  expect(getRadio('Queen status', 'Queenless')).toBeChecked();
});

test('8. Reminder fires: a notification names the hive, and tapping it opens Hive Detail', async () => {
  const { reminderScheduler } = await renderApp({ now: '2027-06-17 14:20', hives: [hiveA] });
  await pressButtons('Menu', 'Settings');
  await pickDate('Reminder time', '2027-06-17 14:22');
  await pressButtons('Go back');
  await inspectHiveA('3 days');
  await pressButtons('Go back');

  expect(reminderScheduler.advanceClock(3 * DAY_MS)).toEqual([]);
  const [notification] = reminderScheduler.advanceClock(2 * MINUTE_MS);
  await triggerEvent(() => reminderScheduler.tapReminder(notification));

  expect(notification.title).toBe('Time to check Hive A');
  expect(getControl('heading', 'Hive A')).toBeOnTheScreen();
});

test('9. Permission denied: the due date is stored and the "Alerts are off" banner appears', async () => {
  const device = await renderApp({ now: '2027-06-17 14:20', permission: 'denied', hives: [hiveA] });

  await inspectHiveA('14 days');

  expect((await device.readLogbook()).hives[0].nextCheckAt).toBe('2027-07-01');
  expect(screen.getByText('Alerts are off')).toBeOnTheScreen();
});

test('10. Offline: adding, inspecting and viewing charts make no network request', async () => {
  const sendRequest = jest.fn(() => {
    throw new TypeError('Network request failed');
  });
  for (const name of ['fetch', 'XMLHttpRequest', 'WebSocket']) {
    Object.defineProperty(globalThis, name, { value: sendRequest, configurable: true });
  }
  await renderApp();

  await addHive('Hive A');
  await inspectHiveA('7 days');

  expect(screen.getByLabelText('Colony strength, oldest first: 6')).toBeOnTheScreen();
  expect(screen.getByLabelText('Honey stores, oldest first: 4')).toBeOnTheScreen();
  expect(sendRequest).not.toHaveBeenCalled();
});

test('11. Delete cascade: the hive is gone and no reminder remains pending', async () => {
  const { storage, reminderScheduler } = await renderApp({
    hives: [{ ...hiveA, nextCheckAt: '2027-06-24' }],
    inspections: ['2027-06-01', '2027-06-08', '2027-06-15'].map((date) =>
      buildInspection(hiveA, parseLocalTime(date)),
    ),
  });
  expect(reminderScheduler.listPending()).toHaveLength(1);

  await pressButtons('Hive A', 'Edit hive', 'Delete');
  await enterText("Type the hive's name to confirm", 'Hive A');
  await pressButtons('Delete');

  expect(screen.getByText('No hives yet')).toBeOnTheScreen();
  expect(storage.countRows('inspections')).toBe(0);
  expect(reminderScheduler.listPending()).toEqual([]);
});

test('12. Keyboard: the dialog with the name field ends above the keyboard', async () => {
  await renderApp();
  await pressButtons('Add hive');
  const dialog = screen.getByTestId('form-dialog');
  const layout = { x: 0, y: 0, width: 390, height: 844 };
  await triggerEvent(() => fireEvent(dialog, 'layout', { persist() {}, nativeEvent: { layout } }));

  fireEvent(getField('Name'), 'focus');
  await triggerEvent(() =>
    DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
      endCoordinates: { screenX: 0, screenY: 508, width: 390, height: 336 },
    }),
  );

  expect(dialog).toHaveStyle({ paddingBottom: 336 });
  expect(dialog).toContainElement(getField('Name'));
  expect(dialog).toContainElement(getControl('button', 'Save'));
});
