import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { TOPIC_ICONS } from '../../components/topicIcons';
import { useSettings } from '../../context/SettingsProvider';
import { formatCount, formatPercent } from '../../domain/formatting';
import { INFESTATION_RATE } from '../../domain/labels';
import {
  calculateInfestationRate,
  isRateHigh,
  requiresSampleSize,
  type MiteCount,
} from '../../domain/varroa';
import { useTheme } from '../../theme/ThemeProvider';

interface ResultCardProps {
  title: string;
  figure: string;
  detail: string;
  isHigh?: boolean;
}

function ResultCard({ title, figure, detail, isHigh }: ResultCardProps): ReactNode {
  const { tw } = useTheme();
  const topic = isHigh ? 'danger' : 'varroa';
  return (
    <View accessible style={tw.style('rounded-card p-5', `bg-${topic}Container`)}>
      <Text variant="label" color={topic}>
        {title}
      </Text>
      <View style={tw`flex-row flex-wrap items-center justify-between gap-x-3`}>
        <Text variant="display" color={topic} classes="tabular-nums">
          {figure}
        </Text>
        {isHigh && (
          <View style={tw`flex-row items-center gap-1.5`}>
            <Icon name={TOPIC_ICONS.warning} size={26} color={topic} />
            <Text variant="title" color={topic}>
              High
            </Text>
          </View>
        )}
      </View>
      <Text variant="caption" color={topic}>
        {detail}
      </Text>
    </View>
  );
}

export function MiteResult({ count }: { count: MiteCount }): ReactNode {
  const { miteThreshold } = useSettings();
  const { varroaMethod, mitesCounted, sampleSize } = count;
  if (mitesCounted === null) return null;
  const mites = formatCount(mitesCounted, 'mite');
  if (!requiresSampleSize(varroaMethod)) {
    return (
      <ResultCard title="Mite drop" figure={mites} detail="A board gives a count, not a rate" />
    );
  }
  const rate = calculateInfestationRate(count);
  if (rate === null || sampleSize === null) return null;
  return (
    <ResultCard
      title={INFESTATION_RATE}
      figure={formatPercent(rate)}
      detail={`${mites} in ${formatCount(sampleSize, 'bee')}`}
      isHigh={isRateHigh(rate, miteThreshold)}
    />
  );
}
