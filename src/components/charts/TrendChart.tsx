import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import {
  calculateChartGeometry,
  createMarkerPath,
  findNearestIndex,
  scaleToY,
  type AxisTicks,
} from '../../domain/chartGeometry';
import { formatNumber, joinDetails } from '../../domain/formatting';
import type { Topic } from '../../theme/palette';
import { useTheme } from '../../theme/ThemeProvider';
import { TEXT_STYLES } from '../../theme/typography';
import { Text } from '../Text';
import { useHorizontalGesture } from '../useHorizontalGesture';

const HEIGHT = 100;
export const AXIS_WIDTH = 30;
/** Leaves room for the largest point at each edge. */
const PLOT_INSET = 9;
/** Screen and card padding, for a first frame that is drawn before layout has been measured. */
const ESTIMATED_MARGIN = 66;

export interface ChartSelection {
  selectedIndex: number;
  /** The date of the selected visit, once the user has touched a chart. */
  touchedDate?: string;
  onSelectIndex: (index: number) => void;
}

interface TrendChartProps extends ChartSelection {
  title: string;
  topic: Topic;
  /** Oldest first. */
  values: readonly number[];
  ticks: AxisTicks;
  formatValue?: (value: number) => string;
  /** Follows the selected value in the heading. */
  unit: string;
  threshold?: number;
}

export function TrendChart({
  title,
  topic,
  values,
  ticks,
  formatValue = formatNumber,
  unit,
  threshold,
  selectedIndex,
  touchedDate,
  onSelectIndex,
}: TrendChartProps): ReactNode {
  const { tw, colors } = useTheme();
  const [width, setWidth] = useState(useWindowDimensions().width - ESTIMATED_MARGIN);
  const area = {
    left: AXIS_WIDTH + PLOT_INSET,
    right: width - PLOT_INSET,
    top: PLOT_INSET,
    bottom: HEIGHT - PLOT_INSET,
  };
  const { points, linePath, areaPath } = calculateChartGeometry(values, ticks, area);
  const gestureProps = useHorizontalGesture((x) =>
    onSelectIndex(findNearestIndex(x, values.length, area)),
  );
  const markerPath = points
    .map((point, index) => createMarkerPath(point, index === selectedIndex ? 7 : 4.5))
    .join('');
  const accentColor = colors[`${topic}Accent`];
  const valueLabels = values.map((value) => formatValue(value));
  const createGridlinePath = (value: number): string =>
    `M${AXIS_WIDTH} ${scaleToY(value, ticks, area)}H${width}`;

  return (
    <View style={tw`gap-1`}>
      <View style={tw`flex-row flex-wrap items-baseline justify-between gap-x-3`}>
        <Text variant="label" color={topic}>
          {title}
        </Text>
        <View style={tw`flex-row items-baseline gap-1`}>
          <Text variant="headline" classes="tabular-nums">
            {valueLabels[selectedIndex]}
          </Text>
          <Text variant="caption" color="textMuted">
            {joinDetails([unit, touchedDate])}
          </Text>
        </View>
      </View>
      <View
        accessible
        role="img"
        aria-label={`${title}, oldest first: ${valueLabels.join(', ')}`}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
        {...gestureProps}
      >
        <View style={{ pointerEvents: 'none' }}>
          <Svg width="100%" height={HEIGHT}>
            <Path d={ticks.map(createGridlinePath).join('')} stroke={colors.divider} />
            {ticks.map((tick) => (
              <SvgText
                key={tick}
                x={AXIS_WIDTH - 8}
                y={scaleToY(tick, ticks, area) + 4.5}
                textAnchor="end"
                fontFamily={TEXT_STYLES.compact.fontFamily}
                fontSize={TEXT_STYLES.compact.fontSize}
                fill={colors.textMuted}
              >
                {tick}
              </SvgText>
            ))}
            <Path d={areaPath} fill={accentColor} fillOpacity={0.14} />
            {threshold !== undefined && (
              <Path
                testID="chart-threshold"
                d={createGridlinePath(threshold)}
                stroke={colors.dangerAccent}
                strokeWidth={1.5}
                strokeDasharray={[5, 4]}
              />
            )}
            <Path
              d={linePath}
              fill="none"
              stroke={accentColor}
              strokeWidth={3}
              strokeLinejoin="round"
            />
            {touchedDate !== undefined && (
              <Path
                d={`M${points[selectedIndex]?.x} ${area.top}V${area.bottom}`}
                stroke={colors.outline}
              />
            )}
            <Path
              testID="chart-points"
              d={markerPath}
              fill={accentColor}
              stroke={colors.surface}
              strokeWidth={2}
            />
          </Svg>
        </View>
      </View>
    </View>
  );
}
