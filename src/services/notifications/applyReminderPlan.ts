import { listObsoleteReminders } from '@/domain/reminders/listObsoleteReminders';
import type { Reminder } from '@/domain/reminders/reminder';

import type { NotificationService } from './NotificationService';

/** Makes `plan`, which was computed at `nowMs`, the only future notifications. Calls must not overlap. */
export async function applyReminderPlan(
  notificationService: NotificationService,
  plan: readonly Reminder[],
  nowMs: number,
): Promise<void> {
  const scheduled = await notificationService.listScheduledReminders();
  for (const { id } of listObsoleteReminders(scheduled, plan, nowMs))
    await notificationService.cancelReminder(id);
  // Unchanged reminders are scheduled again too: Android still lists them after a force stop has cleared their alarms.
  for (const reminder of plan) await notificationService.scheduleReminder(reminder);
}
