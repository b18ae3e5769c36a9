import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { TOPIC_ICONS } from '../../components/topicIcons';
import { useToday } from '../../context/TodayProvider';
import { getBackupSummary } from '../../db/backupRepository';
import { describeBackupStatus } from '../../domain/backup/backupStatus';
import { joinDetails } from '../../domain/formatting';
import { SCREEN_TITLES } from '../../domain/labels';
import { useQuery } from '../../hooks/useQuery';
import type { AppNavigation } from '../../navigation/routes';

export function RecordRows(): ReactNode {
  const navigation = useNavigation<AppNavigation>();
  const today = useToday();
  const { data: backupSummary } = useQuery(getBackupSummary);
  const status = backupSummary && describeBackupStatus(backupSummary, today);
  return (
    <RowGroup>
      <ListRow
        icon={TOPIC_ICONS.backup}
        title={SCREEN_TITLES.backup}
        detail={joinDetails([status?.title, status?.detail])}
        onPress={() => navigation.navigate('Backup')}
      />
      <ListRow
        icon={TOPIC_ICONS.spreadsheet}
        title="Export a spreadsheet"
        detail="Every visit, as CSV"
        onPress={() => navigation.navigate('Spreadsheet')}
      />
      <ListRow
        icon={TOPIC_ICONS.treatment}
        title={SCREEN_TITLES.treatmentRecord}
        detail="For the bee inspector"
        onPress={() => navigation.navigate('TreatmentRecord')}
      />
    </RowGroup>
  );
}
