import { useState, type ReactNode } from 'react';

import { FailureScreen, type FailureDescription } from './FailureScreen';
import { SAVE_ERROR_MESSAGE } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useDependencies } from '../../context/DependencyContext';
import { SCREEN_TITLES } from '../../domain/labels';
import type { StartupFailure } from '../../hooks/useStartup';
import { pickBackup, replaceDamagedDatabase } from '../../services/restoreService';
import { RestoreView } from '../backup/RestoreView';
import { useRestoreFlow } from '../backup/useRestoreFlow';

const FAILURE_DESCRIPTIONS: Record<StartupFailure, FailureDescription> = {
  unreadable: {
    icon: 'database-alert-outline',
    title: "Couldn't open your logbook",
    message: 'The file has been left as it is. Try again, or restore a backup.',
  },
  newerSchema: {
    icon: 'update',
    title: 'Update Broodbook',
    message: 'Your logbook is safe, but it needs a newer version of the app.',
  },
  storageFull: {
    icon: 'content-save-alert-outline',
    title: SAVE_ERROR_MESSAGE,
    message: 'Free some space on this phone, then try again.',
  },
};

function RecoveryView({ onClose }: { onClose: () => void }): ReactNode {
  const dependencies = useDependencies();
  const flow = useRestoreFlow({
    readBackup: (onProgress) => pickBackup(dependencies.fileAccess, onProgress),
    writeBackup: (backup, onProgress) => replaceDamagedDatabase(dependencies, backup, onProgress),
  });
  return <RestoreView flow={flow} source="file" currentCounts={null} onClose={onClose} />;
}

interface StartupErrorScreenProps {
  failure: StartupFailure;
  onRestart: () => void;
}

export function StartupErrorScreen({ failure, onRestart }: StartupErrorScreenProps): ReactNode {
  const [isRestoring, setIsRestoring] = useState(false);
  if (isRestoring) return <RecoveryView onClose={onRestart} />;
  return (
    <FailureScreen
      {...FAILURE_DESCRIPTIONS[failure]}
      onRetry={onRestart}
      secondaryAction={
        failure === 'unreadable' && (
          <Button
            label={SCREEN_TITLES.restore}
            variant="plain"
            onPress={() => setIsRestoring(true)}
          />
        )
      }
    />
  );
}
