import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { useTheme } from '../theme/ThemeProvider';

export function SectionHeading({ title, detail }: { title: string; detail?: string }): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row flex-wrap items-center justify-between gap-x-3 px-1 pt-1`}>
      <Text role="heading" variant="title" classes="shrink">
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}
