import type { Coordinates, ZonedCoordinates } from '../location/coordinates';
import type { TimeInterval } from '../time/interval';
import { getLocalTimestampMs, type IsoDate } from '../time/isoDate';
import { DAY_MS } from '../time/units';
import { type AltitudeCrossing, findAltitudeCrossings } from './crossings';
import { computeSunPosition, computeTransitMs, getEpochMeanNoonMs } from './position';
import { findEventMs, SUN_EVENTS } from './sunEvents';
import { ALL_THRESHOLDS_DEG, THRESHOLDS_DEG } from './thresholds';

export type PolarState = 'none' | 'polar-day' | 'polar-night';

export const POLAR_MESSAGES: Record<Exclude<PolarState, 'none'>, string> = {
  'polar-day': 'No sunset today (polar day)',
  'polar-night': 'No sunrise (polar night)',
};

/** The interval runs from the solar midnight before the solar noon of `isoDate` to the one after it. */
interface SunDayTimes extends TimeInterval {
  isoDate: IsoDate;
  solarNoonMs: number;
  /** Every crossing of `ALL_THRESHOLDS_DEG`, in time order. Read one with `findEventMs`. */
  crossings: AltitudeCrossing[];
  source: 'computed' | 'remote';
}

export interface SunDay extends SunDayTimes {
  sunriseMs: number | null;
  sunsetMs: number | null;
  sunriseAzimuthDeg: number | null;
  sunsetAzimuthDeg: number | null;
  noonAltitudeDeg: number;
  /** When the sun is up, clipped to the day; null in polar night. */
  daylight: TimeInterval | null;
  polarState: PolarState;
}

function getPolarState(crossesHorizon: boolean, noonAltitudeDeg: number): PolarState {
  if (crossesHorizon) return 'none';
  return noonAltitudeDeg >= THRESHOLDS_DEG.horizon ? 'polar-day' : 'polar-night';
}

/** Derives the remaining fields of a `SunDay` from `times`. */
export function buildSunDay(coordinates: Coordinates, times: SunDayTimes): SunDay {
  const getAzimuthDeg = (timestampMs: number | null): number | null =>
    timestampMs === null ? null : computeSunPosition(coordinates, timestampMs).azimuthDeg;

  const sunriseMs = findEventMs(times.crossings, SUN_EVENTS.sunrise);
  const sunsetMs = findEventMs(times.crossings, SUN_EVENTS.sunset);
  const noonAltitudeDeg = computeSunPosition(coordinates, times.solarNoonMs).altitudeDeg;
  const polarState = getPolarState(sunriseMs !== null || sunsetMs !== null, noonAltitudeDeg);

  // Near a pole the sun can set and then rise again within one day; daylight then lasts to the end of the day.
  const daylightStartMs = sunriseMs ?? times.startMs;
  const daylightEndMs = sunsetMs !== null && sunsetMs > daylightStartMs ? sunsetMs : times.endMs;

  return {
    ...times,
    sunriseMs,
    sunsetMs,
    sunriseAzimuthDeg: getAzimuthDeg(sunriseMs),
    sunsetAzimuthDeg: getAzimuthDeg(sunsetMs),
    noonAltitudeDeg,
    daylight: polarState === 'polar-night' ? null : { startMs: daylightStartMs, endMs: daylightEndMs },
    polarState,
  };
}

/** Returns the mean solar noon that is nearest to 12:00 on `isoDate`. */
export function getMeanNoonMs(location: ZonedCoordinates, isoDate: IsoDate): number {
  const clockNoonMs = getLocalTimestampMs(isoDate, '12:00', location.timeZone);
  if (Number.isNaN(clockNoonMs))
    throw new RangeError(`isoDate must be a YYYY-MM-DD date, received ${isoDate}`);

  const epochMeanNoonMs = getEpochMeanNoonMs(location.longitude);
  return epochMeanNoonMs + Math.round((clockNoonMs - epochMeanNoonMs) / DAY_MS) * DAY_MS;
}

export function computeSunDay(location: ZonedCoordinates, isoDate: IsoDate): SunDay {
  const meanNoonMs = getMeanNoonMs(location, isoDate);
  const getTransitMs = (dayOffset: number): number => computeTransitMs(meanNoonMs + dayOffset * DAY_MS);
  const interval = { startMs: getTransitMs(-0.5), endMs: getTransitMs(0.5) };

  return buildSunDay(location, {
    ...interval,
    isoDate,
    solarNoonMs: getTransitMs(0),
    crossings: findAltitudeCrossings(location, interval, ALL_THRESHOLDS_DEG),
    source: 'computed',
  });
}
