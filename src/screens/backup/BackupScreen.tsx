import type { ReactNode } from 'react';

import { RESTORE_TEXTS } from './RestoreView';
import { SAVE_ERROR_MESSAGE } from '../../components/Banner';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { TOPIC_ICONS } from '../../components/topicIcons';
import { useServices } from '../../context/DependencyContext';
import { useToday } from '../../context/TodayProvider';
import { getBackupSummary } from '../../db/backupRepository';
import { StorageWriteError } from '../../db/errors';
import { describeBackupStatus } from '../../domain/backup/backupStatus';
import { SCREEN_TITLES } from '../../domain/labels';
import type { FileTask } from '../../hooks/useFileTask';
import { useQuery } from '../../hooks/useQuery';
import type { ScreenProps } from '../../navigation/routes';
import { saveBackup, shareBackup } from '../../services/backupService';
import { createShareTask, createSaveTask } from '../shared/fileTasks';
import { FileTaskScreen } from '../shared/FileTaskScreen';
import { PendingScreen } from '../shared/PendingRoutes';

const TITLE = SCREEN_TITLES.backup;

/** The date of a backup is written after its file, so a database error does not affect the file. */
function reportStatusFailure(task: FileTask): FileTask {
  return {
    ...task,
    describeFailure: (error) =>
      error instanceof StorageWriteError
        ? {
            title: SAVE_ERROR_MESSAGE,
            detail: "The backup file is complete, but its date couldn't be noted here.",
          }
        : task.describeFailure(error),
  };
}

export function BackupScreen({ navigation }: ScreenProps<'Backup'>): ReactNode {
  const services = useServices();
  const today = useToday();
  const query = useQuery(getBackupSummary);
  if (!query.data) return <PendingScreen title={TITLE} query={query} />;

  const saveTask = createSaveTask('Backup', (onProgress) =>
    saveBackup(services, onProgress).finally(query.reload),
  );
  const shareTask = createShareTask('Backup', (onProgress) =>
    shareBackup(services, onProgress).finally(query.reload),
  );

  return (
    <FileTaskScreen
      title={TITLE}
      primaryAction={{
        label: 'Save backup',
        icon: TOPIC_ICONS.backup,
        task: reportStatusFailure(saveTask),
      }}
      secondaryAction={{
        label: 'Share',
        icon: TOPIC_ICONS.share,
        task: reportStatusFailure(shareTask),
      }}
    >
      <ScrollBody>
        <Text variant="body" color="textMuted" classes="px-1">
          Your logbook lives only on this phone. Keep a backup somewhere else.
        </Text>
        <RowGroup>
          <ListRow icon={TOPIC_ICONS.backup} {...describeBackupStatus(query.data, today)} />
          <ListRow
            icon="file-check-outline"
            title="One file with everything"
            detail="Hives, archived ones too, with their visits, drafts and your settings"
          />
        </RowGroup>
        <SectionHeading title="Restore" />
        <RowGroup>
          <ListRow
            icon={TOPIC_ICONS.restore}
            title={RESTORE_TEXTS.file.screenTitle}
            detail="Replaces the logbook on this phone"
            onPress={() => navigation.navigate('Restore', { source: 'file' })}
          />
          {query.data.safetyCopyFileName !== null && (
            <ListRow
              icon="undo"
              title={RESTORE_TEXTS.safetyCopy.screenTitle}
              detail="Brings back what it replaced"
              onPress={() => navigation.navigate('Restore', { source: 'safetyCopy' })}
            />
          )}
        </RowGroup>
      </ScrollBody>
    </FileTaskScreen>
  );
}
