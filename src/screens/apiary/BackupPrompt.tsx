import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Banner, SaveErrorBanner } from '../../components/Banner';
import { TOPIC_ICONS } from '../../components/topicIcons';
import { useServices } from '../../context/DependencyContext';
import { useSaveAction } from '../../hooks/useSaveAction';
import type { AppNavigation } from '../../navigation/routes';
import { dismissBackupPrompt } from '../../services/backupService';

export function BackupPrompt({ onDismissed }: { onDismissed: () => void }): ReactNode {
  const navigation = useNavigation<AppNavigation>();
  const services = useServices();
  const { runSave, hasFailed, retrySave } = useSaveAction();
  return (
    <>
      <Banner
        icon={TOPIC_ICONS.backup}
        title="Recent visits aren't backed up"
        action={{ label: 'Back up', onPress: () => navigation.navigate('Backup') }}
        onDismiss={() => runSave(() => dismissBackupPrompt(services).then(onDismissed))}
      />
      {hasFailed && <SaveErrorBanner onRetry={retrySave} />}
    </>
  );
}
