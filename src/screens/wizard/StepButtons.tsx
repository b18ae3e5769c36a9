import type { ReactNode } from 'react';

import type { Wizard } from './useWizard';
import { Button, ButtonRow } from '../../components/Button';

interface StepButtonsProps {
  wizard: Wizard;
  onChangeStep: (direction: 'next' | 'back') => void;
}

export function StepButtons({
  wizard: { state, isEditing, saveChanges },
  onChangeStep,
}: StepButtonsProps): ReactNode {
  return (
    <ButtonRow>
      <Button
        label="Back"
        variant="secondary"
        size="footer"
        flex={1}
        onPress={() => onChangeStep('back')}
      />
      <Button
        label={state.returnsToFinish ? 'Done' : 'Next'}
        variant={isEditing ? 'secondary' : 'primary'}
        size="footer"
        flex={isEditing ? 1 : 2.2}
        onPress={() => onChangeStep('next')}
      />
      {isEditing && <Button label="Save changes" size="footer" flex={2.4} onPress={saveChanges} />}
    </ButtonRow>
  );
}
