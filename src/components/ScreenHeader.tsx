import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { ACTION_LABELS } from '../domain/labels';
import { useTheme } from '../theme/ThemeProvider';

/** A longer title would take more than two lines at the headline size. */
const MAX_HEADLINE_LENGTH = 24;

interface ScreenHeaderProps {
  title: string;
  onBack: () => void;
  /** A form is closed, where other screens go back. */
  isForm?: boolean;
  /** The title names the context, and the body has the main heading. */
  isTitleSmall?: boolean;
  action?: ReactNode;
}

export function ScreenHeader({
  title,
  onBack,
  isForm,
  isTitleSmall,
  action,
}: ScreenHeaderProps): ReactNode {
  const { tw, isNarrow, isStacked } = useTheme();
  const isLong = title.length > MAX_HEADLINE_LENGTH;
  const shortTitleVariant = isTitleSmall || isNarrow ? 'title' : 'headline';
  return (
    <View style={tw`flex-row items-center gap-1 px-1 pb-2`}>
      <IconButton
        icon={isForm ? 'close' : 'arrow-left'}
        label={isForm ? 'Close' : ACTION_LABELS.goBack}
        onPress={onBack}
      />
      <Text
        role="heading"
        variant={isLong ? 'label' : shortTitleVariant}
        numberOfLines={isStacked ? 2 : 3}
        classes="flex-1"
      >
        {title}
      </Text>
      {action}
    </View>
  );
}
