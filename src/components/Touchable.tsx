import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type ViewStyle } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** The accessible name. It starts with the visible label, so that voice control can match it. */
  label: string;
  style?: ViewStyle;
  children: ReactNode;
}

/** The base of every control: a glove-sized target that shows when it is pressed. */
export function Touchable({
  label,
  style,
  role = 'button',
  ...pressableProps
}: TouchableProps): ReactNode {
  const { tw } = useTheme();
  return (
    <Pressable
      {...pressableProps}
      role={role}
      aria-label={label}
      style={({ pressed }) => [
        tw.style(
          'min-h-touch min-w-touch',
          pressed && 'opacity-60',
          pressableProps.disabled && 'opacity-40',
        ),
        style,
      ]}
    />
  );
}
