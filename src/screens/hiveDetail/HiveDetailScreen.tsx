import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { HiveBody } from './HiveBody';
import { NextHiveButton } from './NextHiveButton';
import { Button, ButtonRow } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { LoadStatus } from '../../components/LoadStatus';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TOPIC_ICONS } from '../../components/topicIcons';
import { useToday } from '../../context/TodayProvider';
import { INSPECTION_KIND_LABELS, SCREEN_TITLES } from '../../domain/labels';
import { useCachedQuery } from '../../hooks/useQuery';
import type { ScreenProps } from '../../navigation/routes';
import { createHiveOverviewQuery } from '../../services/hiveOverview';
import { useTheme } from '../../theme/ThemeProvider';
import { useStartInspection } from '../shared/useStartInspection';

function HiveDetail({ navigation, route }: ScreenProps<'HiveDetail'>): ReactNode {
  const { hiveId, finishedInspectionId } = route.params;
  const { tw } = useTheme();
  const today = useToday();
  const isJustInspected = finishedInspectionId !== undefined;
  const query = useCachedQuery(
    useMemo(
      () => createHiveOverviewQuery({ hiveId, today, isJustInspected }),
      [hiveId, isJustInspected, today],
    ),
  );
  const { startInspection, draftPrompt } = useStartInspection();
  const overview = query.data;
  const isActive = overview?.hive.status === 'active';
  const nextHive = overview?.nextHive;

  const headerActions = overview && (
    <View style={tw`flex-row`}>
      {overview.visitCount > 0 && (
        <IconButton
          icon={TOPIC_ICONS.print}
          label={SCREEN_TITLES.hiveReport}
          onPress={() => navigation.navigate('HiveReport', { hiveId })}
        />
      )}
      {isActive && (
        <IconButton
          icon="pencil-outline"
          label={SCREEN_TITLES.editHive}
          onPress={() => navigation.navigate('HiveForm', { hiveId })}
        />
      )}
    </View>
  );
  const nextHiveButton = nextHive && (
    <NextHiveButton hiveName={nextHive.name} onPress={() => startInspection(nextHive.id)} />
  );
  const footer = isActive && (
    <ButtonRow>
      <Button
        label={INSPECTION_KIND_LABELS.quick}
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
        <ScreenHeader
          title={overview?.hive.name ?? ''}
          onBack={() => navigation.goBack()}
          action={headerActions}
        />
      }
      footer={footer}
    >
      {overview ? (
        <HiveBody overview={overview} nextHiveButton={nextHiveButton} />
      ) : (
        <LoadStatus {...query} />
      )}
      {draftPrompt}
    </Screen>
  );
}

/** A round reuses this route for each hive, so the key resets its data and scroll position. */
export function HiveDetailScreen(props: ScreenProps<'HiveDetail'>): ReactNode {
  const { hiveId, finishedInspectionId } = props.route.params;
  return <HiveDetail key={finishedInspectionId ?? hiveId} {...props} />;
}
