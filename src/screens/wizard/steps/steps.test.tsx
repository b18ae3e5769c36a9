import { fireEvent, screen } from '@testing-library/react-native';

import { buildHive, buildInspection, buildQuickVisit } from '../../../../dev/scenarios/records';
import { renderApp } from '../../../../test/support/renderApp';
import { parseLocalTime } from '../../../../test/support/time';
import {
  advanceTime,
  chooseOption,
  dragOnElement,
  enterText,
  getControl,
  getField,
  getRadio,
  listLabels,
  pressButtons,
  pressElementTwice,
  triggerEvent,
} from '../../../../test/support/user';
import {
  fillRequiredSteps,
  linden,
  readNewestInspection,
  renderWizardStep,
} from '../../../../test/support/wizard';

const inspections = [
  buildInspection(linden, parseLocalTime('2027-06-10'), {
    broodFrames: 5,
    strength: 6,
    notes: 'Check frame 4.',
  }),
  buildQuickVisit(linden, parseLocalTime('2027-06-12'), { notes: 'Topped up the feeder.' }),
];

test("step 1 shows the last inspection's note", async () => {
  await renderWizardStep('queen', { inspections });

  expect(getControl('button', 'Your note from Jun 10')).toHaveTextContent(/Check frame 4\./);
});

describe('the frame control', () => {
  test("offers five values around the last inspection's", async () => {
    await renderWizardStep('brood', { inspections });

    expect(listLabels('radio', /^\d/)).toEqual(['3', '4', '5, last', '6', '7']);
  });

  test.each(['Increase Brood frames', 'Decrease Brood frames'])(
    '%j starts at the last value',
    async (button) => {
      await renderWizardStep('brood', { inspections });

      await pressButtons(button);

      expect(getField('Brood frames')).toHaveDisplayValue('5');
    },
  );

  test('repeats while plus is held, and stops when it is released', async () => {
    await renderWizardStep('brood', { draft: { broodFrames: 10 } });
    const button = getControl('button', 'Increase Brood frames');

    fireEvent(button, 'longPress');
    await advanceTime(150);
    await advanceTime(150);
    fireEvent(button, 'pressOut');
    await advanceTime(1000);

    expect(getField('Brood frames')).toHaveDisplayValue('13');
  });

  test('stores "4,5" as 4.5', async () => {
    const device = await renderWizardStep('stores');

    await enterText('Honey frames', '4,5');

    expect((await readNewestInspection(device)).honeyFrames).toBe(4.5);
  });
});

describe('an optional choice', () => {
  test('is cleared by a later tap', async () => {
    const device = await renderWizardStep('stores', { draft: { pollenLevel: 'low' } });

    await chooseOption('Pollen', 'Low');

    expect((await readNewestInspection(device)).pollenLevel).toBeNull();
  });

  test('is not cleared by a double tap', async () => {
    await renderWizardStep('stores');

    await pressElementTwice(getRadio('Pollen', 'Low'));

    expect(getRadio('Pollen', 'Low')).toBeChecked();
  });
});

describe('the strength slider', () => {
  /** At this width the stops are 30 dp apart, from x = 32. */
  async function renderSlider() {
    await renderWizardStep('strength', { inspections });
    const slider = screen.getByRole('adjustable');
    fireEvent(slider, 'layout', { nativeEvent: { layout: { width: 334 } } });
    return slider;
  }

  test.each([
    ['a tap', '7', [[212, 0]]],
    [
      'a horizontal drag past the end',
      '10',
      [
        [62, 0],
        [400, 5],
      ],
    ],
    [
      'a vertical drag',
      '',
      [
        [212, 0],
        [214, 60],
      ],
    ],
  ])('after %s has the score %j', async (_gesture, expectedText, points) => {
    await dragOnElement(await renderSlider(), ...points);

    expect(getField('Strength score')).toHaveDisplayValue(expectedText);
  });

  test('can be adjusted by a screen reader', async () => {
    const slider = await renderSlider();

    await triggerEvent(() =>
      fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } }),
    );

    expect(slider).toHaveAccessibilityValue({ text: '6 of 10' });
  });
});

describe('the varroa step', () => {
  test('advances with "None" after the sample size was cleared', async () => {
    await renderWizardStep('varroa');
    await chooseOption('Method', 'Alcohol wash');
    await enterText('Bees in sample', '');

    await chooseOption('Method', 'None');
    await pressButtons('Next');

    expect(screen.getByText('6 of 7')).toBeOnTheScreen();
  });

  test('shows a low rate without a verdict', async () => {
    await renderWizardStep('varroa');

    await chooseOption('Method', 'Sugar roll');
    await enterText('Mites counted', '0');

    expect(screen.getByText('0.0%')).toBeOnTheScreen();
    expect(screen.queryByText(/high|safe|low/i)).toBeNull();
  });

  test('shows only the count for a sticky board', async () => {
    await renderWizardStep('varroa');

    await chooseOption('Method', 'Sticky board');
    await enterText('Mites counted', '40');

    expect(screen.getByText('40 mites')).toBeOnTheScreen();
    expect(screen.queryByText(/%|Bees in sample/)).toBeNull();
  });
});

test('the temperature keyboard on iOS has a minus key', async () => {
  await renderWizardStep('conditions');

  expect(getField('Temperature')).toHaveProp('keyboardType', 'numbers-and-punctuation');
});

describe('weather from the previous hive', () => {
  async function openWeather() {
    const clover = buildHive('Clover');
    await renderApp({
      hives: [clover, linden],
      inspections: [
        buildInspection(clover, parseLocalTime('2027-06-17 14:00'), { weatherCondition: 'sunny' }),
      ],
    });
    await pressButtons('Inspect Linden');
    await fillRequiredSteps();
    await pressButtons('Back');
  }

  test('is filled in and labelled as such', async () => {
    await openWeather();

    expect(getRadio('Weather', 'Sunny')).toBeChecked();
    expect(screen.getByText(/^Filled in from/)).toBeOnTheScreen();
  });

  test('is confirmed, not cleared, by a tap', async () => {
    await openWeather();

    await chooseOption('Weather', 'Sunny');

    expect(getRadio('Weather', 'Sunny')).toBeChecked();
  });
});
