import findLastIndex from 'lodash/findLastIndex';
import { z } from 'zod';

// No content value is null or undefined: iOS stores it in UserDefaults, which accepts only property-list values.

const headlineSchema = z.object({
  /** "Golden hour" */
  title: z.string(),
  /** "18:27–19:19" */
  clockText: z.string(),
  /** Replaces `title` and `clockText` where the system can run a timer. `label` is "Golden hour ends in". */
  countdown: z.object({ label: z.string(), startMs: z.number(), endMs: z.number() }).optional(),
});

const columnSchema = z.object({ label: z.string(), value: z.string() });

const sunContentSchema = z.object({
  status: z.literal('ready'),
  locationName: z.string(),
  /** Selects the sky. */
  sunAltitudeDeg: z.number(),
  /** The golden or blue hour in progress, else the next one. */
  lightHeadline: headlineSchema,
  /** The next sunrise or sunset, or the polar state. */
  sunHeadline: headlineSchema,
  /** "Sunset 19:03" or "Next sunset 25 Aug" */
  sunSummary: z.string(),
  /** The next three events. */
  upcomingColumns: z.array(columnSchema),
  /** The date of `lightHeadline` and that day's times, which remain true however late they are read. */
  dayColumns: z.array(columnSchema),
});

const messageContentSchema = z.object({
  status: z.enum(['no-location', 'expired']),
  sunAltitudeDeg: z.number(),
  title: z.string(),
  message: z.string(),
});

export const widgetTimelineSchema = z.object({
  /** The spot that a tap opens, if the location is a saved spot. */
  spotId: z.string().nullable(),
  /** In time order. Each entry shows from its `startMs` until the next one. */
  entries: z.array(
    z.object({ startMs: z.number(), content: z.union([sunContentSchema, messageContentSchema]) }),
  ),
});

export type WidgetHeadline = z.infer<typeof headlineSchema>;
export type WidgetColumn = z.infer<typeof columnSchema>;
export type WidgetSunContent = z.infer<typeof sunContentSchema>;
type WidgetMessageContent = z.infer<typeof messageContentSchema>;
export type WidgetContent = WidgetSunContent | WidgetMessageContent;
export type WidgetTimeline = z.infer<typeof widgetTimelineSchema>;

export const NO_LOCATION_CONTENT: WidgetMessageContent = {
  status: 'no-location',
  sunAltitudeDeg: 2,
  title: 'Choose a place',
  message: 'Tap to open Longlight.',
};

export const EXPIRED_CONTENT: WidgetMessageContent = {
  status: 'expired',
  sunAltitudeDeg: -5,
  title: 'Time to refresh',
  message: 'Open Longlight for the latest sun times.',
};

/** Returns the index of the entry in progress at `nowMs`, or −1 before the first one. */
export function findEntryIndex(entries: WidgetTimeline['entries'], nowMs: number): number {
  return findLastIndex(entries, (entry) => entry.startMs <= nowMs);
}

/** Returns what a widget shows at `nowMs`. Before the first entry, the clock has been set back. */
export function findWidgetContent({ entries }: WidgetTimeline, nowMs: number): WidgetContent {
  return entries[findEntryIndex(entries, nowMs)]?.content ?? EXPIRED_CONTENT;
}
