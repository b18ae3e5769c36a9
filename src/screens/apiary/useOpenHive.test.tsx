import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/support/renderApp';
import {
  enterText,
  getControl,
  pressButtons,
  pressElementTwice,
  queryButton,
  triggerEvent,
  waitUntilIdle,
} from '../../../test/support/user';
import { linden } from '../../../test/support/wizard';

function touchRow() {
  return triggerEvent(() => fireEvent(getControl('button', 'Linden'), 'pressIn'));
}

test('a hive that was read during the press opens without another read', async () => {
  const { storage } = await renderApp({ hives: [linden] });
  await touchRow();
  storage.beforeStatement = () => new Promise(() => {});

  await pressButtons('Linden');

  expect(queryButton('No check planned')).toBeOnTheScreen();
});

test('a hive that changed after a cancelled press opens with the change', async () => {
  await renderApp({ hives: [linden] });
  await touchRow();
  await pressButtons('Quick visit');
  await enterText('Honey harvested', '12');

  await pressButtons('Save visit', 'Linden');

  expect(screen.getByText('12 kg harvested')).toBeOnTheScreen();
});

test('a double tap opens one Hive Detail', async () => {
  await renderApp({ hives: [linden] });
  await pressElementTwice(getControl('button', 'Linden'));

  await pressButtons('Go back');

  expect(getControl('heading', 'Apiary')).toBeOnTheScreen();
});

test('a tap on the row just after Inspect leaves the wizard on top', async () => {
  await renderApp({ hives: [linden] });

  fireEvent.press(getControl('button', 'Inspect Linden'));
  await pressButtons('Linden');

  expect(screen.getByText('1 of 7')).toBeOnTheScreen();
});

test('a slow read opens Hive Detail in its loading state', async () => {
  const { storage } = await renderApp({ hives: [linden] });
  storage.beforeStatement = () => new Promise(() => {});

  await pressButtons('Linden');
  await waitUntilIdle();

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('a failed read of an intact database is retried on Hive Detail', async () => {
  const { storage } = await renderApp({ hives: [linden] });
  storage.beforeStatement = (source) => {
    if (source.startsWith('SELECT')) throw new Error('Simulated I/O error');
  };
  await pressButtons('Linden');
  expect(screen.getByText("Couldn't read your records")).toBeOnTheScreen();

  storage.beforeStatement = () => undefined;
  await pressButtons('Retry');

  expect(queryButton('Start inspection')).toBeOnTheScreen();
});
