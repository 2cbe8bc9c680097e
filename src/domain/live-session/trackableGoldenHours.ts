import type { ZonedCoordinates } from '../location/coordinates';
import {
  findCurrentOrNextPeriod,
  joinSunDayPeriods,
  listLightPeriods,
  type RemoteSunTimesByKey,
  resolveSunDays,
  type SunDay,
  THRESHOLDS_DEG,
  type TimeInterval,
} from '../solar';
import { ANNUAL_SEARCH_DURATION_MS } from '../solar/crossings';
import { containsTimestamp } from '../time/interval';
import { addDays, getLocalDayInterval, type IsoDate } from '../time/isoDate';
import { HOUR_MS, MINUTE_MS } from '../time/units';
import type { LiveSession } from './liveSession';

/** iOS ends a Live Activity after this time. */
export const MAX_SESSION_HOURS = 8;
/** Yesterday to the day after tomorrow, so that a golden hour that spans either midnight is complete. */
const NEARBY_DAY_COUNT = 4;

export type TrackableGoldenHour = TimeInterval & Pick<LiveSession, 'sunEvent'>;

/** Returns the last sunrise or sunset within `period`. */
function findSunEvent(sunDays: readonly SunDay[], period: TimeInterval): LiveSession['sunEvent'] {
  const crossing = sunDays
    .flatMap((sunDay) => sunDay.crossings)
    .filter(
      ({ thresholdDeg, timestampMs }) =>
        thresholdDeg === THRESHOLDS_DEG.horizon && containsTimestamp(period, timestampMs),
    )
    .at(-1);
  if (!crossing) return null;
  return { name: crossing.direction === 'rising' ? 'sunrise' : 'sunset', timestampMs: crossing.timestampMs };
}

/**
 * Returns golden hours in time order, such that the one in progress or next at any instant of `todayIsoDate`
 * is among them. Near a pole the last one can be months away.
 */
export function listTrackableGoldenHours(
  location: ZonedCoordinates,
  todayIsoDate: IsoDate,
  remoteByKey: RemoteSunTimesByKey,
): TrackableGoldenHour[] {
  const today = getLocalDayInterval(todayIsoDate, location.timeZone);
  const sunDays = resolveSunDays(location, addDays(todayIsoDate, -1), NEARBY_DAY_COUNT, remoteByKey);
  // The last period is clipped, so its end is not a real one.
  const periods = joinSunDayPeriods(sunDays)
    .slice(0, -1)
    .filter(({ phase }) => phase === 'golden');

  if (!findCurrentOrNextPeriod(periods, 'golden', today.endMs)) {
    const year = { startMs: today.startMs, endMs: today.startMs + ANNUAL_SEARCH_DURATION_MS };
    const distantPeriod = findCurrentOrNextPeriod(listLightPeriods(location, year), 'golden', today.endMs);
    if (distantPeriod) periods.push(distantPeriod);
  }
  return periods.map((period) => ({
    startMs: period.startMs,
    endMs: period.endMs,
    sunEvent: findSunEvent(sunDays, period),
  }));
}

/** Returns the first whole minute at which a session for `goldenHour` can start. */
export function getTrackingAvailableMs(goldenHour: TimeInterval): number {
  return Math.ceil((goldenHour.endMs - MAX_SESSION_HOURS * HOUR_MS) / MINUTE_MS) * MINUTE_MS;
}
