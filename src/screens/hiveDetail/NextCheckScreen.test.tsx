import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/support/renderApp';
import { parseLocalTime } from '../../../test/support/time';
import { pickDate, pressButtons } from '../../../test/support/user';
import { linden } from '../../../test/support/wizard';

async function openLinden(nextCheckAt) {
  const device = await renderApp({ hives: [{ ...linden, nextCheckAt }] });
  await pressButtons('Linden');
  return device;
}

describe('the next check', () => {
  test.each([
    ['3 days', 'Next check in 3 days'],
    ['Clear next check', 'No check planned'],
  ])('after %j reads %j', async (button, expectedStatus) => {
    await openLinden('2027-06-14');

    await pressButtons('Overdue by 3 days', button);

    expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
  });

  test('moves to a picked date, with its reminder', async () => {
    const { reminderScheduler } = await openLinden(null);

    await pressButtons('No check planned');
    await pickDate('Pick a date', '2027-08-02');

    expect(reminderScheduler.listPending()).toMatchObject([
      { fireAt: parseLocalTime('2027-08-02 08:00') },
    ]);
  });
});
