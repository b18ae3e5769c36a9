import type { ReactNode } from 'react';

import { Button, ButtonRow } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollBody } from '../../components/ScrollBody';
import { TOPIC_ICONS } from '../../components/topicIcons';
import { useCloseGuard } from '../../hooks/useCloseGuard';

export interface EditorActions {
  /** Absent for a new entry. */
  onRemove?: () => void;
  onSave: () => void;
  onCancel: () => void;
}

interface EditorFrameProps extends Omit<EditorActions, 'onSave'> {
  subject: 'feeding' | 'treatment';
  hasChanges: boolean;
  submitCount: number;
  onSubmit: () => void;
  children: ReactNode;
}

export function EditorFrame({
  subject,
  hasChanges,
  submitCount,
  onSubmit,
  onRemove,
  onCancel,
  children,
}: EditorFrameProps): ReactNode {
  const { requestClose, discardDialog } = useCloseGuard(hasChanges, onCancel);
  const footer = (
    <ButtonRow>
      {onRemove && (
        <Button
          label="Remove"
          icon={TOPIC_ICONS.delete}
          variant="danger"
          size="footer"
          flex={1}
          onPress={onRemove}
        />
      )}
      <Button label={`Save ${subject}`} size="footer" flex={1.4} onPress={onSubmit} />
    </ButtonRow>
  );
  return (
    <Screen
      header={
        <ScreenHeader
          isForm
          title={`${onRemove ? 'Edit' : 'Add'} ${subject}`}
          onBack={requestClose}
        />
      }
      footer={footer}
    >
      <ScrollBody submitCount={submitCount}>{children}</ScrollBody>
      {discardDialog}
    </Screen>
  );
}
