import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SaveErrorBanner } from '../../components/Banner';
import { Button, ButtonRow } from '../../components/Button';
import { CARD_CLASSES } from '../../components/Card';
import { DoubleTapGuard } from '../../components/DoubleTapGuard';
import { HexagonIcon } from '../../components/illustrations/HexagonIcon';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { MessageView } from '../../components/MessageView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TOPIC_ICONS } from '../../components/topicIcons';
import { useServices } from '../../context/DependencyContext';
import { useToday } from '../../context/TodayProvider';
import type { SqlExecutor } from '../../db/database';
import { listActiveHives, listArchivedHives, type ArchivedHive } from '../../db/hiveRepository';
import type { NamedHive } from '../../domain/apiary';
import { describeArchiving } from '../../domain/archive';
import { formatCount, joinDetails } from '../../domain/formatting';
import { SCREEN_TITLES } from '../../domain/labels';
import { validateName } from '../../domain/text';
import { useQuery } from '../../hooks/useQuery';
import { useSaveAction } from '../../hooks/useSaveAction';
import type { ScreenProps } from '../../navigation/routes';
import { restoreHive } from '../../services/hiveService';
import { useTheme } from '../../theme/ThemeProvider';
import { PendingScreen } from '../shared/PendingRoutes';

const TITLE = SCREEN_TITLES.archivedHives;

function loadHives(sql: SqlExecutor): Promise<[ArchivedHive[], NamedHive[]]> {
  return Promise.all([listArchivedHives(sql), listActiveHives(sql)]);
}

export function ArchivedHivesScreen({ navigation }: ScreenProps<'ArchivedHives'>): ReactNode {
  const { tw } = useTheme();
  const services = useServices();
  const today = useToday();
  const query = useQuery(loadHives);
  const { runSave, hasFailed, retrySave } = useSaveAction();
  if (!query.data) return <PendingScreen title={TITLE} query={query} />;
  const [archivedHives, activeHives] = query.data;

  function handleRestore({ id, name }: ArchivedHive): void {
    if (validateName(name, 'hive', activeHives) === undefined) {
      runSave(() => restoreHive(services, id, name).then(query.reload));
    } else {
      navigation.navigate('RestoreHive', { hiveId: id, hiveName: name });
    }
  }

  function renderHive({ item: hive }: { item: ArchivedHive }): ReactElement {
    const { id: hiveId, name, visitCount } = hive;
    return (
      <View style={tw.style(CARD_CLASSES, 'mb-3 px-4 pb-4 pt-1')}>
        <ListRow
          icon={TOPIC_ICONS.archive}
          title={name}
          detail={joinDetails([describeArchiving(hive, today), formatCount(visitCount, 'visit')])}
          onPress={() => navigation.navigate('HiveDetail', { hiveId })}
        />
        <ButtonRow>
          <Button
            label="Delete"
            subject={name}
            variant="danger"
            flex={1}
            onPress={() => navigation.navigate('DeleteHive', { hiveId })}
          />
          <Button
            label="Restore"
            subject={name}
            variant="secondary"
            flex={1}
            onPress={() => handleRestore(hive)}
          />
        </ButtonRow>
      </View>
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={TITLE} onBack={() => navigation.goBack()} />}
      footer={hasFailed && <SaveErrorBanner onRetry={retrySave} />}
    >
      <List
        data={archivedHives}
        renderItem={renderHive}
        ListEmptyComponent={
          <MessageView
            illustration={<HexagonIcon name={TOPIC_ICONS.archive} />}
            title="No archived hives"
            message="When a colony is gone, archive it from Edit hive to keep its history here."
          />
        }
      />
      {/* After a restore, the next hive's button moves under the finger. */}
      <DoubleTapGuard key={archivedHives.length} />
    </Screen>
  );
}
