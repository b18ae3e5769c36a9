import { renderApp } from './renderApp';
import { DEFAULT_NOW, parseLocalTime } from './time';
import { chooseOption, enterText, pressButtons } from './user';
import { buildDraft, buildHive, REQUIRED_VALUES } from '../../dev/scenarios/records';
import { FINISH_STEP_INDEX, STEP_IDS } from '../../src/domain/wizardSteps';

export const linden = buildHive('Linden');

/** Goes from step 1 to Finish, entering only what is required. */
export async function fillRequiredSteps({ strength = 6, honeyFrames = 4 } = {}) {
  await chooseOption('Queen status', 'Queen seen');
  await pressButtons('Next');
  await chooseOption('Pattern', 'Solid');
  await pressButtons('Next');
  await enterText('Honey frames', String(honeyFrames));
  await pressButtons('Next');
  await enterText('Strength score', String(strength));
  await pressButtons('Next');
  await chooseOption('Method', 'None');
  await pressButtons('Next', 'Next');
  await chooseOption('Temperament', 'Calm');
  await pressButtons('Next');
}

/** Launches the app and resumes a draft of Linden at `stepId`, or at Finish. */
export async function renderWizardStep(stepId, { draft, inspections = [], ...options } = {}) {
  const stepIndex = stepId === 'finish' ? FINISH_STEP_INDEX : STEP_IDS.indexOf(stepId);
  const storedDraft = buildDraft(linden, parseLocalTime(options.now ?? DEFAULT_NOW), {
    ...(stepId === 'finish' && REQUIRED_VALUES),
    ...draft,
    stepIndex,
  });
  const device = await renderApp({
    hives: [linden],
    inspections: [...inspections, storedDraft],
    ...options,
  });
  await pressButtons('Resume Linden', 'Resume');
  return device;
}

export async function readNewestInspection(device) {
  return (await device.readLogbook()).inspections.at(-1);
}

/** Opens the feeding or treatment editor with `button`. */
export async function openCareEditor(button, options) {
  const device = await renderWizardStep('care', options);
  await pressButtons(button);
  return device;
}
