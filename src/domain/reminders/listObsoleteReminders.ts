import { HOUR_MS } from '../time/units';
import { MIN_TRIGGER_DELAY_MS } from './planReminders';
import type { Reminder, ScheduledReminder } from './reminder';

/** Without exact-alarm access, Android can deliver a reminder this long after its trigger. */
const MAX_DELIVERY_DELAY_MS = HOUR_MS;

function isAwaitingDelivery({ triggerMs }: ScheduledReminder, nowMs: number): boolean {
  return triggerMs > nowMs - MAX_DELIVERY_DELAY_MS && triggerMs < nowMs + MIN_TRIGGER_DELAY_MS;
}

/**
 * Returns the reminders in `scheduled` that must be cancelled. A reminder that is due cannot be scheduled
 * again, so `plan` omits it; it remains scheduled while `plan` has others of its kind.
 */
export function listObsoleteReminders(
  scheduled: readonly ScheduledReminder[],
  plan: readonly Reminder[],
  nowMs: number,
): ScheduledReminder[] {
  return scheduled.filter((reminder) =>
    isAwaitingDelivery(reminder, nowMs)
      ? !plan.some(({ kind }) => kind === reminder.kind)
      : !plan.some(({ id }) => id === reminder.id),
  );
}
