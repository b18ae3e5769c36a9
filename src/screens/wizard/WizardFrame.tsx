import { useNavigation } from '@react-navigation/native';
import { useState, type ComponentType, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { FinishView } from './FinishView';
import { StepButtons } from './StepButtons';
import { StepHeading, StepProgress } from './StepProgress';
import { VisitDateChip } from '../visitForm/VisitDateChip';
import { BroodStep } from './steps/BroodStep';
import { CareStep } from './steps/CareStep';
import { ConditionsStep } from './steps/ConditionsStep';
import { QueenStep } from './steps/QueenStep';
import type { StepProps } from './steps/stepProps';
import { StoresStep } from './steps/StoresStep';
import { StrengthStep } from './steps/StrengthStep';
import { VarroaStep } from './steps/VarroaStep';
import { useAutoAdvance } from './useAutoAdvance';
import type { Wizard } from './useWizard';
import { SaveErrorBanner } from '../../components/Banner';
import { DiscardChangesDialog } from '../../components/DiscardChangesDialog';
import { playLightImpact } from '../../components/haptics';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollBody } from '../../components/ScrollBody';
import { STEP_IDS, type StepId } from '../../domain/wizardSteps';
import { useSystemBack } from '../../hooks/useSystemBack';
import type { AppNavigation } from '../../navigation/routes';

const STEP_COMPONENTS: Record<StepId, ComponentType<StepProps>> = {
  queen: QueenStep,
  brood: BroodStep,
  stores: StoresStep,
  strength: StrengthStep,
  varroa: VarroaStep,
  care: CareStep,
  conditions: ConditionsStep,
};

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

  function requestClose(): void {
    Keyboard.dismiss();
    void wizard.canCloseSafely().then((isSafe) => {
      if (!isSafe) setIsConfirmingClose(true);
      else if (navigation.isFocused()) navigation.pop();
    });
  }

  function changeStep(direction: 'next' | 'back'): void {
    playLightImpact();
    Keyboard.dismiss();
    if (direction === 'back' && state.stepIndex === 0) requestClose();
    else dispatch({ type: direction });
  }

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

  const Step = STEP_COMPONENTS[stepId];
  const header = (
    <>
      <ScreenHeader
        isForm
        isTitleSmall
        title={hiveName}
        onBack={requestClose}
        action={<VisitDateChip controls={controls} />}
      />
      <StepProgress stepId={stepId} />
    </>
  );
  const footer = (
    <>
      {retrySave && <SaveErrorBanner onRetry={retrySave} />}
      <StepButtons wizard={wizard} onChangeStep={changeStep} />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <ScrollBody key={stepId} submitCount={state.submitCount}>
        <StepHeading stepId={stepId} />
        <Step controls={controls} {...stepProps} />
      </ScrollBody>
      {isConfirmingClose && (
        <DiscardChangesDialog
          onDiscard={() => navigation.pop()}
          onDismiss={() => setIsConfirmingClose(false)}
        />
      )}
    </Screen>
  );
}
