import { screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo } from 'react-native';

import { buildInspection, buildMiteWash } from '../../../dev/scenarios/records';
import { renderApp } from '../../../test/support/renderApp';
import { parseLocalTime } from '../../../test/support/time';
import {
  enterText,
  getControl,
  pickDate,
  pressButtons,
  pressSystemBack,
  pressElementTwice,
  queryButton,
} from '../../../test/support/user';
import {
  fillRequiredSteps,
  linden,
  readNewestInspection,
  renderWizardStep,
} from '../../../test/support/wizard';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

describe('Next', () => {
  test.each([
    ['queen', 'Choose what you saw of the queen.'],
    ['brood', 'Choose a brood pattern.'],
    ['stores', 'Enter the number of honey frames.'],
    ['strength', 'Set a strength score.'],
    ['varroa', 'Choose a method, or None.'],
    ['conditions', 'Choose a temperament.'],
  ])('stays on an empty %s step and says %j', async (stepId, message) => {
    await renderWizardStep(stepId);
    expect(screen.queryByText(message)).toBeNull();

    await pressButtons('Next');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('stays on a step whose optional number is out of range', async () => {
    await renderWizardStep('brood', { draft: { broodPattern: 'solid' } });

    await enterText('Brood frames', '41');
    await pressButtons('Next');

    expect(screen.getByText('Enter a number from 0 to 40.')).toBeOnTheScreen();
  });

  test('announces the new step', async () => {
    await renderWizardStep('care');

    await pressButtons('Next');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Temperament & weather, step 7 of 7',
    );
  });

  test('advances when haptics fail', async () => {
    await renderWizardStep('care');
    impactAsync.mockRejectedValueOnce(new Error('No haptic engine'));

    await pressButtons('Next');

    expect(screen.getByText('7 of 7')).toBeOnTheScreen();
  });
});

test.each([
  ['care', 'Next'],
  ['care', 'Back'],
  ['finish', '3 days'],
  ['finish', 'No reminder'],
])('on %s, %j gives a light haptic tap', async (stepId, button) => {
  await renderWizardStep(stepId);

  await pressButtons(button);

  expect(impactAsync.mock.calls).toEqual([['light']]);
});

test('the screen stays on in the wizard', async () => {
  await renderApp({ hives: [linden] });
  expect(useKeepAwake).not.toHaveBeenCalled();

  await pressButtons('Inspect Linden');

  expect(useKeepAwake).toHaveBeenCalled();
});

test.each([
  ['stores', '2 of 7'],
  ['finish', '7 of 7'],
  ['queen', 'Apiary'],
])('the system Back button goes from %s to %j', async (stepId, expectedText) => {
  await renderWizardStep(stepId);

  await pressSystemBack();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a double tap on Inspect opens one wizard', async () => {
  await renderApp({ hives: [linden] });

  await pressElementTwice(getControl('button', 'Inspect Linden'));
  await pressButtons('Close');

  expect(screen.getByText('Apiary')).toBeOnTheScreen();
});

describe('the date', () => {
  test('can be moved back', async () => {
    const device = await renderWizardStep('queen');

    await pickDate('Today', '2027-06-15');

    expect((await readNewestInspection(device)).inspectedOn).toBe('2027-06-15');
  });

  test('cannot be tomorrow', async () => {
    const device = await renderWizardStep('queen');

    await pickDate('Today', '2027-06-18');

    expect(screen.getByText("A visit can't be dated in the future.")).toBeOnTheScreen();
    expect((await readNewestInspection(device)).inspectedOn).toBe('2027-06-17');
  });
});

describe('Finish', () => {
  test('summarises the visit with its changes since the last one', async () => {
    await renderWizardStep('finish', {
      draft: { strength: 7, honeyFrames: 3.5, ...buildMiteWash(9) },
      inspections: [
        buildInspection(linden, parseLocalTime('2027-06-10'), { strength: 6, honeyFrames: 4 }),
      ],
    });

    for (const summary of [
      '3.5 frames of honey, Down 0.5',
      'Strength 7 of 10, Up 1',
      'Mites 3.0%, high, Alcohol wash · 9 in 300',
    ]) {
      expect(queryButton(summary)).toBeOnTheScreen();
    }
  });

  test.each(['Done', 'Back'])(
    'opens the step of a row, and returns from it with %j',
    async (button) => {
      await renderWizardStep('finish');

      await pressButtons('4 frames of honey');
      await enterText('Honey frames', '5');
      await pressButtons(button);

      expect(queryButton('5 frames of honey')).toBeOnTheScreen();
    },
  );

  test('saves one inspection and one reminder when "7 days" is tapped twice', async () => {
    const { storage, reminderScheduler } = await renderWizardStep('finish');

    await pressElementTwice(getControl('button', '7 days'));

    expect(storage.selectRows('SELECT status FROM inspections')).toEqual([{ status: 'complete' }]);
    expect(reminderScheduler.listPending()).toHaveLength(1);
  });

  test('of an inspection dated before the latest offers only "Save inspection"', async () => {
    await renderApp({
      hives: [linden],
      inspections: [buildInspection(linden, parseLocalTime('2027-06-15'))],
    });
    await pressButtons('Inspect Linden');

    await pickDate('Today', '2027-06-01');
    await fillRequiredSteps();

    expect(screen.getByText('The next check stays as it is.')).toBeOnTheScreen();
    expect(queryButton('Save inspection')).toBeOnTheScreen();
    expect(queryButton('7 days')).toBeNull();
  });
});
