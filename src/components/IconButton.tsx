import type { ReactNode } from 'react';
import type { PressableProps } from 'react-native';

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
  onPress,
  isFilled,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const { tw } = useTheme();
  return (
    <Touchable
      {...touchableProps}
      onPress={() => onPress()}
      style={tw.style(
        'h-touch w-touch items-center justify-center rounded-full',
        isFilled && 'bg-surfaceRaised',
      )}
    >
      <Icon name={icon} size={26} />
    </Touchable>
  );
}
