import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconBadge, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useToday } from '../../context/TodayProvider';
import {
  calculateTrend,
  describeTrend,
  TREND_LABELS,
  type TrendDirection,
  type TrendPoint,
} from '../../domain/trend';
import type { Topic } from '../../theme/palette';
import { useTheme } from '../../theme/ThemeProvider';

const TREND_BADGES: Record<TrendDirection, { name: IconName; topic?: Topic }> = {
  buildingUp: { name: 'trending-up', topic: 'strength' },
  declining: { name: 'trending-down', topic: 'danger' },
  storingHoney: { name: 'trending-up', topic: 'honey' },
  usingStores: { name: 'trending-down', topic: 'honey' },
  steady: { name: 'trending-neutral' },
};

export function TrendHeading({ points }: { points: TrendPoint[] }): ReactNode {
  const { tw } = useTheme();
  const today = useToday();
  const trend = calculateTrend(points);
  return (
    <View accessible style={tw`flex-row items-center gap-3`}>
      {trend ? (
        <>
          <IconBadge {...TREND_BADGES[trend.direction]} />
          <View style={tw`flex-1`}>
            <Text variant="title">{TREND_LABELS[trend.direction]}</Text>
            <Text variant="caption" color="textMuted">
              {describeTrend(trend, today)}
            </Text>
          </View>
        </>
      ) : (
        <>
          <IconBadge name="chart-line" />
          <Text variant="label" classes="flex-1">
            Trends appear after two inspections
          </Text>
        </>
      )}
    </View>
  );
}
