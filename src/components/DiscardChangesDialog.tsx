import type { ReactNode } from 'react';

import { Button } from './Button';
import { Dialog } from './Dialog';

interface DiscardChangesDialogProps {
  onDiscard: () => void;
  onDismiss: () => void;
}

export function DiscardChangesDialog({
  onDiscard,
  onDismiss,
}: DiscardChangesDialogProps): ReactNode {
  return (
    <Dialog
      icon="pencil-off-outline"
      title="Discard changes?"
      message="What you entered isn't saved yet."
      onDismiss={onDismiss}
    >
      <Button label="Keep editing" size="footer" onPress={onDismiss} />
      <Button label="Discard" variant="danger" onPress={onDiscard} />
    </Dialog>
  );
}
