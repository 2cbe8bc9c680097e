import * as Notifications from 'expo-notifications';
import attempt from 'lodash/attempt';
import { Platform } from 'react-native';

import { reminderPayloadSchema } from '@/domain/reminders/reminder';

import { exactAlarm } from '../../../modules/android-notifications/exactAlarm';
import { type PermissionState, toPermissionState } from '../permissions/permissionState';
import type { NotificationService } from './NotificationService';

const CHANNEL_ID = 'reminders';

/** Creates the Android channel if it is missing, and resolves to it with the user's changes. */
async function ensureChannel(): Promise<Notifications.NotificationChannel | null> {
  if (Platform.OS !== 'android') return null;
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    description: 'Golden hour, sunset and Rest Light',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function resolvePermission(
  getResponse: () => Promise<Notifications.NotificationPermissionsStatus>,
): Promise<PermissionState> {
  // Android 13 shows no permission dialog until a channel exists.
  const channel = await ensureChannel();
  const response = await getResponse();
  if (channel?.importance === Notifications.AndroidImportance.NONE) return 'blocked';
  // Provisional authorisation delivers notifications, but its general status is `undetermined`.
  if (response.ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL) return 'granted';
  return toPermissionState(response);
}

export function createExpoNotificationService(): NotificationService {
  // Without a handler, a reminder that is due while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: () => resolvePermission(Notifications.getPermissionsAsync),
    requestPermission: () =>
      resolvePermission(() =>
        Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
      ),
    canScheduleExactAlarms: async () => exactAlarm?.canScheduleExactAlarms() ?? true,
    openExactAlarmSettings: async () => exactAlarm?.openExactAlarmSettings(),

    async listScheduledReminders() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier, content: { data } }) => ({
        id: identifier,
        kind: String(data?.kind),
        triggerMs: Number(data?.triggerMs),
      }));
    },

    async scheduleReminder({ id, triggerMs, title, body, kind, location }) {
      // iOS accepts only property-list values in `data`, and `location` has null fields.
      const data = { kind, triggerMs, payloadJson: JSON.stringify({ kind, location }) };
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: triggerMs,
          channelId: CHANNEL_ID,
        },
      });
    },

    cancelReminder: (reminderId) => Notifications.cancelScheduledNotificationAsync(reminderId),

    subscribeToTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        if (!response) return;
        // Otherwise the next subscription would receive this tap again.
        Notifications.clearLastNotificationResponse();
        const payloadJson = response.notification.request.content.data?.payloadJson;
        const payload = reminderPayloadSchema.safeParse(attempt(JSON.parse, payloadJson));
        if (payload.success) listener(payload.data);
      }

      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
