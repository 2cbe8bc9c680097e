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
  RestLightSchedule | { status: Exclude<PolarState, 'none'>; nextSunsetMs: number | null };

/** The stage follows the latest horizon crossing, not the date, so `warmer` lasts through midnight until sunrise. */
function findStage(
  sunDays: readonly SunDay[],
  nowMs: number,
): Pick<RestLightSchedule, 'stage' | 'nextSunriseMs'> {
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

/** Returns the stage at `nowMs` with today's times, or with yesterday's while one of those is still ahead. */
export function resolveRestLightState(
  location: ZonedCoordinates,
  nowMs: number,
  remoteByKey: RemoteSunTimesByKey,
): RestLightState {
  const todayIsoDate = getLocalIsoDate(nowMs, location.timeZone);
  const resolveDay = (dayOffset: number): SunDay =>
    resolveSunDay(location, addDays(todayIsoDate, dayOffset), remoteByKey);
  const yesterday = resolveDay(-1);
  const today = resolveDay(0);

  const isYesterdayPending =
    yesterday.sunsetMs !== null && nowMs < getRestLightTimes(yesterday.sunsetMs).warmerMs;
  const { sunsetMs } = isYesterdayPending ? yesterday : today;
  if (sunsetMs === null) {
    return {
      // The first day of the midnight sun has a sunrise, so its `polarState` is `none`.
      status: today.polarState === 'polar-night' ? 'polar-night' : 'polar-day',
      nextSunsetMs: findNextEventMs(location, SUN_EVENTS.sunset, nowMs),
    };
  }
  return {
    status: 'scheduled',
    todayIsoDate,
    ...getRestLightTimes(sunsetMs),
    ...findStage([yesterday, today, resolveDay(1)], nowMs),
  };
}
