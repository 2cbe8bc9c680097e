import maxBy from 'lodash/maxBy';

import { type ClockFormat, formatClockRange } from '../time/formatClockTime';
import { formatNearbyDate } from '../time/formatNearbyDate';
import { getLocalDayInterval, getLocalIsoDate, type IsoDate } from '../time/isoDate';
import { getUvCategory, type UvCategory, type UvHour } from './uvIndex';

export const UV_ADVICE: Record<UvCategory, string> = {
  Low: 'No sun protection needed.',
  Moderate: 'Wear a hat and sunscreen.',
  High: 'Use sunscreen and find shade.',
  'Very high': 'Cover up and avoid the midday sun.',
  Extreme: 'Skin burns in minutes. Stay in the shade.',
};

interface UvPeak extends UvHour {
  uvIndex: number;
}

/** Returns the hour with the highest index, or null if every index is absent or rounds to 0. */
export function findUvPeak(hours: readonly UvHour[]): UvPeak | null {
  const peak = maxBy(hours, 'uvIndex');
  return peak?.uvIndex && Math.round(peak.uvIndex) > 0 ? { ...peak, uvIndex: peak.uvIndex } : null;
}

/** Returns "Peaks at 5 (moderate) tomorrow, 13:00–14:00." for the 24 `hours` that begin with the current one. */
export function describeComingUvPeak(
  hours: readonly UvHour[],
  todayIsoDate: IsoDate,
  clockFormat: ClockFormat,
): string {
  const midnightMs = getLocalDayInterval(todayIsoDate, clockFormat.timeZone).endMs;
  const peak = findUvPeak(hours.filter((hour) => hour.startMs < midnightMs)) ?? findUvPeak(hours);
  if (!peak) return 'It stays at 0 for the next 24 hours.';
  if (peak.startMs === hours[0]?.startMs) return 'It won’t get stronger today.';

  const level = `${Math.round(peak.uvIndex)} (${getUvCategory(peak.uvIndex).toLowerCase()})`;
  const dayName = formatNearbyDate(getLocalIsoDate(peak.startMs, clockFormat.timeZone), todayIsoDate);
  return `Peaks at ${level} ${dayName}, ${formatClockRange(peak, clockFormat)}.`;
}
