import { CommonActions } from '@react-navigation/native';

import type { Inspection } from '../../domain/types';
import type { AppNavigation } from '../../navigation/routes';

type StackNavigation = Pick<AppNavigation, 'getState' | 'dispatch' | 'pop' | 'popTo' | 'replace'>;

function belongsToHive({ params }: { params?: object }, hiveId: string): boolean {
  return params !== undefined && 'hiveId' in params && params.hiveId === hiveId;
}

/** Removes every route of a hive that has just been deleted or archived. */
export function closeHiveRoutes(navigation: StackNavigation, hiveId: string): void {
  const state = navigation.getState();
  const routes = state.routes.filter((route) => !belongsToHive(route, hiveId));
  navigation.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
}

function findEditedInspectionId({ params = {} }: { params?: object }): unknown {
  return 'inspectionId' in params ? params.inspectionId : undefined;
}

/**
 * A tapped notification opens on top of a running editor. Going back to that editor, and not
 * opening a second one, keeps a single writer per record. Without `inspectionId` it looks for the
 * wizard of the hive's draft. Returns whether there was an editor to go back to.
 */
export function returnToOpenEditor(
  navigation: StackNavigation,
  hiveId: string,
  inspectionId?: string,
): boolean {
  const { routes, index } = navigation.getState();
  const editorNames = inspectionId === undefined ? ['Wizard'] : ['Wizard', 'QuickVisit'];
  const editorIndex = routes.findIndex(
    (route) =>
      editorNames.includes(route.name) &&
      belongsToHive(route, hiveId) &&
      findEditedInspectionId(route) === inspectionId,
  );
  if (editorIndex === -1) return false;
  if (editorIndex < index) navigation.pop(index - editorIndex);
  return true;
}

/** Reuses the Hive Detail under the wizard, so that a round of many hives is one step from Apiary. */
export function showFinishedHive(navigation: StackNavigation, { id, hiveId }: Inspection): void {
  const params = { hiveId, finishedInspectionId: id };
  if (navigation.getState().routes.at(-2)?.name === 'HiveDetail')
    navigation.popTo('HiveDetail', params);
  else navigation.replace('HiveDetail', params);
}
