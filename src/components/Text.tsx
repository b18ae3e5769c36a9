import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '../theme/palette';
import { useTheme } from '../theme/ThemeProvider';
import { getMaxFontScale, TEXT_STYLES, type TextVariant } from '../theme/typography';

interface TextProps extends Pick<NativeTextProps, 'children' | 'numberOfLines' | 'role'> {
  variant: TextVariant;
  color?: ColorName;
  /** Tailwind classes for layout only. Type and colour come from `variant` and `color`. */
  classes?: string;
}

export function Text({ variant, color = 'text', classes, ...textProps }: TextProps): ReactNode {
  const { tw } = useTheme();
  return (
    <NativeText
      {...textProps}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[TEXT_STYLES[variant], tw.style(`text-${color}`, classes)]}
    />
  );
}
