import { useNavigation } from '@react-navigation/native';
import { useReducer, useState, type Dispatch } from 'react';

import { useAutosave } from './useAutosave';
import {
  createWizardState,
  reduceWizard,
  type WizardAction,
  type WizardState,
} from './wizardReducer';
import { useServices } from '../../context/DependencyContext';
import { useSettings } from '../../context/SettingsProvider';
import { useToday } from '../../context/TodayProvider';
import { hasErrors } from '../../domain/fieldErrors';
import type { Inspection, ReminderDays } from '../../domain/types';
import {
  createVisitForm,
  getVisibleErrors,
  hasUnsavedChanges,
  validateVisitForm,
} from '../../domain/visitForm';
import { useSaveAction } from '../../hooks/useSaveAction';
import type { AppNavigation } from '../../navigation/routes';
import { prefetchHiveOverview } from '../../services/hiveOverview';
import { completeInspection, editInspection } from '../../services/inspectionService';
import { showFinishedHive } from '../shared/stackActions';
import type { FormControls } from '../visitForm/formControls';

export interface WizardStart {
  /** A new or resumed draft, or the complete inspection to edit. */
  inspection: Inspection;
  stepIndex: number;
  isStored: boolean;
}

export interface Wizard {
  state: WizardState;
  dispatch: Dispatch<WizardAction>;
  controls: FormControls;
  isEditing: boolean;
  /** Nothing has been entered, so no draft exists yet. */
  isBlank: boolean;
  finishInspection: (reminderDays: ReminderDays | null) => void;
  saveChanges: () => void;
  /** Present while a failed write can be repeated. */
  retrySave?: () => void;
  /** Resolves to false when closing now would lose input. */
  canCloseSafely: () => Promise<boolean>;
}

/** The wizard's state and its writes. A draft is autosaved. An edit stays a copy until it is saved. */
export function useWizard(start: WizardStart): Wizard {
  const navigation = useNavigation<AppNavigation>();
  const services = useServices();
  const today = useToday();
  const { tempUnit } = useSettings();
  const [state, dispatch] = useReducer(
    reduceWizard,
    createWizardState(createVisitForm(start.inspection, tempUnit), start.stepIndex, start.isStored),
  );
  const [submittedState, setSubmittedState] = useState<WizardState>();
  const { form, stepIndex, submitCount } = state;
  const isEditing = start.inspection.status === 'complete';
  const isBlank = !start.isStored && form.inspection === start.inspection;
  const autosave = useAutosave(form.inspection, stepIndex, {
    isEnabled: !isEditing && !isBlank,
    isStored: start.isStored,
  });
  const submission = useSaveAction();

  function submitIfValid(action: () => Promise<void>): void {
    if (hasErrors(validateVisitForm(form))) return dispatch({ type: 'showFirstError' });
    setSubmittedState(state);
    submission.runSaveOnce(action);
  }

  function getRetryAction(): (() => void) | undefined {
    // After a further change, repeating the failed submission would save stale values.
    if (submission.hasFailed && submittedState === state) return submission.retrySave;
    return autosave.hasFailed ? autosave.retrySave : undefined;
  }

  return {
    state,
    dispatch,
    isEditing,
    isBlank,
    controls: {
      form,
      errors: getVisibleErrors(form, submitCount),
      applyEdit: (update) => dispatch({ type: 'edit', update }),
      applyChoice: (update) => dispatch({ type: isEditing ? 'edit' : 'choose', update }),
    },
    finishInspection: (reminderDays) =>
      submitIfValid(async () => {
        await completeInspection(services, form.inspection, reminderDays);
        await prefetchHiveOverview(services.database, {
          hiveId: form.inspection.hiveId,
          today,
          isJustInspected: true,
        });
        showFinishedHive(navigation, form.inspection);
      }),
    saveChanges: () =>
      submitIfValid(async () => {
        await editInspection(services, form.inspection);
        navigation.pop();
      }),
    retrySave: getRetryAction(),
    canCloseSafely: () =>
      isEditing
        ? Promise.resolve(!hasUnsavedChanges(form, start.inspection))
        : autosave.waitUntilSaved(),
  };
}
