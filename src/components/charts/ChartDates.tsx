import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { Text } from '../Text';
import { AXIS_WIDTH } from './TrendChart';

/** The first, middle and last of `labels`, under the points of the charts above. */
export function ChartDates({ labels }: { labels: readonly string[] }): ReactNode {
  const { tw, isNarrow } = useTheme();
  const lastIndex = labels.length - 1;
  const middleIndex = Math.floor(lastIndex / 2);
  // With four points the middle label would be too close to the first.
  const hasMiddleLabel = lastIndex > 1 && lastIndex !== 3 && !isNarrow;
  const renderLabel = (index: number): ReactNode => (
    <Text
      variant="compact"
      color="textMuted"
      classes={index > 0 && index === lastIndex ? 'shrink text-right' : 'shrink'}
    >
      {labels[index]}
    </Text>
  );
  return (
    <View
      style={[
        tw.style('flex-row gap-3', lastIndex === 0 ? 'justify-center' : 'justify-between'),
        { marginLeft: AXIS_WIDTH },
      ]}
    >
      {renderLabel(0)}
      {hasMiddleLabel && (
        <View
          style={[
            tw`absolute -ml-12 w-24 items-center`,
            { left: `${(middleIndex / lastIndex) * 100}%` },
          ]}
        >
          {renderLabel(middleIndex)}
        </View>
      )}
      {lastIndex > 0 && renderLabel(lastIndex)}
    </View>
  );
}
