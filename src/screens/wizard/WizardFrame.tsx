import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { FinishView } from './FinishView';
import { StepButtons } from './StepButtons';
import { StepHeading } from './StepHeading';
import { CurrentStep, StepPropsContext } from './steps/CurrentStep';
import type { StepProps } from './steps/stepProps';
import { useAutoAdvance } from './useAutoAdvance';
import type { Wizard } from './useWizard';
import { WizardHeader } from './WizardHeader';
import { SaveErrorBanner } from '../../components/Banner';
import { DiscardChangesDialog } from '../../components/DiscardChangesDialog';
import { DoubleTapGuard } from '../../components/DoubleTapGuard';
import { playLightImpact } from '../../components/haptics';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { STEP_IDS } from '../../domain/wizardSteps';
import { useSystemBack } from '../../hooks/useSystemBack';
import type { AppNavigation } from '../../navigation/routes';

interface WizardFrameProps extends Omit<StepProps, 'controls'> {
  wizard: Wizard;
  hiveName: string;
  isLatest: boolean;
}

export function WizardFrame({
  wizard,
  hiveName,
  isLatest,
  ...stepProps
}: WizardFrameProps): ReactNode {
  const navigation = useNavigation<AppNavigation>();
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const { state, dispatch, controls, retrySave } = wizard;
  const stepId = STEP_IDS[state.stepIndex];

  // Stable callbacks let the header and footer skip rendering when a value changes.
  const applyEdit = useLatestCallback(controls.applyEdit);
  const saveChanges = useLatestCallback(wizard.saveChanges);
  const requestClose = useLatestCallback(() => {
    Keyboard.dismiss();
    void wizard.canCloseSafely().then((isSafe) => {
      if (!isSafe) setIsConfirmingClose(true);
      else if (navigation.isFocused()) navigation.pop();
    });
  });
  const changeStep = useLatestCallback((direction: 'next' | 'back') => {
    playLightImpact();
    Keyboard.dismiss();
    if (direction === 'back' && state.stepIndex === 0 && !state.returnsToFinish) requestClose();
    else dispatch({ type: direction });
  });

  useSystemBack(() => changeStep('back'));
  useAutoAdvance(state.canAutoAdvance, () => changeStep('next'));

  if (!stepId) {
    return (
      <FinishView
        wizard={wizard}
        hiveName={hiveName}
        previous={stepProps.previous}
        isLatest={isLatest}
        onBack={() => changeStep('back')}
      />
    );
  }

  const header = (
    <WizardHeader
      hiveName={hiveName}
      stepId={stepId}
      inspectedOn={state.form.inspection.inspectedOn}
      applyEdit={applyEdit}
      onClose={requestClose}
    />
  );
  const footer = (
    <>
      {retrySave && <SaveErrorBanner onRetry={retrySave} />}
      <StepButtons
        returnsToFinish={state.returnsToFinish}
        onSaveChanges={wizard.isEditing ? saveChanges : undefined}
        onChangeStep={changeStep}
      />
      {/* This step has no required field, so the second half of a double tap would skip it. */}
      {stepId === 'care' && <DoubleTapGuard />}
    </>
  );
  return (
    <StepPropsContext value={{ controls, ...stepProps }}>
      <Screen header={header} footer={footer}>
        <ScrollBody key={stepId} submitCount={state.submitCount}>
          <StepHeading stepId={stepId} />
          <CurrentStep stepId={stepId} />
        </ScrollBody>
        {isConfirmingClose && (
          <DiscardChangesDialog
            onDiscard={() => navigation.pop()}
            onDismiss={() => setIsConfirmingClose(false)}
          />
        )}
      </Screen>
    </StepPropsContext>
  );
}
