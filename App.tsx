import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppTheme } from './src/context/AppTheme';
import { DependencyContext, ServicesContext } from './src/context/DependencyContext';
import { SettingsProvider } from './src/context/SettingsProvider';
import { ToastProvider } from './src/context/ToastProvider';
import { TodayProvider } from './src/context/TodayProvider';
import { useStartup } from './src/hooks/useStartup';
import { RootNavigator } from './src/navigation/RootNavigator';
import { RenderErrorBoundary } from './src/screens/startup/RenderErrorBoundary';
import { StartupErrorScreen } from './src/screens/startup/StartupErrorScreen';
import { StartupLoadingScreen } from './src/screens/startup/StartupLoadingScreen';
import type { AppDependencies } from './src/services/appDependencies';

export function App({ dependencies }: { dependencies: AppDependencies }): ReactNode {
  const { state, restart } = useStartup(dependencies);

  useEffect(() => {
    if (state.status !== 'loading') hideSplashScreen();
  }, [state.status]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <DependencyContext value={dependencies}>
        <TodayProvider>
          {state.status === 'ready' ? (
            <ServicesContext value={state.services}>
              <SettingsProvider initialSettings={state.settings}>
                <RenderErrorBoundary>
                  <ToastProvider>
                    <RootNavigator />
                  </ToastProvider>
                </RenderErrorBoundary>
              </SettingsProvider>
            </ServicesContext>
          ) : (
            <AppTheme appearance="system">
              {state.status === 'failed' ? (
                <StartupErrorScreen failure={state.failure} onRestart={restart} />
              ) : (
                <StartupLoadingScreen />
              )}
            </AppTheme>
          )}
        </TodayProvider>
      </DependencyContext>
    </SafeAreaProvider>
  );
}
