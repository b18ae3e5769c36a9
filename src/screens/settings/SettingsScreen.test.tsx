import { screen } from '@testing-library/react-native';

import { buildInspection, buildMiteWash } from '../../../dev/scenarios/records';
import packageJson from '../../../package.json';
import { renderApp, restartApp } from '../../../test/support/renderApp';
import { parseLocalTime } from '../../../test/support/time';
import {
  chooseOption,
  getControl,
  pressButtons,
  pressElement,
  queryButton,
} from '../../../test/support/user';
import { linden } from '../../../test/support/wizard';
import { PALETTES } from '../../theme/palette';

async function openSettings(options) {
  const inspection = buildInspection(linden, parseLocalTime('2027-06-17 09:00'), {
    temperatureC: 20,
    ...buildMiteWash(6),
  });
  const device = await renderApp({ hives: [linden], inspections: [inspection], ...options });
  await pressButtons('Menu', 'Settings');
  return device;
}

test('a fresh install has the default settings', async () => {
  const device = await renderApp();

  expect((await device.readLogbook()).settings).toEqual({
    tempUnit: 'C',
    reminderHour: 8,
    reminderMinute: 0,
    appearance: 'system',
    miteThreshold: 3,
    isAutoAdvanceEnabled: false,
  });
});

test('°F changes how a stored temperature is shown', async () => {
  await openSettings();

  await chooseOption('Temperature', '°F');
  await pressButtons('Go back', 'Linden', 'Today');

  expect(screen.getByText('68°F')).toBeOnTheScreen();
});

test('the dark appearance applies to the app', async () => {
  await openSettings();

  await chooseOption('Appearance', 'Dark');

  expect(screen.getByText('Display')).toHaveStyle({ color: PALETTES.dark.text });
});

test('the dark appearance applies to the system interface', async () => {
  const { setSystemAppearance } = await openSettings();

  await chooseOption('Appearance', 'Dark');

  expect(setSystemAppearance).toHaveBeenLastCalledWith('dark');
});

test('a lower mite threshold flags a lower rate', async () => {
  await openSettings();

  await chooseOption('Mite rate counts as high from', '2%');
  await pressButtons('Go back');

  expect(screen.getByText('Mites 2.0%')).toBeOnTheScreen();
});

test('a setting survives a restart', async () => {
  const device = await openSettings();
  await pressElement(getControl('switch', 'Advance automatically'));

  await restartApp(device);
  await pressButtons('Menu', 'Settings');

  expect(getControl('switch', 'Advance automatically')).toBeChecked();
});

test.each([
  ['granted', 'Notifications allowed'],
  ['denied', 'Notifications are off'],
  ['undetermined', 'Notifications not set up'],
])('with permission %s, %j opens system settings', async (permission, status) => {
  const { openSystemSettings } = await openSettings({ permission });

  await pressButtons(status);

  expect(openSystemSettings).toHaveBeenCalledTimes(1);
});

test('an undecided permission can be granted', async () => {
  await openSettings({ permission: 'undetermined' });

  await pressButtons('Allow alerts');

  expect(queryButton('Notifications allowed')).toBeOnTheScreen();
});

test("shows the package's version", async () => {
  await openSettings();

  expect(screen.getByText(`Version ${packageJson.version}`)).toBeOnTheScreen();
});
