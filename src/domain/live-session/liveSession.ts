import { z } from 'zod';

import { activeLocationSchema } from '../location/location';

export const liveSessionSchema = z.object({
  id: z.string(),
  /** Includes the `spotId`, if the location is a saved spot. */
  location: activeLocationSchema,
  startedAtMs: z.number(),
  goldenStartMs: z.number(),
  /** The end of the tracked golden hour. */
  endsAtMs: z.number(),
  /** Null for a golden hour in polar day or polar night. */
  sunEvent: z.object({ name: z.enum(['sunrise', 'sunset']), timestampMs: z.number() }).nullable(),
  state: z.enum(['active', 'ended']),
});

/** The tracking of one golden hour on the Lock Screen. */
export type LiveSession = z.infer<typeof liveSessionSchema>;

/** Returns when the activity of `session` next changes: at the start of golden hour, then at its end. */
export function getNextTransitionMs(session: LiveSession, nowMs: number): number {
  return nowMs < session.goldenStartMs ? session.goldenStartMs : session.endsAtMs;
}
