import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { TOPIC_ICONS } from '../../../components/topicIcons';
import { Touchable } from '../../../components/Touchable';
import { useToday } from '../../../context/TodayProvider';
import { formatDate } from '../../../domain/formatting';
import type { Inspection } from '../../../domain/types';
import { useTheme } from '../../../theme/ThemeProvider';

/** Two lines until it is tapped, so that a long note does not push the choices off the screen. */
export function PreviousNote({
  inspection: { inspectedOn, notes },
}: {
  inspection: Inspection;
}): ReactNode {
  const { tw } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const title = `Your note from ${formatDate(inspectedOn, useToday())}`;
  return (
    <Touchable
      label={`${title}, ${notes}`}
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={tw`flex-row items-center gap-3 rounded-choice bg-surfaceRaised px-4 py-2.5`}
    >
      <Icon name={TOPIC_ICONS.notes} />
      <View style={tw`flex-1`}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" numberOfLines={isExpanded ? undefined : 2}>
          {notes}
        </Text>
      </View>
    </Touchable>
  );
}
