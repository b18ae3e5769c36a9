import { fireEvent, screen } from '@testing-library/react-native';

import { buildDraft } from '../../../dev/scenarios/records';
import { renderApp, restartApp } from '../../../test/support/renderApp';
import { DAY_MS, parseLocalTime } from '../../../test/support/time';
import {
  chooseOption,
  enterText,
  getControl,
  getField,
  getRadio,
  pressButtons,
  returnToForeground,
  SAVE_ERROR,
  waitUntilIdle,
} from '../../../test/support/user';
import { linden, readNewestInspection, renderWizardStep } from '../../../test/support/wizard';

test('no draft is created before the first change', async () => {
  const { storage } = await renderApp({ hives: [linden] });

  await pressButtons('Inspect Linden', 'Next', 'Close');

  expect(storage.countRows('inspections')).toBe(0);
});

test('a wizard left blank overnight is dated the day on which it is filled in', async () => {
  const device = await renderApp({ hives: [linden] });
  await pressButtons('Inspect Linden');
  device.reminderScheduler.advanceClock(DAY_MS);

  await returnToForeground();
  await chooseOption('Queen status', 'Queen seen');

  expect((await readNewestInspection(device)).inspectedOn).toBe('2027-06-18');
});

test('closing the wizard keeps the draft and its step', async () => {
  await renderApp({ hives: [linden] });
  await pressButtons('Inspect Linden');
  await chooseOption('Queen status', 'Queen seen');

  await pressButtons('Next', 'Close', 'Resume Linden');

  expect(
    screen.getByText('You started one today at 2:20 PM and reached step 2, Brood.'),
  ).toBeOnTheScreen();
});

test('Discard deletes the draft and starts an empty inspection', async () => {
  const { storage } = await renderWizardStep('brood', { draft: { queenStatus: 'seen' } });

  await pressButtons('Close', 'Resume Linden', 'Discard');

  expect(storage.countRows('inspections')).toBe(0);
  expect(getRadio('Queen status', 'Queen seen')).not.toBeChecked();
});

test.each([
  ['Keep Jun 10, 2025', '2025-06-10'],
  ['Use today', '2027-06-17'],
])('a draft from two years ago resumed with %j is dated %s', async (button, expectedDate) => {
  const device = await renderApp({
    hives: [linden],
    inspections: [buildDraft(linden, parseLocalTime('2025-06-10'))],
  });

  await pressButtons('Resume Linden', 'Resume', button);

  expect((await readNewestInspection(device)).inspectedOn).toBe(expectedDate);
});

test('invalid text is stored as unset, not as its last valid prefix', async () => {
  const device = await renderWizardStep('stores');

  await enterText('Honey frames', '4');
  await enterText('Honey frames', '45');

  expect((await readNewestInspection(device)).honeyFrames).toBeNull();
});

test('an overlong note survives a restart whole', async () => {
  const device = await renderWizardStep('conditions');
  await enterText('Notes', 'x'.repeat(1200));

  await restartApp(device);
  await pressButtons('Resume Linden', 'Resume');

  expect(getField('Notes')).toHaveDisplayValue('x'.repeat(1200));
});

test('rapid changes are all stored', async () => {
  const device = await renderWizardStep('queen');
  const plusButton = getControl('button', 'Increase Queen cells');

  for (let tapCount = 0; tapCount < 5; tapCount += 1) fireEvent.press(plusButton);
  fireEvent.press(getRadio('Queen status', 'Queenless'));
  await waitUntilIdle();

  expect(await readNewestInspection(device)).toMatchObject({
    queenCells: 5,
    queenStatus: 'queenless',
  });
});

test('taps do not wait for the write', async () => {
  const { storage } = await renderWizardStep('queen');
  storage.beforeStatement = () => new Promise(() => {});

  await chooseOption('Queen status', 'Queen seen');
  await pressButtons('Next');

  expect(screen.getByText('2 of 7')).toBeOnTheScreen();
});

describe('when the disk fills during an autosave', () => {
  const longNote = 'x'.repeat(9000);

  async function failAutosave() {
    const device = await renderWizardStep('conditions');
    device.storage.fillDisk();
    await enterText('Notes', longNote);
    return device;
  }

  test('the error shows and the form keeps its values', async () => {
    await failAutosave();

    expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
    expect(getField('Notes')).toHaveDisplayValue(longNote);
  });

  test('Retry stores the values once there is space', async () => {
    const device = await failAutosave();

    device.storage.freeDisk();
    await pressButtons('Retry');

    expect((await readNewestInspection(device)).notes).toBe(longNote);
    expect(screen.queryByText(SAVE_ERROR)).toBeNull();
  });

  test('closing asks first', async () => {
    await failAutosave();

    await pressButtons('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});
