import type { Reminder, ReminderPayload, ScheduledReminder } from '@/domain/reminders/reminder';

import type { PermissionState } from '../permissions/permissionState';

export interface NotificationService {
  /** Never shows a dialog. Android 13 and later report `denied` before the first request too. */
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Resolves to false where Android can deliver a reminder an hour late. */
  canScheduleExactAlarms(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
  /** Includes reminders whose trigger has passed and that Android has not delivered yet. */
  listScheduledReminders(): Promise<ScheduledReminder[]>;
  /** Replaces a pending reminder with the same `id`. */
  scheduleReminder(reminder: Reminder): Promise<void>;
  cancelReminder(reminderId: string): Promise<void>;
  /** Calls `listener` once for each tap, including one before the subscription. Returns the unsubscribe function. */
  subscribeToTaps(listener: (payload: ReminderPayload) => void): () => void;
}
