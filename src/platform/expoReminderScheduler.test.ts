import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createExpoReminderScheduler } from './expoReminderScheduler';
import { DAY_MS } from '../../test/support/time';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  IosAuthorizationStatus: { PROVISIONAL: 3 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: false };
const tomorrow = new Date(Date.now() + DAY_MS);

function createScheduler(permissions = GRANTED) {
  Notifications.getPermissionsAsync.mockResolvedValue(permissions);
  return createExpoReminderScheduler();
}

function createResponse(data) {
  return { notification: { request: { content: { data } } } };
}

beforeEach(() => {
  Notifications.setNotificationChannelAsync.mockResolvedValue({
    importance: Notifications.AndroidImportance.HIGH,
  });
  Notifications.scheduleNotificationAsync.mockImplementation(async ({ identifier }) => identifier);
  Notifications.getLastNotificationResponse.mockReturnValue(null);
});

describe('permission', () => {
  const platformCases = {
    android: [
      ['a first install on Android 13', { ...DENIED, canAskAgain: true }, 'undetermined'],
      [
        'notifications switched off with the permission granted',
        { ...GRANTED, status: 'denied' },
        'denied',
      ],
    ],
    ios: [
      [
        'a first install',
        { status: 'undetermined', granted: false, canAskAgain: true },
        'undetermined',
      ],
      [
        'a provisional grant',
        {
          status: 'undetermined',
          granted: false,
          canAskAgain: true,
          ios: { status: Notifications.IosAuthorizationStatus.PROVISIONAL },
        },
        'granted',
      ],
    ],
  };

  test.each([
    ['a grant', GRANTED, 'granted'],
    ['a final denial', DENIED, 'denied'],
    ...platformCases[Platform.OS],
  ])('is read from %s', async (_description, permissions, expectedPermission) => {
    expect(await createScheduler(permissions).getPermission()).toBe(expectedPermission);
  });

  test('is requested on a first install', async () => {
    const scheduler = createScheduler(GRANTED);
    Notifications.getPermissionsAsync.mockResolvedValueOnce(platformCases[Platform.OS][0][1]);

    expect(await scheduler.requestPermission()).toBe('granted');
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });
});

if (Platform.OS === 'android') {
  describe('the Android channel', () => {
    test('exists before the permission prompt', async () => {
      await createScheduler({ ...DENIED, canAskAgain: true }).requestPermission();

      const [channelOrder] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
      expect(channelOrder).toBeLessThan(
        Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
      );
    });

    test('counts as denied when the user has blocked it', async () => {
      Notifications.setNotificationChannelAsync.mockResolvedValue({
        importance: Notifications.AndroidImportance.NONE,
      });

      expect(await createScheduler().getPermission()).toBe('denied');
    });
  });
}

describe('scheduling', () => {
  test('uses a date trigger, names the hive and carries its id', async () => {
    await createScheduler().schedule('hive-1', 'Linden', tomorrow);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'hive-1',
      content: expect.objectContaining({
        title: 'Time to check Linden',
        data: { hiveId: 'hive-1' },
      }),
      trigger: { type: 'date', date: tomorrow, channelId: 'reminders' },
    });
  });

  test("cancels the hive's previous reminder", async () => {
    await createScheduler().schedule('hive-1', 'Linden', tomorrow);

    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('hive-1');
  });

  test('keys a treatment reminder by the treatment', async () => {
    const reminder = {
      treatmentId: 'treatment-1',
      hiveId: 'hive-1',
      hiveName: 'Linden',
      product: 'Thymol',
      fireAt: tomorrow,
    };

    expect(await createScheduler().scheduleTreatmentReminder(reminder)).toBe('treatment-1');
  });

  test.each([
    ['without permission', DENIED, tomorrow],
    ['for a past time', GRANTED, new Date(0)],
  ])('does nothing %s', async (_description, permissions, fireAt) => {
    expect(await createScheduler(permissions).schedule('hive-1', 'Linden', fireAt)).toBeNull();
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  test('reads the permission once for simultaneous reminders', async () => {
    const scheduler = createScheduler();

    await Promise.all(
      ['hive-1', 'hive-2'].map((hiveId) => scheduler.schedule(hiveId, 'Linden', tomorrow)),
    );

    expect(Notifications.getPermissionsAsync).toHaveBeenCalledTimes(1);
  });
});

test('cancelling also dismisses a delivered notification', async () => {
  await createScheduler().cancel('hive-1');

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('hive-1');
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('hive-1');
});

test('a notification is shown while the app is in the foreground', async () => {
  createScheduler();

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

describe('a tap', () => {
  test('that launched the app is reported and then cleared', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(createResponse({ hiveId: 'hive-1' }));
    const listener = jest.fn();

    createScheduler().subscribeToReminderTaps(listener);

    expect(listener.mock.calls).toEqual([['hive-1']]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  test.each([
    [{ hiveId: 'hive-1' }, [['hive-1']]],
    [undefined, []],
  ])('in the running app with data %j reports %j', (data, expectedCalls) => {
    const listener = jest.fn();
    createScheduler().subscribeToReminderTaps(listener);

    const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
    emitResponse(createResponse(data));

    expect(listener.mock.calls).toEqual(expectedCalls);
  });
});
