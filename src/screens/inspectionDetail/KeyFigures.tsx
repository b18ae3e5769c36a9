import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { useSettings } from '../../context/SettingsProvider';
import { formatNumber, formatPercent } from '../../domain/formatting';
import { INSPECTION_FIELD_LABELS } from '../../domain/labels';
import type { Inspection } from '../../domain/types';
import { calculateInfestationRate, isRateHigh } from '../../domain/varroa';
import type { Topic } from '../../theme/palette';
import { useTheme } from '../../theme/ThemeProvider';

function Figure({
  value,
  label,
  topic,
}: {
  value: string;
  label: string;
  topic: Topic;
}): ReactNode {
  const { tw, isStacked } = useTheme();
  return (
    <View
      accessible
      style={tw.style(
        'items-center rounded-choice px-1 py-3',
        `bg-${topic}Container`,
        !isStacked && 'flex-1',
      )}
    >
      <Text variant="headline" color={topic}>
        {value}
      </Text>
      <Text variant="caption" color={topic} classes="text-center">
        {label}
      </Text>
    </View>
  );
}

/** Strength, honey, and the mite rate or else the brood frames. A quick visit has none. */
export function KeyFigures({ inspection }: { inspection: Inspection }): ReactNode {
  const { tw, isStacked } = useTheme();
  const { miteThreshold } = useSettings();
  const { strength, honeyFrames, broodFrames } = inspection;
  if (strength === null || honeyFrames === null) return null;
  const rate = calculateInfestationRate(inspection);
  const isHigh = rate !== null && isRateHigh(rate, miteThreshold);
  return (
    <View style={tw.style('gap-2', !isStacked && 'flex-row')}>
      <Figure value={formatNumber(strength)} label="Strength" topic="strength" />
      <Figure
        value={formatNumber(honeyFrames)}
        label={INSPECTION_FIELD_LABELS.honeyFrames}
        topic="honey"
      />
      {rate !== null && (
        <Figure
          value={formatPercent(rate)}
          label={isHigh ? 'Mites, high' : 'Mites'}
          topic={isHigh ? 'danger' : 'varroa'}
        />
      )}
      {rate === null && broodFrames !== null && (
        <Figure
          value={formatNumber(broodFrames)}
          label={INSPECTION_FIELD_LABELS.broodFrames}
          topic="brood"
        />
      )}
    </View>
  );
}
