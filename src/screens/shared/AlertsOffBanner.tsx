import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { useServices } from '../../context/DependencyContext';
import { ACTION_LABELS } from '../../domain/labels';
import { useAlertStatus } from '../../hooks/useAlertStatus';

export function AlertsOffBanner(): ReactNode {
  const { reminders } = useServices();
  const { areAlertsOff, permission, openSettings, requestPermission } = useAlertStatus();
  if (!areAlertsOff) return null;
  const actions = {
    denied: { label: 'Open settings', onPress: openSettings },
    undetermined: { label: ACTION_LABELS.allowAlerts, onPress: requestPermission },
    // With permission granted, it was scheduling that failed.
    granted: { label: 'Try again', onPress: () => void reminders.syncReminders() },
  };
  return (
    <Banner
      icon="bell-off-outline"
      topic="danger"
      title="Alerts are off"
      detail="Due dates still show here."
      action={actions[permission ?? 'granted']}
    />
  );
}
