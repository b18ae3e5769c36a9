import { useSyncExternalStore } from 'react';

import { useDependencies, useServices } from '../context/DependencyContext';
import type { AlertStatus } from '../services/reminderService';

export function useAlertStatus(): AlertStatus & {
  openSettings: () => void;
  requestPermission: () => void;
} {
  const { reminders } = useServices();
  const { openSystemSettings } = useDependencies();
  return {
    ...useSyncExternalStore(reminders.subscribeToAlertStatus, reminders.getAlertStatus),
    openSettings: () => void openSystemSettings(),
    requestPermission: () => void reminders.requestPermissionAndSync(),
  };
}
