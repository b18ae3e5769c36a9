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

/**
 * A tapped notification opens on top of a running wizard. Going back to that wizard, and not
 * opening a second one, keeps a single writer per draft. Returns whether there was one.
 */
export function returnToOpenWizard(navigation: StackNavigation, hiveId: string): boolean {
  const { routes, index } = navigation.getState();
  const wizardIndex = routes.findIndex(
    (route) =>
      route.name === 'Wizard' && belongsToHive(route, hiveId) && !('edit' in (route.params ?? {})),
  );
  if (wizardIndex === -1) return false;
  navigation.pop(index - wizardIndex);
  return true;
}

/** Reuses the Hive Detail under the wizard, so that a round of many hives is one step from Apiary. */
export function showFinishedHive(navigation: StackNavigation, { id, hiveId }: Inspection): void {
  const params = { hiveId, finishedInspectionId: id };
  if (navigation.getState().routes.at(-2)?.name === 'HiveDetail')
    navigation.popTo('HiveDetail', params);
  else navigation.replace('HiveDetail', params);
}
