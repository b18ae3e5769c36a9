import { use, useEffect, useRef, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';

import type { Topic } from '../../theme/palette';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon } from '../Icon';
import { ScrollTargetContext } from '../ScrollBody';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';

export function FieldError({ message }: { message: string }): ReactNode {
  const { tw } = useTheme();
  const scrollTargets = use(ScrollTargetContext);
  const viewRef = useRef<View>(null);
  useAnnouncement(message);
  useEffect(
    () => (viewRef.current ? scrollTargets?.registerError(viewRef.current) : undefined),
    [scrollTargets],
  );
  return (
    <View ref={viewRef} accessible role="alert" style={tw`flex-row items-center gap-1.5`}>
      <Icon name="alert-circle" size={18} color="danger" />
      <Text variant="caption" color="danger" classes="flex-1">
        {message}
      </Text>
    </View>
  );
}

interface FieldProps {
  /** Absent when the screen's heading already names the field. */
  label?: string;
  topic?: Topic;
  isOptional?: boolean;
  /** A few words at the end of the label's line. */
  hint?: string;
  error?: string;
  ref?: Ref<View>;
  children: ReactNode;
}

/** A control with its label above it and its error below it. */
export function Field({
  label,
  topic,
  isOptional,
  hint,
  error,
  ref,
  children,
}: FieldProps): ReactNode {
  const { tw } = useTheme();
  return (
    <View ref={ref} collapsable={false} style={tw`gap-2`}>
      {label !== undefined && (
        <View style={tw`flex-row flex-wrap items-baseline gap-x-1.5`}>
          <Text variant="label" color={topic} classes="shrink">
            {label}
          </Text>
          {isOptional && (
            <Text variant="caption" color="textMuted">
              optional
            </Text>
          )}
          {hint !== undefined && (
            <Text variant="caption" color="textMuted" classes="ml-auto shrink">
              {hint}
            </Text>
          )}
        </View>
      )}
      {children}
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}
