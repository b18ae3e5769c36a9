import { StackActions, type NavigationContainerRef } from '@react-navigation/native';

import type { RouteParams } from './routes';
import type { Database } from '../db/database';
import { listActiveHives } from '../db/hiveRepository';

/** The routes that hold no input and run no long operation, so closing them loses nothing. */
const READ_ONLY_ROUTES: string[] = [
  'Apiary',
  'HiveDetail',
  'InspectionDetail',
  'ArchivedHives',
  'Settings',
] satisfies (keyof RouteParams)[];

/** Opens the hive of a tapped notification, or Apiary when that hive is no longer active. */
export async function openReminderTarget(
  navigation: NavigationContainerRef<RouteParams>,
  database: Database,
  hiveId: string,
): Promise<void> {
  // After a failed read, Apiary opens and reports the failure.
  const activeHives = await database.runQuery(listActiveHives).catch(() => []);
  const isActive = activeHives.some(({ id }) => id === hiveId);
  const routes = navigation.getRootState()?.routes ?? [];
  const hasOpenForm = routes.some(({ name }) => !READ_ONLY_ROUTES.includes(name));

  // An open form stays in the stack, under the target.
  if (!hasOpenForm && routes.length > 1) navigation.dispatch(StackActions.popToTop());
  if (isActive) navigation.dispatch(StackActions.push('HiveDetail', { hiveId }));
  else if (hasOpenForm) navigation.dispatch(StackActions.push('Apiary', { hasBackButton: true }));
}
