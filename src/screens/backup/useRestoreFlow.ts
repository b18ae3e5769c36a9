import { useState } from 'react';

import { SAVE_ERROR_MESSAGE } from '../../components/Banner';
import { BackupError } from '../../domain/backup/backupError';
import type { Backup } from '../../domain/backup/backupFormat';
import type { ProgressListener } from '../../domain/progress';
import { useFileTask, type FileTaskState } from '../../hooks/useFileTask';
import { NOTHING_CHANGED } from '../shared/fileTasks';

interface RestoreOperations {
  /** Resolves to null when the user cancels. */
  readBackup: (onProgress: ProgressListener) => Promise<Backup | null>;
  writeBackup: (backup: Backup, onProgress: ProgressListener) => Promise<void>;
}

export interface RestoreFlow {
  task: FileTaskState;
  /** The validated backup that awaits confirmation, or has been restored. */
  backup: Backup | null;
  isWriting: boolean;
  isRestored: boolean;
  loadBackup: () => void;
  confirmRestore: () => void;
}

function describeReadFailure(error: unknown): { title: string; detail: string } {
  const { title, detail } = (error instanceof BackupError ? error : new BackupError('unreadable'))
    .userMessage;
  return { title, detail: `${detail} ${NOTHING_CHANGED}` };
}

export function useRestoreFlow({ readBackup, writeBackup }: RestoreOperations): RestoreFlow {
  const { startTask, ...task } = useFileTask();
  const [backup, setBackup] = useState<Backup | null>(null);
  const [isRestored, setIsRestored] = useState(false);

  function loadBackup(): void {
    startTask({
      progressLabel: 'Checking the backup',
      run: async (onProgress) => {
        setBackup(await readBackup(onProgress));
        return null;
      },
      describeFailure: describeReadFailure,
    });
  }

  function confirmRestore(): void {
    if (!backup) return;
    startTask({
      progressLabel: 'Restoring',
      run: async (onProgress) => {
        await writeBackup(backup, onProgress);
        setIsRestored(true);
        return null;
      },
      describeFailure: () => ({ title: SAVE_ERROR_MESSAGE, detail: NOTHING_CHANGED }),
    });
  }

  return {
    task,
    backup,
    isWriting: backup !== null && task.progress !== null,
    isRestored,
    loadBackup,
    confirmRestore,
  };
}
