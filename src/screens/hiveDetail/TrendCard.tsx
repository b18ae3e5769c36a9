import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { TrendHeading } from './TrendHeading';
import { useChartSelection } from './useChartSelection';
import { Card, Divider } from '../../components/Card';
import { ChartDates } from '../../components/charts/ChartDates';
import { TrendChart } from '../../components/charts/TrendChart';
import { calculateZeroBasedTicks, STRENGTH_TICKS } from '../../domain/chartGeometry';
import { pluralizeNoun } from '../../domain/formatting';
import { CHART_TITLES, STRENGTH_UNIT } from '../../domain/labels';
import type { TrendPoint } from '../../domain/trend';

export const TrendCard = memo(function TrendCard({ points }: { points: TrendPoint[] }): ReactNode {
  const { selection, dateLabels } = useChartSelection(points);
  const honeyValues = points.map(({ honeyFrames }) => honeyFrames);
  return (
    <Card>
      <TrendHeading points={points} />
      {points.length > 0 && (
        <>
          <Divider />
          <TrendChart
            {...selection}
            title={CHART_TITLES.strength}
            topic="strength"
            values={points.map(({ strength }) => strength)}
            ticks={STRENGTH_TICKS}
            unit={STRENGTH_UNIT}
          />
          <Divider />
          <View>
            <TrendChart
              {...selection}
              title={CHART_TITLES.honey}
              topic="honey"
              values={honeyValues}
              ticks={calculateZeroBasedTicks(honeyValues)}
              unit={pluralizeNoun(honeyValues[selection.selectedIndex] ?? null, 'frame')}
            />
            <ChartDates labels={dateLabels} />
          </View>
        </>
      )}
    </Card>
  );
});
