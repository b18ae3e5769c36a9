import { useState, type ReactNode } from 'react';

import { ChoiceGroup, createOptions } from '../../components/form/ChoiceGroup';
import { FormDialog } from '../../components/FormDialog';
import { Text } from '../../components/Text';
import { useServices } from '../../context/DependencyContext';
import { getHive } from '../../db/hiveRepository';
import { ARCHIVE_REASON_LABELS } from '../../domain/labels';
import { ARCHIVE_REASONS, type ArchiveReason } from '../../domain/types';
import { useInitialQuery } from '../../hooks/useQuery';
import { useSaveAction } from '../../hooks/useSaveAction';
import type { ScreenProps } from '../../navigation/routes';
import { archiveHive, editHive } from '../../services/hiveService';
import { PendingDialog } from '../shared/PendingRoutes';
import { closeHiveRoutes } from '../shared/stackActions';

const REASON_OPTIONS = createOptions(ARCHIVE_REASONS, ARCHIVE_REASON_LABELS);

export function ArchiveHiveScreen({ navigation, route }: ScreenProps<'ArchiveHive'>): ReactNode {
  const { hiveId, unsavedInput } = route.params;
  const services = useServices();
  const query = useInitialQuery((sql) => getHive(sql, hiveId));
  const [reason, setReason] = useState<ArchiveReason | null>(null);
  const { runSaveOnce, hasFailed } = useSaveAction();
  if (!query.data) return <PendingDialog title="Archive hive" query={query} />;

  function submitArchive(): void {
    runSaveOnce(async () => {
      if (unsavedInput) await editHive(services, hiveId, unsavedInput);
      await archiveHive(services, hiveId, reason);
      closeHiveRoutes(navigation, hiveId);
    });
  }

  return (
    <FormDialog
      title={`Archive ${query.data.name}?`}
      onCancel={() => navigation.goBack()}
      submit={{ label: 'Archive', onPress: submitArchive }}
      onRetry={hasFailed ? submitArchive : undefined}
    >
      <Text variant="body" color="textMuted">
        Its history is kept and its reminders stop. You can restore it later.
      </Text>
      <ChoiceGroup
        label="Reason"
        isOptional
        variant="chip"
        columnCount={2}
        options={REASON_OPTIONS}
        value={reason}
        onChange={setReason}
        onClear={() => setReason(null)}
      />
    </FormDialog>
  );
}
