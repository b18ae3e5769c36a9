import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { formatNextCheckReminder, formatTreatmentReminder } from '../domain/reminderPlan';
import type { NotificationPermission, ReminderScheduler } from '../services/reminderScheduler';

const CHANNEL_ID = 'reminders';

/**
 * Also creates the channel, which Android 13 needs before it shows the permission prompt. For an
 * existing channel the call keeps the user's settings and returns them.
 */
async function isAndroidChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Hive reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function readPermission(): Promise<NotificationPermission> {
  const isChannelBlocked = await isAndroidChannelBlocked();
  const { status, granted, canAskAgain, ios } = await Notifications.getPermissionsAsync();
  if (
    status === Notifications.PermissionStatus.GRANTED ||
    ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL
  ) {
    return isChannelBlocked ? 'denied' : 'granted';
  }
  // A fresh install on Android 13 reports 'denied' with `canAskAgain`. With `granted` set as well,
  // notifications are switched off in system settings, where no prompt can help.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

let pendingPermission: Promise<NotificationPermission> | null = null;

/** A sync schedules up to 60 reminders at once, and they share one native read. */
function getPermission(): Promise<NotificationPermission> {
  pendingPermission ??= readPermission().finally(() => {
    pendingPermission = null;
  });
  return pendingPermission;
}

async function requestPermission(): Promise<NotificationPermission> {
  if ((await readPermission()) === 'undetermined') {
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  }
  return readPermission();
}

async function scheduleNotification(
  identifier: string,
  title: string,
  hiveId: string,
  fireAt: Date,
): Promise<string | null> {
  // Cancelling first leaves no outdated notification when the new one cannot be scheduled.
  const [permission] = await Promise.all([
    getPermission(),
    Notifications.cancelScheduledNotificationAsync(identifier),
  ]);
  // A past date throws on iOS and is silently dropped on Android.
  if (permission !== 'granted' || fireAt.getTime() <= Date.now()) return null;
  return Notifications.scheduleNotificationAsync({
    identifier,
    content: { title, body: 'Tap to open the hive.', data: { hiveId }, sound: true },
    // Without `type`, a trigger that has a `channelId` fires at once.
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: fireAt,
      channelId: CHANNEL_ID,
    },
  });
}

async function cancelNotification(identifier: string): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(identifier);
  await Notifications.dismissNotificationAsync(identifier);
}

function subscribeToReminderTaps(listener: (hiveId: string) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse): void {
    // A response that is not cleared is reported again to the next subscriber.
    Notifications.clearLastNotificationResponse();
    const hiveId = response.notification.request.content.data?.hiveId;
    if (typeof hiveId === 'string') listener(hiveId);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export function createExpoReminderScheduler(): ReminderScheduler {
  // Without a handler, a notification that fires while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });
  return {
    schedule: (hiveId, hiveName, fireAt) =>
      scheduleNotification(hiveId, formatNextCheckReminder(hiveName), hiveId, fireAt),
    scheduleTreatmentReminder: ({ treatmentId, hiveId, hiveName, product, fireAt }) =>
      scheduleNotification(treatmentId, formatTreatmentReminder(hiveName, product), hiveId, fireAt),
    cancel: cancelNotification,
    getPermission,
    requestPermission,
    subscribeToReminderTaps,
  };
}
