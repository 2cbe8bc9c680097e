import difference from 'lodash/difference';

import type { Reminder } from '@/domain/reminders/reminder';

import type { NotificationService } from './NotificationService';

/** Makes `reminders` the only pending notifications. Calls must not overlap. */
export async function applyReminderPlan(
  notificationService: NotificationService,
  reminders: readonly Reminder[],
): Promise<void> {
  const plannedIds = reminders.map((reminder) => reminder.id);
  const obsoleteIds = difference(await notificationService.listPendingIds(), plannedIds);
  for (const reminderId of obsoleteIds) await notificationService.cancelReminder(reminderId);
  // Unchanged reminders are scheduled again too: Android still lists them after a force stop has cleared their alarms.
  for (const reminder of reminders) await notificationService.scheduleReminder(reminder);
}
