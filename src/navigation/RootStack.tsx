import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';

import { renderDialogLayout, renderScreenLayout } from './RouteLayouts';
import type { AppNavigation, RouteParams, ScreenProps } from './routes';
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

const DIALOG_SCREENS = {
  HiveForm: HiveFormScreen,
  ArchiveHive: ArchiveHiveScreen,
  DeleteHive: DeleteHiveScreen,
  RestoreHive: RestoreHiveScreen,
  RenameYard: RenameYardScreen,
  NextCheck: NextCheckScreen,
} satisfies { [Name in keyof RouteParams]?: ComponentType<ScreenProps<Name>> };

/** A reminder can open screens above a dialog. iOS would present those as sheets by default. */
function getPresentation(
  navigation: Pick<AppNavigation, 'getState'>,
  routeKey: string,
): 'fullScreenModal' | undefined {
  const { routes } = navigation.getState();
  const dialogIndex = routes.findIndex(({ name }) => name in DIALOG_SCREENS);
  const isBelowDialog = routes.slice(0, dialogIndex).some(({ key }) => key === routeKey);
  return dialogIndex === -1 || isBelowDialog ? undefined : 'fullScreenModal';
}

export function RootStack(): ReactNode {
  const { isMotionReduced } = useTheme();
  return (
    <Stack.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={({ navigation, route }) => ({
        headerShown: false,
        animation: isMotionReduced ? 'none' : 'default',
        presentation: getPresentation(navigation, route.key),
      })}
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
        {Object.entries(DIALOG_SCREENS).map(([name, component]) => (
          <Stack.Screen
            key={name}
            name={name as keyof RouteParams}
            component={component as ComponentType}
          />
        ))}
      </Stack.Group>
    </Stack.Navigator>
  );
}
