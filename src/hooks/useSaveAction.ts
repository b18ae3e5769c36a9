import { useRef, useState } from 'react';

import { StorageWriteError } from '../db/errors';

type Action = () => Promise<void>;

interface SaveAction {
  runSave: (action: Action) => void;
  /** Ignores further calls unless the action fails. For a save that closes its screen. */
  runSaveOnce: (action: Action) => void;
  hasFailed: boolean;
  /** Repeats the failed action. A form submits again instead, to include later edits. */
  retrySave: () => void;
}

/** Turns a failed write into state. Any other error is a defect, and goes to the error boundary. */
export function useSaveAction(): SaveAction {
  const [failure, setFailure] = useState<{ error: unknown; retry: () => void } | null>(null);
  const isLockedRef = useRef(false);
  if (failure && !(failure.error instanceof StorageWriteError)) throw failure.error;

  function runAction(action: Action, options: { shouldLock: boolean }): void {
    if (isLockedRef.current) return;
    isLockedRef.current = options.shouldLock;
    setFailure(null);
    action().catch((error: unknown) => {
      isLockedRef.current = false;
      setFailure({ error, retry: () => runAction(action, options) });
    });
  }

  return {
    runSave: (action) => runAction(action, { shouldLock: false }),
    runSaveOnce: (action) => runAction(action, { shouldLock: true }),
    hasFailed: failure !== null,
    retrySave: () => failure?.retry(),
  };
}
