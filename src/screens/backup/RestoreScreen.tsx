import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { RESTORE_TEXTS, RestoreView } from './RestoreView';
import { useRestoreFlow } from './useRestoreFlow';
import { useServices } from '../../context/DependencyContext';
import { useApplySettings } from '../../context/SettingsProvider';
import { countStoredRecords } from '../../db/backupRepository';
import { useInitialQuery } from '../../hooks/useQuery';
import { useSystemBack } from '../../hooks/useSystemBack';
import type { ScreenProps } from '../../navigation/routes';
import { pickBackup, readSafetyCopy, restoreBackup } from '../../services/restoreService';
import { PendingScreen } from '../shared/PendingRoutes';

export function RestoreScreen({ navigation, route }: ScreenProps<'Restore'>): ReactNode {
  const { source } = route.params;
  const services = useServices();
  const applySettings = useApplySettings();
  const query = useInitialQuery(countStoredRecords);
  const flow = useRestoreFlow({
    readBackup: (onProgress) =>
      source === 'file'
        ? pickBackup(services.fileAccess, onProgress)
        : readSafetyCopy(services, onProgress),
    writeBackup: async (backup, onProgress) => {
      await restoreBackup(services, backup, source, onProgress);
      applySettings(backup.logbook.settings);
    },
  });

  const loadBackup = useEffectEvent(flow.loadBackup);
  useEffect(() => {
    if (source === 'safetyCopy') loadBackup();
  }, [source]);

  function closeScreen(): void {
    // After a restore, the routes underneath may refer to records that no longer exist.
    if (flow.isRestored) navigation.popToTop();
    else if (!flow.isWriting) navigation.pop();
  }

  useSystemBack(closeScreen);

  if (!query.data) return <PendingScreen title={RESTORE_TEXTS[source].screenTitle} query={query} />;
  return (
    <RestoreView flow={flow} source={source} currentCounts={query.data} onClose={closeScreen} />
  );
}
