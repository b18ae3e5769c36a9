import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { QueenYearField } from './QueenYearField';
import { YardField } from './YardField';
import { Button, ButtonRow } from '../../components/Button';
import { Divider } from '../../components/Card';
import { TextField } from '../../components/form/TextField';
import { FormDialog } from '../../components/FormDialog';
import { TOPIC_ICONS } from '../../components/topicIcons';
import { useServices } from '../../context/DependencyContext';
import { getHive, listActiveHives } from '../../db/hiveRepository';
import { listYards } from '../../db/yardRepository';
import type { NamedHive } from '../../domain/apiary';
import { hasErrors } from '../../domain/fieldErrors';
import { toHiveInput, validateHiveInput, type HiveInput } from '../../domain/hiveInput';
import { SCREEN_TITLES } from '../../domain/labels';
import type { Hive, Yard } from '../../domain/types';
import { useCloseGuard } from '../../hooks/useCloseGuard';
import { useInitialQuery } from '../../hooks/useQuery';
import { useSaveAction } from '../../hooks/useSaveAction';
import type { AppNavigation, ScreenProps } from '../../navigation/routes';
import { addHive, editHive } from '../../services/hiveService';
import { PendingDialog } from '../shared/PendingRoutes';

interface HiveFormProps {
  title: string;
  /** Null when adding a hive. */
  hive: Hive | null;
  otherHives: NamedHive[];
  yards: Yard[];
}

function HiveForm({ title, hive, otherHives, yards }: HiveFormProps): ReactNode {
  const navigation = useNavigation<AppNavigation>();
  const services = useServices();
  const [input, setInput] = useState(() => toHiveInput(hive));
  const [submitCount, setSubmitCount] = useState(0);
  const { runSaveOnce, hasFailed } = useSaveAction();
  const hasChanges = JSON.stringify(input) !== JSON.stringify(toHiveInput(hive));
  const { requestClose, discardDialog } = useCloseGuard(hasChanges, () => navigation.pop());
  const allErrors = validateHiveInput(input, otherHives);
  const errors =
    input.name === '' && submitCount === 0 ? { ...allErrors, name: undefined } : allErrors;

  function changeInput(changes: Partial<HiveInput>): void {
    setInput((current) => ({ ...current, ...changes }));
  }

  function submitHive(): void {
    setSubmitCount((count) => count + 1);
    if (hasErrors(allErrors)) return;
    runSaveOnce(async () => {
      await (hive ? editHive(services, hive.id, input) : addHive(services, input));
      navigation.pop();
    });
  }

  function openDialog(routeName: 'ArchiveHive' | 'DeleteHive', hiveId: string): void {
    Keyboard.dismiss();
    setSubmitCount((count) => count + 1);
    if (hasErrors(allErrors)) return;
    navigation.navigate(routeName, { hiveId, unsavedInput: hasChanges ? input : undefined });
  }

  return (
    <>
      <FormDialog
        title={title}
        onCancel={requestClose}
        submit={{ label: 'Save', onPress: submitHive, isDisabled: hasErrors(errors) }}
        onRetry={hasFailed ? submitHive : undefined}
        submitCount={submitCount}
      >
        <TextField
          label="Name"
          autoFocus={hive === null}
          autoCorrect={false}
          value={input.name}
          onChangeText={(name) => changeInput({ name })}
          error={errors.name}
        />
        <TextField
          label="Note"
          isOptional
          multiline
          placeholder="Swarm from May, blue box…"
          value={input.note}
          onChangeText={(note) => changeInput({ note })}
          error={errors.note}
        />
        <YardField
          yards={yards}
          yardName={input.yardName}
          onChange={(yardName) => changeInput({ yardName })}
          error={errors.yardName}
        />
        {hive && (
          <>
            <QueenYearField
              savedYear={hive.queenYear}
              year={input.queenYear}
              onChange={(queenYear) => changeInput({ queenYear })}
            />
            <Divider />
            <ButtonRow>
              <Button
                label="Delete"
                icon={TOPIC_ICONS.delete}
                variant="danger"
                flex={1}
                onPress={() => openDialog('DeleteHive', hive.id)}
              />
              <Button
                label="Archive"
                icon={TOPIC_ICONS.archive}
                variant="secondary"
                flex={1}
                onPress={() => openDialog('ArchiveHive', hive.id)}
              />
            </ButtonRow>
            <Divider />
          </>
        )}
      </FormDialog>
      {discardDialog}
    </>
  );
}

export function HiveFormScreen({ route }: ScreenProps<'HiveForm'>): ReactNode {
  const { hiveId } = route.params;
  const title = hiveId ? SCREEN_TITLES.editHive : SCREEN_TITLES.addHive;
  const query = useInitialQuery((sql) =>
    Promise.all([hiveId ? getHive(sql, hiveId) : null, listActiveHives(sql), listYards(sql)]),
  );
  if (!query.data) return <PendingDialog title={title} query={query} />;
  const [hive, activeHives, yards] = query.data;
  return (
    <HiveForm
      title={title}
      hive={hive}
      otherHives={activeHives.filter(({ id }) => id !== hiveId)}
      yards={yards}
    />
  );
}
