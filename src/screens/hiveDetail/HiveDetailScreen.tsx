import { useCallback, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { HistoryEntry } from './HistoryEntry';
import { HiveStatusCard } from './HiveStatusCard';
import { MiteCard } from './MiteCard';
import { NextHiveButton } from './NextHiveButton';
import { TrendCard } from './TrendCard';
import { Button, ButtonRow } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { HexagonIcon } from '../../components/illustrations/HexagonIcon';
import { List } from '../../components/List';
import { MessageView } from '../../components/MessageView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { TOPIC_ICONS } from '../../components/topicIcons';
import { useToday } from '../../context/TodayProvider';
import { listVisits } from '../../db/historyRepository';
import { formatCount, joinDetails } from '../../domain/formatting';
import { describeQueen } from '../../domain/queen';
import type { Inspection } from '../../domain/types';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useQuery } from '../../hooks/useQuery';
import type { ScreenProps } from '../../navigation/routes';
import { loadHiveOverview } from '../../services/hiveOverview';
import { useTheme } from '../../theme/ThemeProvider';
import { AlertsOffBanner } from '../shared/AlertsOffBanner';
import { PendingScreen } from '../shared/PendingRoutes';
import { useStartInspection } from '../shared/useStartInspection';

/** The cards above the history fill most of the first screen. */
const INITIAL_ENTRY_COUNT = 2;

function renderVisit({ item }: { item: Inspection }): ReactElement {
  return <HistoryEntry visit={item} />;
}

function HiveDetail({ navigation, route }: ScreenProps<'HiveDetail'>): ReactNode {
  const { hiveId, hasJustFinished } = route.params;
  const { tw } = useTheme();
  const today = useToday();
  const overview = useQuery(
    useCallback((sql) => loadHiveOverview(sql, hiveId, today), [hiveId, today]),
  );
  const history = usePagedQuery(
    useCallback((sql, page) => listVisits(sql, hiveId, page), [hiveId]),
  );
  const { startInspection, draftPrompt } = useStartInspection();
  if (!overview.data) return <PendingScreen query={overview} />;
  if (!history.data) return <PendingScreen query={history} />;

  const { hive, visitCount, trendPoints, miteSamples, nextHive } = overview.data;
  const isActive = hive.status === 'active';
  const description = joinDetails([
    hive.yardName,
    hive.queenYear !== null && describeQueen(hive.queenYear),
    hive.note,
  ]);

  const headerActions = (
    <View style={tw`flex-row`}>
      {visitCount > 0 && (
        <IconButton
          icon={TOPIC_ICONS.print}
          label="Hive record"
          onPress={() => navigation.navigate('HiveReport', { hiveId })}
        />
      )}
      {isActive && (
        <IconButton
          icon="pencil-outline"
          label="Edit hive"
          onPress={() => navigation.navigate('HiveForm', { hiveId })}
        />
      )}
    </View>
  );
  const listHeader = (
    <View style={tw`gap-3 pb-3`}>
      {description !== '' && (
        <Text variant="caption" color="textMuted" classes="px-1">
          {description}
        </Text>
      )}
      {isActive && <AlertsOffBanner />}
      {hasJustFinished && nextHive && (
        <NextHiveButton hiveName={nextHive.name} onPress={() => startInspection(nextHive.id)} />
      )}
      <HiveStatusCard overview={overview.data} />
      <TrendCard points={trendPoints} />
      <MiteCard samples={miteSamples} />
      {visitCount > 0 && (
        <SectionHeading title="History" detail={formatCount(visitCount, 'visit')} />
      )}
    </View>
  );
  const footer = isActive && (
    <ButtonRow>
      <Button
        label="Quick visit"
        variant="secondary"
        size="footer"
        flex={1}
        onPress={() => navigation.navigate('QuickVisit', { hiveId })}
      />
      <Button
        label="Start inspection"
        icon={TOPIC_ICONS.inspect}
        size="footer"
        flex={1.7}
        onPress={() => startInspection(hiveId)}
      />
    </ButtonRow>
  );

  return (
    <Screen
      header={
        <ScreenHeader title={hive.name} onBack={() => navigation.goBack()} action={headerActions} />
      }
      footer={footer}
    >
      <List
        data={history.data}
        renderItem={renderVisit}
        initialNumToRender={INITIAL_ENTRY_COUNT}
        onEndReached={history.loadNextPage}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <MessageView
            illustration={<HexagonIcon name={TOPIC_ICONS.hive} />}
            title="No visits yet"
            message="Start an inspection when you next open this hive."
          />
        }
      />
      {draftPrompt}
    </Screen>
  );
}

/** A round reuses this route for each hive, so the key resets its data and scroll position. */
export function HiveDetailScreen(props: ScreenProps<'HiveDetail'>): ReactNode {
  const { hiveId, hasJustFinished } = props.route.params;
  return <HiveDetail key={`${hiveId}:${hasJustFinished}`} {...props} />;
}
