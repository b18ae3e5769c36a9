import type { ReactNode } from 'react';

import { StepProgress } from './StepProgress';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { StepId } from '../../domain/wizardSteps';
import { VisitDateChip, type VisitDateChipProps } from '../visitForm/VisitDateChip';

interface WizardHeaderProps extends VisitDateChipProps {
  hiveName: string;
  stepId: StepId;
  onClose: () => void;
}

export function WizardHeader({
  hiveName,
  stepId,
  inspectedOn,
  applyEdit,
  onClose,
}: WizardHeaderProps): ReactNode {
  return (
    <>
      <ScreenHeader
        isForm
        isTitleSmall
        title={hiveName}
        onBack={onClose}
        action={<VisitDateChip inspectedOn={inspectedOn} applyEdit={applyEdit} />}
      />
      <StepProgress stepId={stepId} />
    </>
  );
}
