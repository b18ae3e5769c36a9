import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FadeIn } from './FadeIn';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useTheme } from '../theme/ThemeProvider';

/** Clears a screen's footer buttons. */
const BOTTOM_OFFSET = 96;

export function Toast({ message }: { message: string }): ReactNode {
  const { tw } = useTheme();
  const { bottom } = useSafeAreaInsets();
  useAnnouncement(message);
  return (
    <View
      style={[
        tw`absolute inset-x-4 items-center`,
        { bottom: bottom + BOTTOM_OFFSET, pointerEvents: 'none' },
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
