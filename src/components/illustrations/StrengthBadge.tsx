import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { NUMBER_RULES } from '../../domain/limits';
import { useTheme } from '../../theme/ThemeProvider';
import { Text } from '../Text';
import { createHexagonPath } from './hexagon';

const SIZE = 56;
const RADIUS = 25.5;
const PERIMETER = RADIUS * 6;
const OUTLINE = {
  d: createHexagonPath(SIZE / 2, SIZE / 2, RADIUS),
  fill: 'none',
  strokeWidth: 5,
  strokeLinejoin: 'round',
  strokeLinecap: 'round',
} as const;

/** The strength score inside a hexagon whose outline fills in proportion to it. */
export function StrengthBadge({ strength }: { strength: number | null }): ReactNode {
  const { tw, colors, isStacked } = useTheme();
  return (
    <View style={[tw`items-center justify-center`, { width: SIZE, height: SIZE }]}>
      <Svg aria-hidden width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Path {...OUTLINE} stroke={colors.surfaceSelected} />
        {strength !== null && (
          <Path
            {...OUTLINE}
            stroke={colors.strengthAccent}
            strokeDasharray={[(PERIMETER * strength) / NUMBER_RULES.strength.max, PERIMETER]}
          />
        )}
      </Svg>
      <Text variant={isStacked ? 'captionStrong' : 'headline'}>{strength ?? '–'}</Text>
    </View>
  );
}
