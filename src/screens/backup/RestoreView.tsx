import type { ReactNode } from 'react';

import { RestorePreview } from './RestorePreview';
import type { RestoreFlow } from './useRestoreFlow';
import { Button, ButtonRow } from '../../components/Button';
import { DoubleTapGuard } from '../../components/DoubleTapGuard';
import { HexagonIcon } from '../../components/illustrations/HexagonIcon';
import { MessageView } from '../../components/MessageView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollBody } from '../../components/ScrollBody';
import { TOPIC_ICONS } from '../../components/topicIcons';
import { countLogbook, type LogbookCounts } from '../../domain/backup/backupFormat';
import { formatCount } from '../../domain/formatting';
import { SCREEN_TITLES } from '../../domain/labels';
import type { RestoreSource } from '../../services/restoreService';
import { TaskStatus } from '../shared/TaskStatus';

export const RESTORE_TEXTS = {
  file: {
    screenTitle: SCREEN_TITLES.restore,
    introTitle: 'Choose a backup file',
    loadLabel: 'Choose file',
    previewTitle: 'In the backup',
  },
  safetyCopy: {
    screenTitle: 'Undo last restore',
    introTitle: 'Your previous logbook',
    loadLabel: 'Open safety copy',
    previewTitle: 'In the safety copy',
  },
} satisfies Record<RestoreSource, Record<string, string>>;

interface RestoreViewProps {
  flow: RestoreFlow;
  source: RestoreSource;
  /** Null when the current database cannot be read. */
  currentCounts: LogbookCounts | null;
  onClose: () => void;
}

function RestoreBody({
  flow: { backup, isRestored },
  source,
  currentCounts,
}: RestoreViewProps): ReactNode {
  const texts = RESTORE_TEXTS[source];
  if (!backup) {
    return (
      <MessageView
        illustration={<HexagonIcon name={TOPIC_ICONS.restore} />}
        title={texts.introTitle}
        message="You'll see its date and what it holds before anything is replaced."
      />
    );
  }
  if (!isRestored)
    return (
      <RestorePreview title={texts.previewTitle} backup={backup} currentCounts={currentCounts} />
    );
  const { hiveCount, visitCount } = countLogbook(backup.logbook);
  return (
    <MessageView
      illustration={<HexagonIcon name="check" />}
      title="Logbook restored"
      message={`${formatCount(hiveCount, 'hive')} and ${formatCount(visitCount, 'visit')}`}
    />
  );
}

function RestoreButtons({ flow, source, onClose }: RestoreViewProps): ReactNode {
  const isBusy = flow.task.progress !== null;
  if (flow.isRestored) return <Button label="Done" size="footer" onPress={onClose} />;
  if (!flow.backup) {
    return (
      <Button
        label={RESTORE_TEXTS[source].loadLabel}
        icon="folder-open-outline"
        size="footer"
        isDisabled={isBusy}
        onPress={flow.loadBackup}
      />
    );
  }
  return (
    <ButtonRow>
      <Button
        label="Cancel"
        variant="secondary"
        size="footer"
        flex={1}
        isDisabled={isBusy}
        onPress={onClose}
      />
      <Button
        label="Restore"
        size="footer"
        flex={1}
        isDisabled={isBusy}
        onPress={flow.confirmRestore}
      />
      <DoubleTapGuard />
    </ButtonRow>
  );
}

/** Needs neither the navigator nor an open database, so the start-up error screen can show it. */
export function RestoreView(props: RestoreViewProps): ReactNode {
  const { flow, source, onClose } = props;
  const footer = (
    <>
      <TaskStatus task={flow.task} />
      <RestoreButtons {...props} />
    </>
  );
  return (
    <Screen
      header={
        <ScreenHeader
          title={RESTORE_TEXTS[source].screenTitle}
          onBack={() => !flow.isWriting && onClose()}
        />
      }
      footer={footer}
    >
      <ScrollBody>
        <RestoreBody {...props} />
      </ScrollBody>
    </Screen>
  );
}
