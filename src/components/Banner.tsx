import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';
import type { Topic } from '../theme/palette';
import { useTheme } from '../theme/ThemeProvider';

export const SAVE_ERROR_MESSAGE = "Couldn't save — storage may be full";

interface BannerProps {
  icon: IconName;
  topic?: Topic;
  title: string;
  detail?: string;
  /** The banner reports the outcome of the user's action, so a screen reader speaks it. */
  isAlert?: boolean;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

export function Banner({
  icon,
  topic,
  title,
  detail,
  isAlert,
  action,
  onDismiss,
}: BannerProps): ReactNode {
  const { tw, isNarrow, isStacked } = useTheme();
  useAnnouncement(isAlert ? [title, detail].filter(Boolean).join('. ') : '');
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={tw.style(
        'min-h-16 flex-row items-center justify-between gap-x-3 rounded-choice px-4',
        isStacked && 'flex-wrap',
        onDismiss && 'pr-0',
        topic ? `bg-${topic}Container` : 'bg-surfaceRaised',
      )}
    >
      {!isNarrow && <Icon name={icon} color={topic} />}
      <View style={tw.style('py-3', isStacked ? 'w-full' : 'flex-1')}>
        <Text variant="label" color={topic}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" color={topic}>
            {detail}
          </Text>
        ) : null}
      </View>
      {action && (
        <Touchable
          label={action.label}
          onPress={() => action.onPress()}
          style={tw.style('justify-center', onDismiss && '-mr-3')}
        >
          <Text
            variant={detail ? 'captionStrong' : 'label'}
            color={topic}
            classes="text-center underline"
          >
            {action.label}
          </Text>
        </Touchable>
      )}
      {onDismiss && <IconButton icon="close" label="Dismiss" onPress={onDismiss} />}
    </View>
  );
}

export function SaveErrorBanner({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <Banner
      isAlert
      icon="alert-circle"
      topic="danger"
      title={SAVE_ERROR_MESSAGE}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
