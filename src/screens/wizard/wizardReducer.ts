import { hasUnsavedChanges, validateVisitForm, type VisitForm } from '../../domain/visitForm';
import {
  fillsLastField,
  findInvalidStepIndex,
  FINISH_STEP_INDEX,
  isStepValid,
  STEP_IDS,
} from '../../domain/wizardSteps';
import type { FormUpdate } from '../visitForm/formControls';

export interface WizardState {
  form: VisitForm;
  stepIndex: number;
  /** The highest step index that has been shown. */
  furthestStepIndex: number;
  isStepRevisited: boolean;
  /** The step was opened from a row on Finish, to which it returns. */
  returnsToFinish: boolean;
  /** The number of refused attempts to leave this step. */
  submitCount: number;
  /** The last action was a tap that filled the last unset field of a step shown for the first time. */
  canAutoAdvance: boolean;
}

export type WizardAction =
  | { type: 'edit' | 'choose'; update: FormUpdate }
  | { type: 'next' | 'back' | 'showFirstError' }
  | { type: 'openFromFinish'; stepIndex: number };

export function createWizardState(
  form: VisitForm,
  stepIndex: number,
  isStored: boolean,
): WizardState {
  return {
    form,
    stepIndex,
    furthestStepIndex: stepIndex,
    isStepRevisited: isStored,
    returnsToFinish: false,
    submitCount: 0,
    canAutoAdvance: false,
  };
}

function openStep(state: WizardState, stepIndex: number): WizardState {
  return {
    ...state,
    stepIndex,
    furthestStepIndex: Math.max(state.furthestStepIndex, stepIndex),
    isStepRevisited: stepIndex <= state.furthestStepIndex,
    returnsToFinish: false,
    submitCount: 0,
    canAutoAdvance: false,
  };
}

function showErrors(state: WizardState): WizardState {
  return { ...state, submitCount: state.submitCount + 1, canAutoAdvance: false };
}

function openFirstInvalidStep(state: WizardState): WizardState {
  const stepIndex = findInvalidStepIndex(validateVisitForm(state.form));
  if (stepIndex === -1) return state;
  return showErrors(stepIndex === state.stepIndex ? state : openStep(state, stepIndex));
}

function advanceStep(state: WizardState): WizardState {
  const stepId = STEP_IDS[state.stepIndex];
  if (!stepId) return state;
  if (!isStepValid(stepId, validateVisitForm(state.form))) return showErrors(state);
  const nextIndex = state.returnsToFinish ? FINISH_STEP_INDEX : state.stepIndex + 1;
  return openStep(state, nextIndex);
}

function applyChoice(state: WizardState, form: VisitForm): WizardState {
  const stepId = STEP_IDS[state.stepIndex];
  const fillsStep =
    stepId !== undefined && fillsLastField(stepId, state.form.inspection, form.inspection);
  // The second half of a double tap changes nothing, and must not cancel the advance.
  const isRepeatedTap = state.canAutoAdvance && !hasUnsavedChanges(form, state.form.inspection);
  return { ...state, form, canAutoAdvance: isRepeatedTap || (fillsStep && !state.isStepRevisited) };
}

export function reduceWizard(state: WizardState, action: WizardAction): WizardState {
  switch (action.type) {
    case 'edit':
      return { ...state, form: action.update(state.form), canAutoAdvance: false };
    case 'choose':
      return applyChoice(state, action.update(state.form));
    case 'next':
      return advanceStep(state);
    case 'back':
      if (state.returnsToFinish) return advanceStep(state);
      return openStep(state, Math.max(state.stepIndex - 1, 0));
    case 'showFirstError':
      return openFirstInvalidStep(state);
    case 'openFromFinish':
      return { ...openStep(state, action.stepIndex), returnsToFinish: true };
  }
}
