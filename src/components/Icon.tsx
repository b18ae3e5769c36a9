import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName, Topic } from '../theme/palette';
import { useTheme } from '../theme/ThemeProvider';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 24, color = 'text' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}

export function IconBadge({ name, topic }: { name: IconName; topic?: Topic }): ReactNode {
  const { tw } = useTheme();
  return (
    <View
      style={tw.style(
        'h-10 w-10 items-center justify-center rounded-full',
        topic ? `bg-${topic}Container` : 'bg-surfaceRaised',
      )}
    >
      <Icon name={name} size={22} color={topic} />
    </View>
  );
}
