import { fireEvent, screen } from '@testing-library/react-native';

import { buildInspection, REQUIRED_VALUES } from '../../../dev/scenarios/records';
import { renderApp } from '../../../test/support/renderApp';
import { parseLocalTime } from '../../../test/support/time';
import {
  chooseOption,
  enterText,
  getRadio,
  pressButtons,
  pressElementTwice,
} from '../../../test/support/user';
import { linden, renderWizardStep } from '../../../test/support/wizard';

const settings = { isAutoAdvanceEnabled: true };

async function startInspection(options = { settings }) {
  const device = await renderApp({ hives: [linden], ...options });
  await pressButtons('Inspect Linden');
  return device;
}

function getStepNumber() {
  return screen.getByRole('progressbar').props['aria-valuenow'];
}

test('is off by default', async () => {
  await startInspection({});

  await chooseOption('Queen status', 'Queen seen');

  expect(getStepNumber()).toBe(1);
});

test.each([
  ['Queen seen', 2],
  ['Queen cells present', 1],
])('%j leads to step %d', async (status, expectedStep) => {
  await startInspection();

  await chooseOption('Queen status', status);

  expect(getStepNumber()).toBe(expectedStep);
});

test('waits for the last unset field of the step', async () => {
  await startInspection();
  await chooseOption('Queen status', 'Queen seen');
  await chooseOption('Pattern', 'Solid');
  expect(getStepNumber()).toBe(2);

  await chooseOption('Brood frames', '6');

  expect(getStepNumber()).toBe(3);
});

test('does not fire for a typed value', async () => {
  await startInspection();
  await chooseOption('Queen status', 'Queen seen');
  await chooseOption('Pattern', 'Solid');

  await enterText('Brood frames', '1');

  expect(getStepNumber()).toBe(2);
});

test.each([
  ['None', 6],
  ['Alcohol wash', 5],
  ['Sticky board', 5],
])('the varroa method %j leads to step %d', async (method, expectedStep) => {
  await renderWizardStep('strength', {
    settings,
    draft: { ...REQUIRED_VALUES, varroaMethod: null },
  });
  await pressButtons('Next');

  await chooseOption('Method', method);

  expect(getStepNumber()).toBe(expectedStep);
});

test('does not fire on a revisited step', async () => {
  await startInspection();
  await chooseOption('Queen status', 'Queen seen');
  await chooseOption('Pattern', 'Solid');
  await pressButtons('Next', 'Back');

  await chooseOption('Brood frames', '6');

  expect(getStepNumber()).toBe(2);
});

test('does not fire in an edit', async () => {
  await renderApp({
    settings,
    hives: [linden],
    inspections: [buildInspection(linden, parseLocalTime('2027-06-17 09:00'))],
  });
  await pressButtons('Linden', 'Today', 'Edit', 'Next');

  await chooseOption('Brood frames', '6');

  expect(getStepNumber()).toBe(2);
});

test('does not fire with a screen reader', async () => {
  const { isScreenReaderEnabled } = await startInspection();
  isScreenReaderEnabled.mockResolvedValue(true);

  await chooseOption('Queen status', 'Queen seen');

  expect(getStepNumber()).toBe(1);
});

test('moves one step for a double tap', async () => {
  await startInspection();

  await pressElementTwice(getRadio('Queen status', 'Queen seen'));

  expect(getStepNumber()).toBe(2);
});

test('is cancelled by a quick tap on Next', async () => {
  await startInspection();

  fireEvent.press(getRadio('Queen status', 'Queen seen'));
  await pressButtons('Next');

  expect(getStepNumber()).toBe(2);
  expect(screen.queryByRole('alert')).toBeNull();
});
