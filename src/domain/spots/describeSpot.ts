import { getDistance, getGreatCircleBearing } from 'geolib';

import { getSeasonWithoutSunset } from '../light-times/polarSeason';
import { getCompassPoint } from '../location/bearing';
import type { Coordinates } from '../location/coordinates';
import type { RidgeAngles } from '../ridge/directSun';
import { POLAR_MESSAGES, type SunDay } from '../solar';
import { type ClockFormat, formatClockTime, formatDayOffset } from '../time/formatClockTime';
import { formatTimeZoneName, getUtcOffsetMinutes, isSupportedTimeZone } from '../time/timeZone';
import { formatDistance, type UnitSystem } from '../units/formatMeasurement';

/** A shorter distance is within the error of a position fix. */
export const MIN_DISTANCE_METERS = 100;

export interface SunsetText {
  /** "Sunset 19:03", or why there is none. */
  title: string;
  /** "+1 day · Reykjavik time"; empty for a time that is today on the phone's clock. */
  detail: string;
}

function describeTimeZone(timestampMs: number, timeZone: string, phoneTimeZone: string): string | null {
  if (!isSupportedTimeZone(timeZone)) return 'Your phone’s time';
  if (getUtcOffsetMinutes(timestampMs, timeZone) === getUtcOffsetMinutes(timestampMs, phoneTimeZone))
    return null;
  return `${formatTimeZoneName(timestampMs, timeZone)} time`;
}

/** `clockFormat` has the spot's zone. */
export function describeSpotSunset(
  sunDay: SunDay,
  clockFormat: ClockFormat,
  phoneTimeZone: string,
): SunsetText {
  const { sunsetMs, isoDate } = sunDay;
  if (sunsetMs === null) return { title: POLAR_MESSAGES[getSeasonWithoutSunset(sunDay)], detail: '' };

  const details = [
    formatDayOffset(sunsetMs, isoDate, clockFormat.timeZone),
    describeTimeZone(sunsetMs, clockFormat.timeZone, phoneTimeZone),
  ];
  return {
    title: `Sunset ${formatClockTime(sunsetMs, clockFormat)}`,
    detail: details.filter(Boolean).join(' · '),
  };
}

/** Returns "33 km WNW", or "Here". */
export function describeSpotDistance(origin: Coordinates, spot: Coordinates, unitSystem: UnitSystem): string {
  const distanceMeters = getDistance(origin, spot);
  if (distanceMeters < MIN_DISTANCE_METERS) return 'Here';
  return `${formatDistance(distanceMeters, unitSystem)} ${getCompassPoint(getGreatCircleBearing(origin, spot))}`;
}

/** Returns "Ridge 24° east, 10° west", or null for a flat horizon. */
export function describeSpotRidges({ eastRidgeDeg, westRidgeDeg }: RidgeAngles): string | null {
  const sides = [eastRidgeDeg && `${eastRidgeDeg}° east`, westRidgeDeg && `${westRidgeDeg}° west`].filter(
    Boolean,
  );
  return sides.length > 0 ? `Ridge ${sides.join(', ')}` : null;
}
