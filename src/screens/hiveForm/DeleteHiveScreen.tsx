import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { FormDialog } from '../../components/FormDialog';
import { Text } from '../../components/Text';
import { TOPIC_ICONS } from '../../components/topicIcons';
import { useServices } from '../../context/DependencyContext';
import { countVisits } from '../../db/historyRepository';
import { getHive } from '../../db/hiveRepository';
import { countTreatments } from '../../db/treatmentRepository';
import { formatCount } from '../../domain/formatting';
import { createNameKey } from '../../domain/text';
import { useInitialQuery } from '../../hooks/useQuery';
import { useSaveAction } from '../../hooks/useSaveAction';
import type { ScreenProps } from '../../navigation/routes';
import { deleteHive } from '../../services/hiveService';
import { PendingDialog } from '../shared/PendingRoutes';
import { closeHiveRoutes } from '../shared/stackActions';

export function DeleteHiveScreen({ navigation, route }: ScreenProps<'DeleteHive'>): ReactNode {
  const { hiveId } = route.params;
  const services = useServices();
  const query = useInitialQuery((sql) =>
    Promise.all([getHive(sql, hiveId), countVisits(sql, hiveId), countTreatments(sql, hiveId)]),
  );
  const [enteredName, setEnteredName] = useState('');
  const { runSaveOnce, hasFailed } = useSaveAction();
  if (!query.data) return <PendingDialog title="Delete hive" query={query} />;
  const [hive, visitCount, treatmentCount] = query.data;
  const isConfirmed = createNameKey(enteredName) === createNameKey(hive.name);

  function submitDeletion(): void {
    if (!isConfirmed) return;
    runSaveOnce(async () => {
      await deleteHive(services, hiveId);
      closeHiveRoutes(navigation, hiveId);
    });
  }

  function openArchiveDialog(): void {
    Keyboard.dismiss();
    navigation.navigate('ArchiveHive', route.params);
  }

  return (
    <FormDialog
      title={`Delete ${hive.name}?`}
      onCancel={() => navigation.goBack()}
      submit={{
        label: 'Delete',
        onPress: submitDeletion,
        isDisabled: !isConfirmed,
        isDestructive: true,
      }}
      onRetry={hasFailed ? submitDeletion : undefined}
    >
      <Text variant="body" color="textMuted">
        {`This also deletes ${formatCount(visitCount, 'visit')} and ${formatCount(treatmentCount, 'treatment')}. It can't be undone.`}
      </Text>
      {hive.status === 'active' && (
        <Button
          label="Archive instead"
          icon={TOPIC_ICONS.archive}
          variant="secondary"
          onPress={openArchiveDialog}
        />
      )}
      <TextField
        label="Type the hive's name to confirm"
        autoCorrect={false}
        value={enteredName}
        onChangeText={setEnteredName}
      />
    </FormDialog>
  );
}
