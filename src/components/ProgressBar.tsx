import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useTheme } from '../theme/ThemeProvider';

/** `fraction` is the completed part of a long operation, from 0 to 1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const { tw } = useTheme();
  const percent = Math.round(fraction * 100);
  useAnnouncement(label);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={tw`gap-2 rounded-choice border border-divider bg-surface px-4 py-3`}
    >
      <View style={tw`flex-row justify-between gap-3`}>
        <Text variant="label" classes="shrink">
          {label}
        </Text>
        <Text variant="label" color="textMuted" classes="tabular-nums">{`${percent}%`}</Text>
      </View>
      <View style={tw`h-2 overflow-hidden rounded-full bg-surfaceSelected`}>
        <View style={[tw`h-2 rounded-full bg-primary`, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}
