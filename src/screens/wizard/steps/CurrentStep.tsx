import { createContext, type ComponentType, type ReactNode } from 'react';

import { BroodStep } from './BroodStep';
import { CareStep } from './CareStep';
import { ConditionsStep } from './ConditionsStep';
import { QueenStep } from './QueenStep';
import type { StepProps } from './stepProps';
import { StoresStep } from './StoresStep';
import { StrengthStep } from './StrengthStep';
import { VarroaStep } from './VarroaStep';
import { useRequiredContext } from '../../../context/useRequiredContext';
import type { StepId } from '../../../domain/wizardSteps';

const STEP_COMPONENTS: Record<StepId, ComponentType<StepProps>> = {
  queen: QueenStep,
  brood: BroodStep,
  stores: StoresStep,
  strength: StrengthStep,
  varroa: VarroaStep,
  care: CareStep,
  conditions: ConditionsStep,
};

/** A context, so that a changed value renders the step and not the screen around it. */
export const StepPropsContext = createContext<StepProps | null>(null);

export function CurrentStep({ stepId }: { stepId: StepId }): ReactNode {
  const stepProps = useRequiredContext(StepPropsContext, 'StepPropsContext');
  const Step = STEP_COMPONENTS[stepId];
  return <Step {...stepProps} />;
}
