import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { NOT_RECORDED } from '../domain/labels';
import { useTheme } from '../theme/ThemeProvider';

export interface Detail {
  label: string;
  /** Null reads "Not recorded". */
  value: string | null;
}

export function formatSpokenDetails(details: readonly Detail[]): string {
  return details.map(({ label, value }) => `${label}: ${value ?? NOT_RECORDED}`).join(', ');
}

/** Label and value pairs. A value that does not fit beside its label wraps below it. */
export function DetailList({ details }: { details: readonly Detail[] }): ReactNode {
  const { tw } = useTheme();
  return details.map(({ label, value }, index) => (
    <View key={index} style={tw`flex-row flex-wrap justify-between gap-x-4`}>
      <Text variant="body" color="textMuted" classes="max-w-full">
        {label}
      </Text>
      <Text
        variant={value === null ? 'body' : 'label'}
        color={value === null ? 'textMuted' : 'text'}
        classes="max-w-full"
      >
        {value ?? NOT_RECORDED}
      </Text>
    </View>
  ));
}
