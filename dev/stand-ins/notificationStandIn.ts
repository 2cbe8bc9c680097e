import sortBy from 'lodash/sortBy';

import type { Reminder, ReminderPayload } from '@/domain/reminders/reminder';
import type { Clock } from '@/services/clock/Clock';
import type { NotificationService } from '@/services/notifications/NotificationService';

import { createPermissionStandIn, type PermissionStandIn } from './permissionStandIn';

export interface NotificationStandIn extends NotificationService {
  permission: PermissionStandIn;
  hasExactAlarmAccess: boolean;
  exactAlarmSettingsOpenCount: number;
  canSchedule: boolean;
  /** The duration of each `scheduleReminder` call. */
  latencyMs: number;
  scheduleCallCount: number;
  /** Returns the reminders whose trigger is still ahead, in trigger order. */
  listPendingReminders(): Reminder[];
  /** Without a subscriber the tap is kept for the next one, as on a cold start. */
  tapReminder(payload: ReminderPayload): void;
}

export function createNotificationStandIn(clock: Clock): NotificationStandIn {
  const permission = createPermissionStandIn();
  const remindersById = new Map<string, Reminder>();
  let tapListener: ((payload: ReminderPayload) => void) | null = null;
  let undeliveredTap: ReminderPayload | null = null;

  const standIn: NotificationStandIn = {
    permission,
    hasExactAlarmAccess: true,
    exactAlarmSettingsOpenCount: 0,
    canSchedule: true,
    latencyMs: 0,
    scheduleCallCount: 0,

    getPermission: permission.getPermission,
    requestPermission: permission.requestPermission,
    canScheduleExactAlarms: async () => standIn.hasExactAlarmAccess,
    async openExactAlarmSettings() {
      standIn.exactAlarmSettingsOpenCount++;
    },

    listPendingReminders: () =>
      sortBy([...remindersById.values()], 'triggerMs').filter(
        ({ triggerMs }) => triggerMs > clock.getNowMs(),
      ),
    // An inexact alarm can remain undelivered after its trigger.
    listScheduledReminders: async () =>
      standIn.hasExactAlarmAccess ? standIn.listPendingReminders() : [...remindersById.values()],
    async scheduleReminder(reminder) {
      standIn.scheduleCallCount++;
      if (standIn.latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, standIn.latencyMs));
      if (!standIn.canSchedule) throw new Error(`scheduling of reminder ${reminder.id} failed`);
      if (reminder.triggerMs <= clock.getNowMs())
        throw new RangeError(`triggerMs must be in the future, received ${reminder.triggerMs}`);
      remindersById.set(reminder.id, reminder);
    },
    cancelReminder: async (reminderId) => void remindersById.delete(reminderId),

    tapReminder(payload) {
      undeliveredTap = tapListener ? null : payload;
      tapListener?.(payload);
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      if (undeliveredTap) standIn.tapReminder(undeliveredTap);
      return () => {
        tapListener = null;
      };
    },
  };
  return standIn;
}
