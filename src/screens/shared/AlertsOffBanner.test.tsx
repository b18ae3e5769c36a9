import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/support/renderApp';
import { pickDate, pressButtons, returnToForeground } from '../../../test/support/user';
import { linden, renderWizardStep } from '../../../test/support/wizard';

const BANNER = 'Alerts are off';
const hives = [{ ...linden, nextCheckAt: '2027-06-24' }];

describe('permission', () => {
  test('is not requested at launch or on returning to the foreground', async () => {
    const { reminderScheduler } = await renderApp({ permission: 'undetermined', hives });

    await returnToForeground();

    expect(reminderScheduler.promptCount).toBe(0);
  });

  test.each([
    ['undetermined', '7 days', 1],
    ['undetermined', 'No reminder', 0],
    ['denied', '7 days', 0],
  ])('that is %s is requested by %j %d times', async (permission, button, expectedCount) => {
    const { reminderScheduler } = await renderWizardStep('finish', { permission });

    await pressButtons(button);

    expect(reminderScheduler.promptCount).toBe(expectedCount);
  });

  test('granted later in system settings takes effect on return', async () => {
    const { reminderScheduler } = await renderApp({ permission: 'denied', hives });

    reminderScheduler.setPermission('granted');
    await returnToForeground();

    expect(reminderScheduler.listPending()).toHaveLength(1);
    expect(screen.queryByText(BANNER)).toBeNull();
  });
});

describe('the banner', () => {
  test('on Apiary links to system settings', async () => {
    const { openSystemSettings } = await renderApp({ permission: 'denied', hives });

    await pressButtons('Open settings');

    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('asks for a permission that is still undecided', async () => {
    const { reminderScheduler } = await renderApp({ permission: 'undetermined', hives });

    await pressButtons('Allow alerts');

    expect(reminderScheduler.listPending()).toHaveLength(1);
  });

  test.each([
    ['the prompt is declined', { promptAnswer: 'denied' }],
    ['scheduling throws', { isFailing: true }],
  ])('shows beside the saved due date when %s', async (_description, schedulerState) => {
    const { reminderScheduler } = await renderWizardStep('finish', { permission: 'undetermined' });
    Object.assign(reminderScheduler, schedulerState);

    await pressButtons('7 days');

    expect(screen.getByText('Next check in 7 days')).toBeOnTheScreen();
    expect(screen.getByText(BANNER)).toBeOnTheScreen();
  });

  test('does not show for a back-dated inspection that is already overdue', async () => {
    await renderWizardStep('finish', { permission: 'denied' });
    await pressButtons('Back');
    await pickDate('Today', '2027-06-10');

    await pressButtons('Next', '3 days');

    expect(screen.getByText('Overdue by 4 days')).toBeOnTheScreen();
    expect(screen.queryByText(BANNER)).toBeNull();
  });
});
