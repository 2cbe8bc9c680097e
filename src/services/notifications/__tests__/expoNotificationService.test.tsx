import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { LISBON } from '../../../../dev/sample-data/locations';
import { createExpoNotificationService } from '../expoNotificationService';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  ...jest.requireActual('expo-notifications/build/NotificationPermissions.types'),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted', canAskAgain: true })),
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const PAYLOAD = { kind: 'sunset', location: { ...LISBON, source: 'place', spotId: null } };
const REMINDER = {
  ...PAYLOAD,
  id: 'sunset-2027-10-12',
  triggerMs: 1_000_000,
  title: 'Sunset',
  body: 'Lisbon',
};

async function scheduleReminder() {
  await createExpoNotificationService().scheduleReminder(REMINDER);
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

function launchFromTap(request) {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: { request } });
  createExpoNotificationService().subscribeToTaps(listener);
  return listener;
}

beforeEach(() => jest.clearAllMocks());

describe('Expo notification service', () => {
  it('schedules a date trigger on the reminders channel under the reminder id', async () => {
    expect(await scheduleReminder()).toMatchObject({
      identifier: REMINDER.id,
      trigger: { type: 'date', date: REMINDER.triggerMs, channelId: 'reminders' },
    });
  });

  it('lists a scheduled reminder with its kind and trigger', async () => {
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce([await scheduleReminder()]);

    expect(await createExpoNotificationService().listScheduledReminders()).toEqual([
      { id: REMINDER.id, kind: REMINDER.kind, triggerMs: REMINDER.triggerMs },
    ]);
  });

  it('returns the payload of the tap that launched the app', async () => {
    expect(launchFromTap(await scheduleReminder())).toHaveBeenCalledWith(PAYLOAD);
  });

  it('clears a tap that it has handled', async () => {
    launchFromTap(await scheduleReminder());

    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('ignores a tap on a notification without a reminder payload', () => {
    expect(launchFromTap({ content: {} })).not.toHaveBeenCalled();
  });

  it('treats provisional authorisation on iOS as granted', async () => {
    Notifications.getPermissionsAsync.mockResolvedValueOnce({
      status: 'undetermined',
      ios: { status: Notifications.IosAuthorizationStatus.PROVISIONAL },
    });

    expect(await createExpoNotificationService().getPermission()).toBe('granted');
  });
});

describe('Expo notification service on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  it('creates the channel before it requests the permission', async () => {
    await createExpoNotificationService().requestPermission();

    expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
      Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
    );
  });

  it('treats a channel that the user has turned off as blocked', async () => {
    Notifications.setNotificationChannelAsync.mockResolvedValueOnce({
      importance: Notifications.AndroidImportance.NONE,
    });
    Notifications.getPermissionsAsync.mockResolvedValueOnce({ status: 'granted' });

    expect(await createExpoNotificationService().getPermission()).toBe('blocked');
  });
});
