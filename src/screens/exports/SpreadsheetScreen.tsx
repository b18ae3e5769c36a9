import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { HexagonIcon } from '../../components/illustrations/HexagonIcon';
import { MessageView } from '../../components/MessageView';
import { ScrollBody } from '../../components/ScrollBody';
import { TOPIC_ICONS } from '../../components/topicIcons';
import { useServices } from '../../context/DependencyContext';
import { countStoredRecords } from '../../db/backupRepository';
import { formatCount } from '../../domain/formatting';
import { ACTION_LABELS, NO_VISITS } from '../../domain/labels';
import { useQuery } from '../../hooks/useQuery';
import { exportVisitCsv } from '../../services/exportService';
import { createShareTask, createSaveTask } from '../shared/fileTasks';
import { FileTaskScreen } from '../shared/FileTaskScreen';
import { PendingScreen } from '../shared/PendingRoutes';

const TITLE = 'Spreadsheet';

export function SpreadsheetScreen(): ReactNode {
  const services = useServices();
  const { fileAccess } = services;
  const query = useQuery(countStoredRecords);
  if (!query.data) return <PendingScreen title={TITLE} query={query} />;
  const { visitCount } = query.data;

  const saveTask = createSaveTask(TITLE, async (onProgress) =>
    fileAccess.saveFile(await exportVisitCsv(services, onProgress)),
  );
  const shareTask = createShareTask(TITLE, async (onProgress) =>
    fileAccess.shareFile(await exportVisitCsv(services, onProgress)),
  );
  const illustration = <HexagonIcon name={TOPIC_ICONS.spreadsheet} />;

  return (
    <FileTaskScreen
      title={TITLE}
      isEmpty={visitCount === 0}
      primaryAction={{ label: ACTION_LABELS.saveCsv, icon: TOPIC_ICONS.backup, task: saveTask }}
      secondaryAction={{ label: 'Share', icon: TOPIC_ICONS.share, task: shareTask }}
    >
      <ScrollBody>
        {visitCount === 0 ? (
          <MessageView
            illustration={illustration}
            title={NO_VISITS}
            message="Record an inspection or a quick visit, then export it here."
          />
        ) : (
          <>
            <MessageView
              illustration={illustration}
              title={formatCount(visitCount, 'visit')}
              message="One row each, archived hives included, for any spreadsheet app."
            />
            <Banner
              icon="information-outline"
              title="This is not a backup"
              detail="A spreadsheet can't be restored."
            />
          </>
        )}
      </ScrollBody>
    </FileTaskScreen>
  );
}
