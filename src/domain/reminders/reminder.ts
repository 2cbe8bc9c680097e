import { z } from 'zod';

import { activeLocationSchema } from '../location/location';
import type { Settings } from '../settings/settings';

export const REMINDER_KINDS = ['golden', 'sunset', 'rest', 'morningGolden'] as const;

export type ReminderKind = (typeof REMINDER_KINDS)[number];

export const REMINDER_SETTING_KEYS = {
  golden: 'notifyGolden',
  sunset: 'notifySunset',
  rest: 'notifyRest',
  morningGolden: 'notifyMorningGolden',
} as const satisfies Record<ReminderKind, keyof Settings>;

export const reminderPayloadSchema = z.object({
  kind: z.enum(REMINDER_KINDS),
  location: activeLocationSchema,
});

/** Stored with the notification, and returned when the user taps it. */
export type ReminderPayload = z.infer<typeof reminderPayloadSchema>;

export interface Reminder extends ReminderPayload {
  /** The same for one kind and date in every plan, so that rescheduling replaces a reminder. */
  id: string;
  triggerMs: number;
  title: string;
  body: string;
}

/** A notification that the system has not delivered yet. Its values are not validated. */
export interface ScheduledReminder {
  id: string;
  kind: string;
  triggerMs: number;
}

export function listEnabledReminderKinds(settings: Settings): ReminderKind[] {
  return REMINDER_KINDS.filter((kind) => settings[REMINDER_SETTING_KEYS[kind]]);
}
