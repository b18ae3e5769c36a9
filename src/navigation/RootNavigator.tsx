import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState, type ReactNode } from 'react';

import { openReminderTarget } from './openReminderTarget';
import { renderDialogLayout, renderScreenLayout } from './RouteLayouts';
import type { RouteParams } from './routes';
import { useDependencies, useServices } from '../context/DependencyContext';
import { useForegroundListener } from '../hooks/useForegroundListener';
import { ApiaryScreen } from '../screens/apiary/ApiaryScreen';
import { RenameYardScreen } from '../screens/apiary/RenameYardScreen';
import { ArchivedHivesScreen } from '../screens/archivedHives/ArchivedHivesScreen';
import { RestoreHiveScreen } from '../screens/archivedHives/RestoreHiveScreen';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { RestoreScreen } from '../screens/backup/RestoreScreen';
import { HiveReportScreen } from '../screens/exports/HiveReportScreen';
import { SpreadsheetScreen } from '../screens/exports/SpreadsheetScreen';
import { HiveDetailScreen } from '../screens/hiveDetail/HiveDetailScreen';
import { NextCheckScreen } from '../screens/hiveDetail/NextCheckScreen';
import { ArchiveHiveScreen } from '../screens/hiveForm/ArchiveHiveScreen';
import { DeleteHiveScreen } from '../screens/hiveForm/DeleteHiveScreen';
import { HiveFormScreen } from '../screens/hiveForm/HiveFormScreen';
import { InspectionDetailScreen } from '../screens/inspectionDetail/InspectionDetailScreen';
import { QuickVisitScreen } from '../screens/quickVisit/QuickVisitScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TreatmentRecordScreen } from '../screens/treatmentRecord/TreatmentRecordScreen';
import { WizardScreen } from '../screens/wizard/WizardScreen';
import { useTheme } from '../theme/ThemeProvider';

const Stack = createNativeStackNavigator<RouteParams>();

function RootStack(): ReactNode {
  const { isMotionReduced } = useTheme();
  return (
    <Stack.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
    >
      <Stack.Screen name="Apiary" component={ApiaryScreen} />
      <Stack.Screen name="HiveDetail" component={HiveDetailScreen} />
      <Stack.Screen name="InspectionDetail" component={InspectionDetailScreen} />
      <Stack.Screen name="ArchivedHives" component={ArchivedHivesScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="Spreadsheet" component={SpreadsheetScreen} />
      <Stack.Screen name="HiveReport" component={HiveReportScreen} />
      <Stack.Screen name="TreatmentRecord" component={TreatmentRecordScreen} />
      {/* The iOS back swipe cannot be intercepted, so it would close a form without asking. */}
      <Stack.Group screenOptions={{ gestureEnabled: false }}>
        <Stack.Screen name="Wizard" component={WizardScreen} />
        <Stack.Screen name="QuickVisit" component={QuickVisitScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
      </Stack.Group>
      <Stack.Group
        screenLayout={renderDialogLayout}
        screenOptions={{
          presentation: 'transparentModal',
          gestureEnabled: false,
          animation: isMotionReduced ? 'none' : 'fade',
        }}
      >
        <Stack.Screen name="HiveForm" component={HiveFormScreen} />
        <Stack.Screen name="ArchiveHive" component={ArchiveHiveScreen} />
        <Stack.Screen name="DeleteHive" component={DeleteHiveScreen} />
        <Stack.Screen name="RestoreHive" component={RestoreHiveScreen} />
        <Stack.Screen name="RenameYard" component={RenameYardScreen} />
        <Stack.Screen name="NextCheck" component={NextCheckScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}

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
