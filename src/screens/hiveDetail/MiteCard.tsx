import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useChartSelection } from './useChartSelection';
import { Card } from '../../components/Card';
import { ChartDates } from '../../components/charts/ChartDates';
import { TrendChart } from '../../components/charts/TrendChart';
import { Text } from '../../components/Text';
import { useSettings } from '../../context/SettingsProvider';
import type { MiteSample } from '../../db/historyRepository';
import { calculateZeroBasedTicks } from '../../domain/chartGeometry';
import { formatPercent } from '../../domain/formatting';
import { CHART_TITLES } from '../../domain/labels';
import { calculateInfestationRate, isRateHigh } from '../../domain/varroa';

export const MiteCard = memo(function MiteCard({ samples }: { samples: MiteSample[] }): ReactNode {
  const { miteThreshold } = useSettings();
  const { selection, dateLabels } = useChartSelection(samples);
  if (samples.length < 2) return null;
  const rates = samples.flatMap((sample) => calculateInfestationRate(sample) ?? []);
  const isSelectedRateHigh = isRateHigh(rates[selection.selectedIndex] ?? 0, miteThreshold);
  return (
    <Card>
      <View>
        <TrendChart
          {...selection}
          title={CHART_TITLES.mites}
          topic="varroa"
          values={rates}
          ticks={calculateZeroBasedTicks([...rates, miteThreshold])}
          formatValue={formatPercent}
          unit={isSelectedRateHigh ? 'high' : ''}
          threshold={miteThreshold}
        />
        <ChartDates labels={dateLabels} />
      </View>
      <Text
        variant="caption"
        color="textMuted"
      >{`The dashed line is your ${miteThreshold}% threshold.`}</Text>
    </Card>
  );
});
