import type { ReactNode } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { ColorName } from '../theme/palette';
import { useTheme } from '../theme/ThemeProvider';

const VARIANTS = {
  primary: { classes: 'bg-primary', color: 'onPrimary' },
  secondary: { classes: 'border border-outline', color: 'text' },
  danger: { classes: 'border border-outline', color: 'danger' },
  plain: { classes: '', color: 'text' },
} satisfies Record<string, { classes: string; color: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'footer';
  icon?: IconName;
  /** Completes the accessible name where several buttons share a label. */
  subject?: string;
  /** The button's share of the width of a `ButtonRow`. */
  flex?: number;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  subject,
  flex,
  isDisabled,
}: ButtonProps): ReactNode {
  const { tw, isNarrow, isStacked } = useTheme();
  const { classes, color } = VARIANTS[variant];
  const handlePress = useLatestCallback(() => onPress());
  const isInRow = flex !== undefined;
  return (
    <Touchable
      label={subject ? `${label} ${subject}` : label}
      disabled={isDisabled}
      onPress={handlePress}
      style={tw.style(
        'max-w-full flex-row items-center justify-center gap-2 rounded-[32px] py-2',
        // Yoga raises a flex basis to the minimum width, which would distort the shares.
        isInRow && !isStacked ? 'min-w-0 px-2' : 'px-5',
        size === 'footer' && 'min-h-16',
        classes,
        isInRow && { flexGrow: flex, flexBasis: isStacked ? 'auto' : 0 },
      )}
    >
      {icon && !(isInRow && isNarrow) && <Icon name={icon} color={color} />}
      <Text
        variant={size === 'footer' && !isNarrow ? 'title' : 'label'}
        color={color}
        classes="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** Buttons share the row by their `flex`, and wrap when large text needs the width. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  const { tw, isStacked } = useTheme();
  return <View style={tw.style('flex-row gap-2', isStacked && 'flex-wrap')}>{children}</View>;
}
