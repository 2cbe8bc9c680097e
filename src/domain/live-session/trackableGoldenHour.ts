import { findBandPeriod } from '../light-times/bandPeriods';
import type { LightTimeline } from '../light-times/lightTimeline';
import { THRESHOLDS_DEG, type TimeInterval } from '../solar';
import { containsTimestamp } from '../time/interval';
import { HOUR_MS, MINUTE_MS } from '../time/units';
import type { LiveSession } from './liveSession';

/** iOS ends a Live Activity after this time. */
export const MAX_SESSION_HOURS = 8;

export type TrackableGoldenHour = TimeInterval & Pick<LiveSession, 'sunEvent'>;

/** Returns the last sunrise or sunset of `timeline` within `period`. */
function findSunEvent({ crossings }: LightTimeline, period: TimeInterval): LiveSession['sunEvent'] {
  const crossing = crossings.findLast(
    ({ thresholdDeg, timestampMs }) =>
      thresholdDeg === THRESHOLDS_DEG.horizon && containsTimestamp(period, timestampMs),
  );
  if (!crossing) return null;
  return { name: crossing.direction === 'rising' ? 'sunrise' : 'sunset', timestampMs: crossing.timestampMs };
}

/** Returns the golden hour in progress at `nowMs`, else the next one. Near a pole it can be months away. */
export function findTrackableGoldenHour(timeline: LightTimeline, nowMs: number): TrackableGoldenHour {
  const period = findBandPeriod(timeline, 'golden', nowMs);
  return { startMs: period.startMs, endMs: period.endMs, sunEvent: findSunEvent(timeline, period) };
}

/** Returns the first whole minute at which a session for `goldenHour` can start. */
export function getTrackingAvailableMs(goldenHour: TimeInterval): number {
  return Math.ceil((goldenHour.endMs - MAX_SESSION_HOURS * HOUR_MS) / MINUTE_MS) * MINUTE_MS;
}
