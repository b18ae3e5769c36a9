import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, useColorScheme, useWindowDimensions } from 'react-native';
import { create, type TailwindFn } from 'twrnc';

import { PALETTES, type ColorScheme, type Palette } from './palette';
import type { Appearance } from '../domain/types';

interface Theme {
  colorScheme: ColorScheme;
  colors: Palette;
  tw: TailwindFn;
  /** The window is narrow for the text size: dense rows drop decoration or wrap. */
  isNarrow: boolean;
  /** The text is so large for the window that side-by-side controls stack. */
  isStacked: boolean;
  isMotionReduced: boolean;
}

// Window widths in dp, divided by the font scale.
const NARROW_WIDTH = 360;
const STACKED_WIDTH = 290;

function createTailwind(colors: Palette): TailwindFn {
  const touchTarget = { touch: '56px' };
  return create({
    theme: {
      colors: { ...colors, transparent: 'transparent' },
      extend: {
        borderRadius: { input: '12px', choice: '16px', card: '24px' },
        spacing: touchTarget,
        minHeight: touchTarget,
        minWidth: touchTarget,
        maxWidth: { content: '640px', dialog: '420px' },
      },
    },
  });
}

const TAILWIND_INSTANCES: Record<ColorScheme, TailwindFn> = {
  light: createTailwind(PALETTES.light),
  dark: createTailwind(PALETTES.dark),
};

const ThemeContext = createContext<Theme | null>(null);

function useReducedMotion(): boolean {
  const [isMotionReduced, setIsMotionReduced] = useState(true);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);
  return isMotionReduced;
}

interface ThemeProviderProps {
  appearance: Appearance;
  getFontScale: () => number;
  children: ReactNode;
}

export function ThemeProvider({
  appearance,
  getFontScale,
  children,
}: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;
  const scaledWidth = useWindowDimensions().width / getFontScale();
  const isNarrow = scaledWidth < NARROW_WIDTH;
  const isStacked = scaledWidth < STACKED_WIDTH;
  const isMotionReduced = useReducedMotion();
  const theme = useMemo<Theme>(
    () => ({
      colorScheme,
      colors: PALETTES[colorScheme],
      tw: TAILWIND_INSTANCES[colorScheme],
      isNarrow,
      isStacked,
      isMotionReduced,
    }),
    [colorScheme, isNarrow, isStacked, isMotionReduced],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (!theme) throw new Error('useTheme was called outside ThemeProvider');
  return theme;
}
