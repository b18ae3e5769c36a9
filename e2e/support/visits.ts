import { expect } from '@playwright/test';

import type { Preview } from './Preview';

/** Enters the routine visit by which taps are counted, from step 1 up to Finish. */
export async function enterReferenceVisit(
  app: Preview,
  { hasPrefilledWeather = false, isAutoAdvancing = false, onStepFilled = async () => {} } = {},
) {
  const steps = [
    () => app.tapRadio('Queen status', 'Queen seen'),
    async () => {
      await app.tapRadio('Pattern', 'Solid');
      await app.tapRadio('Brood frames', '6');
    },
    async () => {
      await app.tapRadio('Honey frames', '4.5');
      await app.tapRadio('Pollen', 'Adequate');
    },
    async () => {
      await app.tapSlider(7);
      await app.tapRadio('Frames covered with bees', '9');
    },
    () => app.tapRadio('Method', 'None'),
    () => expect(app.getButton('Add feeding')).toBeVisible(),
    async () => {
      await app.tapRadio('Temperament', 'Calm');
      if (hasPrefilledWeather) return;
      await app.tapRadio('Weather', 'Sunny');
      await app.tapRadio('Wind', 'Light');
    },
  ];
  for (const [stepIndex, fillStep] of steps.entries()) {
    await fillStep();
    await onStepFilled();
    if (!isAutoAdvancing || stepIndex >= 5) await app.tapButtons('Next');
  }
}

/** Enters the required values of any hive's visit, whatever its last values were, up to Finish. */
export async function enterMinimalVisit(app: Preview) {
  await app.tapRadio('Queen status', 'Queen seen');
  await app.tapButtons('Next');
  await app.tapRadio('Pattern', 'Solid');
  await app.tapButtons('Next');
  await app.getField('Honey frames').fill('4');
  await app.tapButtons('Next');
  await app.tapSlider(6);
  await app.tapButtons('Next');
  await app.tapRadio('Method', 'None');
  await app.tapButtons('Next', 'Next');
  await app.tapRadio('Temperament', 'Calm');
  await app.tapButtons('Next');
}
