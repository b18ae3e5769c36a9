import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { HiveInput } from '../domain/hiveInput';
import type { RestoreSource } from '../services/restoreService';

/** Every route that depends on a hive has `hiveId`, so that deleting the hive can close it. */
export type RouteParams = {
  Apiary: { hasBackButton: boolean } | undefined;
  HiveDetail: { hiveId: string; finishedInspectionId?: string };
  /** Without `inspectionId`, it resumes the hive's draft or starts a new inspection. */
  Wizard: { hiveId: string; inspectionId?: string; stepIndex?: number };
  InspectionDetail: { hiveId: string; inspectionId: string };
  QuickVisit: { hiveId?: string; inspectionId?: string };
  ArchivedHives: undefined;
  Settings: undefined;
  Backup: undefined;
  Restore: { source: RestoreSource };
  Spreadsheet: undefined;
  HiveReport: { hiveId: string };
  TreatmentRecord: undefined;
  HiveForm: { hiveId?: string };
  /** `unsavedInput` holds the edits in the hive dialog underneath, which archiving also saves. */
  ArchiveHive: { hiveId: string; unsavedInput?: HiveInput };
  DeleteHive: RouteParams['ArchiveHive'];
  RestoreHive: { hiveId: string; hiveName: string };
  RenameYard: { yardId: string; yardName: string };
  NextCheck: { hiveId: string };
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

export type AppNavigation = NativeStackNavigationProp<RouteParams>;
