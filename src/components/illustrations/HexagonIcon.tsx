import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Topic } from '../../theme/palette';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon, type IconName } from '../Icon';
import { createHexagonPath } from './hexagon';

const SIZE = 112;
const HEXAGON_PATH = createHexagonPath(SIZE / 2, SIZE / 2, 48);

/** The illustration of an empty or error state. */
export function HexagonIcon({ name, topic }: { name: IconName; topic?: Topic }): ReactNode {
  const { tw, colors } = useTheme();
  const fill = topic ? colors[`${topic}Container`] : colors.surfaceSelected;
  return (
    <View style={[tw`items-center justify-center`, { width: SIZE, height: SIZE }]}>
      <Svg aria-hidden width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Path d={HEXAGON_PATH} fill={fill} stroke={fill} strokeWidth={14} strokeLinejoin="round" />
      </Svg>
      <Icon name={name} size={44} color={topic} />
    </View>
  );
}
