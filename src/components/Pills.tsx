import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import type { Topic } from '../theme/palette';
import { useTheme } from '../theme/ThemeProvider';

export interface Pill {
  label: string;
  topic: Topic;
  icon?: IconName;
}

export function Pills({ pills }: { pills: readonly Pill[] }): ReactNode {
  const { tw } = useTheme();
  if (pills.length === 0) return null;
  return (
    <View style={tw`flex-row flex-wrap gap-1.5`}>
      {pills.map(({ label, topic, icon }, index) => (
        <View
          key={index}
          style={tw.style(
            'max-w-full flex-row items-center gap-1 rounded-choice px-2.5 py-[3px]',
            `bg-${topic}Container`,
          )}
        >
          {icon && <Icon name={icon} size={16} color={topic} />}
          <Text variant="captionStrong" color={topic} classes="shrink">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
