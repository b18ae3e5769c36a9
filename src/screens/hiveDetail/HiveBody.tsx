import { useCallback, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { HistoryEntry } from './HistoryEntry';
import { HiveStatusCard } from './HiveStatusCard';
import { MiteCard } from './MiteCard';
import { TrendCard } from './TrendCard';
import { HexagonIcon } from '../../components/illustrations/HexagonIcon';
import { List } from '../../components/List';
import { LoadStatus } from '../../components/LoadStatus';
import { MessageView } from '../../components/MessageView';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { TOPIC_ICONS } from '../../components/topicIcons';
import { listMiteSamples, listVisits } from '../../db/historyRepository';
import { formatCount, joinDetails } from '../../domain/formatting';
import { NO_VISITS } from '../../domain/labels';
import { describeQueen } from '../../domain/queen';
import type { Inspection } from '../../domain/types';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useQuery } from '../../hooks/useQuery';
import type { HiveOverview } from '../../services/hiveOverview';
import { useTheme } from '../../theme/ThemeProvider';
import { AlertsOffBanner } from '../shared/AlertsOffBanner';

/** The cards above the history fill most of the first screen. */
const INITIAL_ENTRY_COUNT = 2;

function renderVisit({ item }: { item: Inspection }): ReactElement {
  return <HistoryEntry visit={item} />;
}

interface HiveBodyProps {
  overview: HiveOverview;
  nextHiveButton: ReactNode;
}

/** The status and trends are painted first. The mite chart and history below them load next. */
export function HiveBody({ overview, nextHiveButton }: HiveBodyProps): ReactNode {
  const { tw } = useTheme();
  const { hive, visitCount, trendPoints } = overview;
  const hiveId = hive.id;
  const miteSamples = useQuery(useCallback((sql) => listMiteSamples(sql, hiveId), [hiveId]));
  const history = usePagedQuery(
    useCallback((sql, page) => listVisits(sql, hiveId, page), [hiveId]),
  );
  const description = joinDetails([
    hive.yardName,
    hive.queenYear !== null && describeQueen(hive.queenYear),
    hive.note,
  ]);

  const listHeader = (
    <View style={tw`gap-3 pb-3`}>
      {description !== '' && (
        <Text variant="caption" color="textMuted" classes="px-1">
          {description}
        </Text>
      )}
      {hive.status === 'active' && <AlertsOffBanner />}
      {nextHiveButton}
      <HiveStatusCard overview={overview} />
      <TrendCard points={trendPoints} />
      {miteSamples.data && <MiteCard samples={miteSamples.data} />}
      {miteSamples.hasFailed && <LoadStatus {...miteSamples} />}
      {history.data && visitCount > 0 && (
        <SectionHeading title="History" detail={formatCount(visitCount, 'visit')} />
      )}
    </View>
  );
  const emptyView =
    visitCount === 0 ? (
      <MessageView
        illustration={<HexagonIcon name={TOPIC_ICONS.hive} />}
        title={NO_VISITS}
        message="Start an inspection when you next open this hive."
      />
    ) : (
      <LoadStatus {...history} />
    );

  return (
    <List
      data={history.data}
      renderItem={renderVisit}
      initialNumToRender={INITIAL_ENTRY_COUNT}
      onEndReached={history.loadNextPage}
      ListHeaderComponent={listHeader}
      ListEmptyComponent={emptyView}
    />
  );
}
