import sortBy from 'lodash/sortBy';

import { type PlanningDays, type PlanningInput, resolvePlanningDays } from '../background/planningInput';
import { DAY_MS, MINUTE_MS, roundToMinute, SECOND_MS } from '../time/units';
import { describeReminder } from './describeReminder';
import type { Reminder, ReminderKind } from './reminder';
import { listReminderEvents, type ReminderEvent } from './reminderEvents';

const REMINDER_LOOKAHEAD_DAYS = 8;
/** Four kinds then use 28 of the 64 pending notifications that iOS keeps. */
const MAX_REMINDERS_PER_KIND = 7;
/** A trigger that has passed when the system receives it is rejected on iOS and dropped on Android. */
export const MIN_TRIGGER_DELAY_MS = 5 * SECOND_MS;

export interface ReminderPreferences {
  kinds: readonly ReminderKind[];
  leadMinutes: number;
}

/** The lead applies to the rounded time, so that it agrees with the clock time in the text. */
function getTriggerMs(event: ReminderEvent, leadMinutes: number): number {
  return roundToMinute(event.startMs) - leadMinutes * MINUTE_MS;
}

function selectUpcomingEvents(events: ReminderEvent[], leadMinutes: number, nowMs: number): ReminderEvent[] {
  return events
    .filter((event) => {
      const delayMs = getTriggerMs(event, leadMinutes) - nowMs;
      return delayMs >= MIN_TRIGGER_DELAY_MS && delayMs <= REMINDER_LOOKAHEAD_DAYS * DAY_MS;
    })
    .slice(0, MAX_REMINDERS_PER_KIND);
}

/** A golden hour that spans noon is both the morning and the evening one. */
function isDuplicateMorningEvent(event: ReminderEvent, events: readonly ReminderEvent[]): boolean {
  return (
    event.kind === 'morningGolden' &&
    events.some(({ kind, startMs }) => kind === 'golden' && startMs === event.startMs)
  );
}

function createReminder(event: ReminderEvent, days: PlanningDays, leadMinutes: number): Reminder {
  return {
    id: `${event.kind}-${event.sunDay.isoDate}`,
    kind: event.kind,
    location: days.location,
    triggerMs: getTriggerMs(event, leadMinutes),
    ...describeReminder(event, days),
  };
}

/** Returns every reminder that should be pending at `nowMs`, in trigger order. */
export function planReminders(
  input: PlanningInput,
  { kinds, leadMinutes }: ReminderPreferences,
  nowMs: number,
): Reminder[] {
  const days = resolvePlanningDays(input, nowMs);
  const events = kinds.flatMap((kind) =>
    selectUpcomingEvents(listReminderEvents(kind, days), leadMinutes, nowMs),
  );
  const reminders = events
    .filter((event) => !isDuplicateMorningEvent(event, events))
    .map((event) => createReminder(event, days, leadMinutes));
  return sortBy(reminders, 'triggerMs');
}

/** Returns the first reminder that `planReminders` gives for `kind`, or null if it gives none. */
export function findNextReminder(
  days: PlanningDays,
  kind: ReminderKind,
  leadMinutes: number,
  nowMs: number,
): Reminder | null {
  const [event] = selectUpcomingEvents(listReminderEvents(kind, days), leadMinutes, nowMs);
  return event ? createReminder(event, days, leadMinutes) : null;
}
