import upperFirst from 'lodash/upperFirst';

import type { Coordinates } from '../location/coordinates';
import { findNextEventMs, POLAR_MESSAGES, type PolarState, SUN_EVENTS } from '../solar';
import { type ClockFormat, formatClockTime, formatDayOffset } from '../time/formatClockTime';
import { formatDate } from '../time/formatDate';
import { formatNearbyDate } from '../time/formatNearbyDate';
import { getDisplayedIsoDate, getLocalIsoDate } from '../time/isoDate';
import { summarizeSky } from './describeSky';
import { hasEventPassed, type OutlookDay } from './outlook';
import type { ScoreLabel } from './skyScore';

interface OutlookDayText {
  caption: string;
  headline: string;
  summary: string;
  verdict?: string;
}

const VERDICTS: Record<ScoreLabel, string> = {
  Poor: 'Save the trip for another day.',
  Fair: 'Go if you’re nearby.',
  Good: 'Worth the trip.',
  Vivid: 'Don’t miss it.',
};

/** A day that has only one of the two events begins or ends with the sun up at solar midnight. */
const NO_EVENT_REASONS: Record<PolarState, string> = {
  'polar-day': 'Polar day',
  'polar-night': 'Polar night',
  none: 'Midnight sun',
};

/** Returns "19:03", "00:04 +1 day", or why the event does not occur. */
export function formatOutlookTime(day: OutlookDay, clockFormat: ClockFormat): string {
  if (day.status === 'no-event') return NO_EVENT_REASONS[day.polarState];
  const clockTime = formatClockTime(day.eventMs, clockFormat);
  const dayOffset = formatDayOffset(day.eventMs, day.isoDate, clockFormat.timeZone);
  return dayOffset ? `${clockTime} ${dayOffset}` : clockTime;
}

/** Returns "Tonight", "Today", "Tomorrow" or "Thursday". Yesterday's sunset is tonight's until it has passed. */
export function formatOutlookDayName(day: OutlookDay, timeZone: string, nowMs: number): string {
  const todayIsoDate = getLocalIsoDate(nowMs, timeZone);
  const isCurrentDay =
    day.isoDate === todayIsoDate || (day.isoDate < todayIsoDate && !hasEventPassed(day, nowMs));
  const isTonight = isCurrentDay && day.event === 'sunset' && day.status !== 'no-event';
  return isTonight ? 'Tonight' : upperFirst(formatNearbyDate(day.isoDate, todayIsoDate));
}

/** Returns "Good 76", "No data" or "No sunset". */
export function formatOutlookResult(day: OutlookDay): string {
  if (day.status === 'scored') return `${day.skyScore.label} ${day.skyScore.score}`;
  return day.status === 'no-data' ? 'No data' : `No ${day.event}`;
}

/** Returns "Today’s sunset has passed · Good 76". */
export function describePassedEvent(today: OutlookDay): string {
  const statement = `Today’s ${today.event} has passed`;
  return today.status === 'scored' ? `${statement} · ${formatOutlookResult(today)}` : statement;
}

function describeNextEvent(
  { event, polarState, solarNoonMs }: Extract<OutlookDay, { status: 'no-event' }>,
  coordinates: Coordinates,
  clockFormat: ClockFormat,
): string {
  const nextEventMs = findNextEventMs(coordinates, SUN_EVENTS[event], solarNoonMs);
  const isoDate = getDisplayedIsoDate(nextEventMs, clockFormat.timeZone);
  const date = formatDate(isoDate, 'weekdayDayMonth');
  const clockTime = formatClockTime(nextEventMs, clockFormat);
  return polarState === 'polar-night' && event === 'sunset'
    ? `Once the sun is back, it first sets on ${date} at ${clockTime}.`
    : `The next ${event} is on ${date} at ${clockTime}.`;
}

/** Returns the text of the hero. */
export function describeOutlookDay(
  day: OutlookDay,
  coordinates: Coordinates,
  clockFormat: ClockFormat,
  nowMs: number,
): OutlookDayText {
  const todayIsoDate = getLocalIsoDate(nowMs, clockFormat.timeZone);
  const dayName = formatOutlookDayName(day, clockFormat.timeZone, nowMs);

  if (day.status === 'no-event') {
    const { isoDate, event, polarState } = day;
    return {
      caption:
        isoDate === todayIsoDate && polarState !== 'none'
          ? POLAR_MESSAGES[polarState]
          : `${dayName} has no ${event}`,
      headline: NO_EVENT_REASONS[polarState],
      summary: describeNextEvent(day, coordinates, clockFormat),
    };
  }

  const caption = `${dayName}’s ${day.event} · ${formatOutlookTime(day, clockFormat)}`;
  if (day.status === 'no-data') {
    return {
      caption,
      headline: 'No score',
      summary: 'The forecast has no cloud data for this time. Check again later.',
    };
  }

  const { skyScore, event } = day;
  const verdict = hasEventPassed(day, nowMs) ? `This ${event} has passed.` : VERDICTS[skyScore.label];
  return { caption, headline: skyScore.label, summary: summarizeSky(skyScore, event), verdict };
}
