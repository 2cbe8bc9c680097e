import uniq from 'lodash/uniq';

import { formatCoordinates } from '../location/coordinates';
import type { ActiveLocation, NamedLocation } from '../location/location';
import type { DirectSun } from '../ridge/directSun';
import type { DayHalf, SunDay } from '../solar';
import { formatClockTime } from '../time/formatClockTime';
import { formatDate } from '../time/formatDate';
import { isSupportedTimeZone, toZonedDateTime } from '../time/timeZone';
import { DAY_HALF_LABELS, DAY_HALVES } from './dayHalves';
import { formatDayLength } from './dayLength';
import type { LightDay } from './lightTimeline';
import { listLightTimeRows } from './lightTimeRows';
import { joinTimeText } from './timeText';

/** Returns "Europe/Lisbon (UTC+1)", or "Europe/Lisbon (UTC+1, then UTC+0)" across a clock change. */
function describeTimeZone(timeZone: string, sunDays: readonly SunDay[]): string {
  const offsets = uniq(
    sunDays.map((sunDay) => `UTC${toZonedDateTime(sunDay.solarNoonMs, timeZone).toFormat('Z')}`),
  ).join(', then ');
  // The sign in an Etc/ name is the reverse of its offset, and the times of an unsupported zone follow the phone.
  const hasUsefulName = isSupportedTimeZone(timeZone) && !timeZone.startsWith('Etc/');
  return hasUsefulName ? `${timeZone} (${offsets})` : offsets;
}

/** The phone's position can be the user's home, so it is shared only to about 1 km. */
function describeLocation(location: NamedLocation & Partial<ActiveLocation>): string[] {
  if (location.source === 'position') return [`Near ${formatCoordinates(location, 2)}`];
  // A location without a name of its own is named by its coordinates.
  return uniq([location.name, formatCoordinates(location)]);
}

/** Joins `sections` of lines below a heading that names the location, `dateLabel` and the zone of `sunDays`. */
export function composeShareText(
  location: NamedLocation,
  dateLabel: string,
  sunDays: readonly SunDay[],
  sections: readonly string[][],
): string {
  const heading = [
    `Light times for ${dateLabel}`,
    ...describeLocation(location),
    `Time zone: ${describeTimeZone(location.timeZone, sunDays)}`,
  ];
  return [heading, ...sections, ['Estimates from Longlight']].map((lines) => lines.join('\n')).join('\n\n');
}

export function buildDayShareText(location: NamedLocation, day: LightDay, directSun: DirectSun): string {
  const { sunDay, clockFormat } = day;
  const listHalfLines = (half: DayHalf): string[] => [
    DAY_HALF_LABELS[half],
    ...listLightTimeRows(day, half, directSun).map(
      ({ title, time, detail }) => `${title}: ${joinTimeText(time)} · ${detail}`,
    ),
  ];
  const summaryLines = [
    `Solar noon: ${formatClockTime(sunDay.solarNoonMs, clockFormat)}`,
    `Day length: ${formatDayLength(sunDay)}`,
  ];
  const sections = [...DAY_HALVES.map(listHalfLines), summaryLines];
  return composeShareText(location, formatDate(sunDay.isoDate, 'full'), [sunDay], sections);
}
