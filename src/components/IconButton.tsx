import type { ReactNode } from 'react';
import type { PressableProps } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { useTheme } from '../theme/ThemeProvider';

interface IconButtonProps extends Pick<PressableProps, 'onLongPress' | 'onPressOut'> {
  icon: IconName;
  label: string;
  onPress: () => void;
  isFilled?: boolean;
}

export function IconButton({
  icon,
  label,
  isFilled,
  onPress,
  onLongPress,
  onPressOut,
}: IconButtonProps): ReactNode {
  const { tw } = useTheme();
  const handlePress = useLatestCallback(() => onPress());
  return (
    <Touchable
      label={label}
      onPress={handlePress}
      onLongPress={onLongPress}
      onPressOut={onPressOut}
      style={tw.style(
        'h-touch w-touch items-center justify-center rounded-full',
        isFilled && 'bg-surfaceRaised',
      )}
    >
      <Icon name={icon} size={26} />
    </Touchable>
  );
}
