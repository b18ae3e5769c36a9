import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useSystemBack } from './useSystemBack';
import { DiscardChangesDialog } from '../components/DiscardChangesDialog';

interface CloseGuard {
  requestClose: () => void;
  discardDialog: ReactNode;
}

/** Asks before `onClose` would lose unsaved input, also when Android's Back button is pressed. */
export function useCloseGuard(hasUnsavedChanges: boolean, onClose: () => void): CloseGuard {
  const [isConfirming, setIsConfirming] = useState(false);

  function requestClose(): void {
    Keyboard.dismiss();
    if (hasUnsavedChanges) setIsConfirming(true);
    else onClose();
  }

  useSystemBack(isConfirming ? () => setIsConfirming(false) : requestClose);

  return {
    requestClose,
    discardDialog: isConfirming && (
      <DiscardChangesDialog onDiscard={onClose} onDismiss={() => setIsConfirming(false)} />
    ),
  };
}
