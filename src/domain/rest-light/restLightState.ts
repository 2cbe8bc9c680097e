import { getSeasonWithoutSunset } from '../light-times/polarSeason';
import type { ZonedCoordinates } from '../location/coordinates';
import {
  findNextEventMs,
  type PolarState,
  type RemoteSunTimesByKey,
  resolveSunDay,
  SUN_EVENTS,
  type SunDay,
  THRESHOLDS_DEG,
} from '../solar';
import { addDays, getLocalIsoDate, type IsoDate } from '../time/isoDate';
import { roundToMinute } from '../time/units';
import { getRestLightTimes, type RestLightTimes } from './restLightTimes';

export type RestLightStage = 'before-sunset' | 'night-shift' | 'warmer';

export interface RestLightSchedule extends RestLightTimes {
  status: 'scheduled';
  stage: RestLightStage;
  todayIsoDate: IsoDate;
  /** Null if the sun does not rise by the end of tomorrow. */
  nextSunriseMs: number | null;
}

export type RestLightState =
  RestLightSchedule | { status: Exclude<PolarState, 'none'>; nextSunsetMs: number };

type AdjacentDays = readonly [yesterday: SunDay, today: SunDay, tomorrow: SunDay];

/** The stage follows the latest horizon crossing, not the date, so `warmer` lasts through midnight until sunrise. */
function findStage(sunDays: AdjacentDays, nowMs: number): Pick<RestLightSchedule, 'stage' | 'nextSunriseMs'> {
  const crossings = sunDays
    .flatMap((sunDay) => sunDay.crossings)
    .filter(({ thresholdDeg }) => thresholdDeg === THRESHOLDS_DEG.horizon)
    .map(({ direction, timestampMs }) => ({ direction, timestampMs: roundToMinute(timestampMs) }));
  const latestCrossing = crossings.filter(({ timestampMs }) => timestampMs <= nowMs).at(-1);
  const nextSunrise = crossings.find(
    ({ direction, timestampMs }) => direction === 'rising' && timestampMs > nowMs,
  );
  const nextSunriseMs = nextSunrise?.timestampMs ?? null;

  if (latestCrossing?.direction !== 'setting') return { stage: 'before-sunset', nextSunriseMs };
  const { warmerMs } = getRestLightTimes(latestCrossing.timestampMs);
  return { stage: nowMs < warmerMs ? 'night-shift' : 'warmer', nextSunriseMs };
}

/** Returns today, or yesterday while one of its times is still ahead. A day whose night has ended is never returned. */
function selectListedDay([yesterday, today, tomorrow]: AdjacentDays, nowMs: number): SunDay {
  const hasSunRisen = ({ sunriseMs }: SunDay): boolean =>
    sunriseMs !== null && roundToMinute(sunriseMs) <= nowMs;
  // Where solar midnight precedes 00:00, tomorrow's sunrise can fall on today's date.
  if (hasSunRisen(tomorrow)) return tomorrow;
  if (hasSunRisen(today) || yesterday.sunsetMs === null) return today;
  return nowMs < getRestLightTimes(yesterday.sunsetMs).warmerMs ? yesterday : today;
}

export function resolveRestLightState(
  location: ZonedCoordinates,
  nowMs: number,
  remoteByKey: RemoteSunTimesByKey,
): RestLightState {
  const todayIsoDate = getLocalIsoDate(nowMs, location.timeZone);
  const resolveDay = (dayOffset: number): SunDay =>
    resolveSunDay(location, addDays(todayIsoDate, dayOffset), remoteByKey);
  const sunDays: AdjacentDays = [resolveDay(-1), resolveDay(0), resolveDay(1)];

  const listedDay = selectListedDay(sunDays, nowMs);
  const { sunsetMs } = listedDay;
  if (sunsetMs === null) {
    return {
      status: getSeasonWithoutSunset(listedDay),
      nextSunsetMs: findNextEventMs(location, SUN_EVENTS.sunset, nowMs),
    };
  }
  return {
    status: 'scheduled',
    todayIsoDate,
    ...getRestLightTimes(sunsetMs),
    ...findStage(sunDays, nowMs),
  };
}
