import type { ChartTimeline } from '@/domain/charts/chartTimeline';
import { createLightTimeline } from '@/domain/light-times/lightTimeline';
import type { ZonedCoordinates } from '@/domain/location/coordinates';
import { type RemoteSunTimesByKey, resolveSunDay, resolveSunDays } from '@/domain/solar';
import { addDays, getLocalIsoDate } from '@/domain/time/isoDate';

/** Returns the timeline of today at `location` when the time is `isoInstant`, with a 24-hour clock. */
export function createChartTimeline(
  location: ZonedCoordinates,
  isoInstant: string,
  remoteByKey: RemoteSunTimesByKey = {},
): ChartTimeline {
  const nowMs = Date.parse(isoInstant);
  const isoDate = getLocalIsoDate(nowMs, location.timeZone);
  return {
    ...createLightTimeline(location, resolveSunDays(location, addDays(isoDate, -1), 4, remoteByKey)),
    location,
    clockFormat: { timeZone: location.timeZone, uses24HourClock: true },
    isToday: true,
    defaultInstantMs: nowMs,
    sunDay: resolveSunDay(location, isoDate, remoteByKey),
  };
}
