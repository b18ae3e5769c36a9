import { screen } from '@testing-library/react-native';

import { createAppDevice, launchApp } from '../../../test/support/renderApp';
import { pressButtons, queryButton } from '../../../test/support/user';
import { linden } from '../../../test/support/wizard';

test('a render error shows a screen whose Retry returns to Apiary', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const device = await createAppDevice({ hives: [linden] });
  device.DateTimePicker = () => {
    throw new Error('Simulated render error');
  };
  await launchApp(device);
  await pressButtons('Inspect Linden', 'Today');
  consoleError.mockRestore();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await pressButtons('Retry');

  expect(queryButton('Inspect Linden')).toBeOnTheScreen();
});
