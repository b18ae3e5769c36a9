import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { useTheme } from '../theme/ThemeProvider';

interface MessageViewProps {
  illustration: ReactNode;
  title: string;
  message: string;
  /** The action that leads out of this state. */
  children?: ReactNode;
}

/** An empty or error state, centred in the space that it is given. */
export function MessageView({
  illustration,
  title,
  message,
  children,
}: MessageViewProps): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`grow items-center justify-center gap-6 px-4 py-8`}>
      {illustration}
      <View style={tw`w-full max-w-76 gap-2`}>
        <Text role="heading" variant="headline" classes="text-center">
          {title}
        </Text>
        <Text variant="body" color="textMuted" classes="text-center">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}
