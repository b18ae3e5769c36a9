import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';

import { useDependencies } from './DependencyContext';
import type { Appearance } from '../domain/types';
import { ThemeProvider, useTheme } from '../theme/ThemeProvider';

function ThemedStatusBar(): ReactNode {
  const { colorScheme } = useTheme();
  return <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />;
}

interface AppThemeProps {
  appearance: Appearance;
  children: ReactNode;
}

/** Applies `appearance` to the app and to the system interface around it. */
export function AppTheme({ appearance, children }: AppThemeProps): ReactNode {
  const { getFontScale, setSystemAppearance } = useDependencies();
  useEffect(() => {
    setSystemAppearance(appearance);
  }, [appearance, setSystemAppearance]);
  return (
    <ThemeProvider appearance={appearance} getFontScale={getFontScale}>
      <ThemedStatusBar />
      {children}
    </ThemeProvider>
  );
}
