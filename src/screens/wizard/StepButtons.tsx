import type { ReactNode } from 'react';

import { Button, ButtonRow } from '../../components/Button';
import { ACTION_LABELS } from '../../domain/labels';

interface StepButtonsProps {
  returnsToFinish: boolean;
  /** Present when a saved inspection is being edited. */
  onSaveChanges?: () => void;
  onChangeStep: (direction: 'next' | 'back') => void;
}

export function StepButtons({
  returnsToFinish,
  onSaveChanges,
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
        label={returnsToFinish ? 'Done' : 'Next'}
        variant={onSaveChanges ? 'secondary' : 'primary'}
        size="footer"
        flex={onSaveChanges ? 1 : 2.2}
        onPress={() => onChangeStep('next')}
      />
      {onSaveChanges && (
        <Button
          label={ACTION_LABELS.saveChanges}
          size="footer"
          flex={2.4}
          onPress={onSaveChanges}
        />
      )}
    </ButtonRow>
  );
}
