import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FadeIn } from './FadeIn';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useTheme } from '../theme/ThemeProvider';

// These clear a screen's footer buttons, in one row and in two.
const BOTTOM_OFFSET = 96;
const STACKED_BOTTOM_OFFSET = 168;

export function Toast({ message }: { message: string }): ReactNode {
  const { tw, isStacked } = useTheme();
  const { bottom } = useSafeAreaInsets();
  useAnnouncement(message);
  return (
    <View
      style={[
        tw`absolute inset-x-4 items-center`,
        {
          bottom: bottom + (isStacked ? STACKED_BOTTOM_OFFSET : BOTTOM_OFFSET),
          pointerEvents: 'none',
        },
      ]}
    >
      <FadeIn
        style={tw`max-w-full flex-row items-center gap-2 rounded-choice bg-primary px-4 py-3`}
      >
        <Icon name="check-circle" color="onPrimary" />
        <Text variant="label" color="onPrimary" classes="shrink">
          {message}
        </Text>
      </FadeIn>
    </View>
  );
}
