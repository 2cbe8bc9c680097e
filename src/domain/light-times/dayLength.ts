import compact from 'lodash/compact';

import type { ZonedCoordinates } from '../location/coordinates';
import { computeSunDay, type SunDay } from '../solar';
import { formatDuration, getRoundedDurationMs } from '../time/formatDuration';
import { addDays, type IsoDate } from '../time/isoDate';
import { DAY_MS, SECOND_MS } from '../time/units';

/** So large a change occurs only beside a polar season, where the seconds are not significant. */
const MIN_MINUTES_WITHOUT_SECONDS = 10;

/** A polar day counts as 24 hours, although a solar day is up to 30 s longer or shorter. */
function getDayLengthMs({ polarState, daylight }: SunDay): number {
  if (polarState === 'polar-day') return DAY_MS;
  return daylight ? daylight.endMs - daylight.startMs : 0;
}

/** Returns "11 h 21 min", which agrees with the displayed sunrise and sunset. */
export function formatDayLength({ polarState, daylight }: SunDay): string {
  if (polarState === 'polar-day') return '24 h';
  return daylight ? formatDuration(getRoundedDurationMs(daylight)) : '0 h';
}

/** Both days come from the calculation: a remote time can differ from it by more than the change itself. */
export function computeDayLengthChangeMs(location: ZonedCoordinates, isoDate: IsoDate): number {
  return (
    getDayLengthMs(computeSunDay(location, isoDate)) -
    getDayLengthMs(computeSunDay(location, addDays(isoDate, -1)))
  );
}

/** Returns "−2 min 24 s", "+8 s" or "No change". */
export function formatDayLengthChange(changeMs: number): string {
  const totalSeconds = Math.round(Math.abs(changeMs) / SECOND_MS);
  if (totalSeconds === 0) return 'No change';

  const sign = changeMs > 0 ? '+' : '−';
  const minutes = Math.floor(totalSeconds / 60);
  const seconds = totalSeconds % 60;
  if (minutes >= MIN_MINUTES_WITHOUT_SECONDS) return sign + formatDuration(Math.abs(changeMs));
  return sign + compact([minutes > 0 && `${minutes} min`, seconds > 0 && `${seconds} s`]).join(' ');
}
