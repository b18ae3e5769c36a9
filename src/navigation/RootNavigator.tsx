import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactNode } from 'react';

import { openReminderTarget } from './openReminderTarget';
import { RootStack } from './RootStack';
import type { RouteParams } from './routes';
import { useDependencies, useServices } from '../context/DependencyContext';
import { useForegroundListener } from '../hooks/useForegroundListener';
import { useTheme } from '../theme/ThemeProvider';

export function RootNavigator(): ReactNode {
  const { colorScheme, colors } = useTheme();
  const { reminderScheduler } = useDependencies();
  const { database, reminders } = useServices();
  const navigationRef = useNavigationContainerRef<RouteParams>();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady) return;
    void reminders.syncReminders();
    return reminderScheduler.subscribeToReminderTaps(
      (hiveId) => void openReminderTarget(navigationRef, database, hiveId),
    );
  }, [database, isReady, navigationRef, reminders, reminderScheduler]);
  useForegroundListener(() => void reminders.syncReminders());

  const theme = useMemo<Theme>(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, colorScheme]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <RootStack />
    </NavigationContainer>
  );
}
