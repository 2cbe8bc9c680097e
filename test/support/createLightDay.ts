import { createLightTimeline, type LightDay } from '@/domain/light-times/lightTimeline';
import type { ZonedCoordinates } from '@/domain/location/coordinates';
import { type RemoteSunTimesByKey, resolveSunDays } from '@/domain/solar';
import { addDays, type IsoDate } from '@/domain/time/isoDate';

interface LightDayOptions {
  uses24HourClock?: boolean;
  remoteByKey?: RemoteSunTimesByKey;
}

export function createLightDay(
  location: ZonedCoordinates,
  isoDate: IsoDate,
  { uses24HourClock = true, remoteByKey = {} }: LightDayOptions = {},
): LightDay {
  const sunDays = resolveSunDays(location, addDays(isoDate, -1), 3, remoteByKey);
  return {
    sunDay: sunDays[1],
    timeline: createLightTimeline(location, sunDays),
    clockFormat: { timeZone: location.timeZone, uses24HourClock },
  };
}
