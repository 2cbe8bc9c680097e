import { type LightTimeline, listRoundedPeriods } from '../light-times/lightTimeline';
import type { ZonedCoordinates } from '../location/coordinates';
import { computeSunPosition, getLightPhase, type LightPhase, type SunDay } from '../solar';
import { type ClockFormat, formatClockTime } from '../time/formatClockTime';
import { formatDate } from '../time/formatDate';
import { containsTimestamp, roundIntervalToMinutes, type TimeInterval } from '../time/interval';
import { getDisplayedIsoDate } from '../time/isoDate';
import { DAY_MS, roundToMinute } from '../time/units';

/**
 * What the altitude chart and the intensity chart share. It covers every interval that a chart can show, and
 * none of it changes when the cursor moves.
 */
export interface ChartTimeline extends LightTimeline {
  location: ZonedCoordinates;
  clockFormat: ClockFormat;
  isToday: boolean;
  /** The minute that is displayed while there is no cursor: the current minute if `isToday`. */
  defaultInstantMs: number;
  /** The selected date. */
  sunDay: SunDay;
}

/** Unlike `containsTimestamp`, includes the end of `interval`, which is the right edge of a chart. */
export function isOnChart(interval: TimeInterval, timestampMs: number): boolean {
  return timestampMs >= interval.startMs && timestampMs <= interval.endMs;
}

export function startsAtCurrentMinute(timeline: ChartTimeline, interval: TimeInterval): boolean {
  return timeline.isToday && interval.startMs === timeline.defaultInstantMs;
}

/** Returns the phase at the minute `instantMs`. It changes at the same clock time as in the list of light times. */
export function getTimelinePhase(timeline: ChartTimeline, instantMs: number): LightPhase {
  const period = listRoundedPeriods(timeline).find((candidate) => containsTimestamp(candidate, instantMs));
  return period?.phase ?? getLightPhase(computeSunPosition(timeline.location, instantMs).altitudeDeg);
}

/** Returns the end of the night that contains `instantMs`, or null if there is none or it outlasts `timeline`. */
export function findFirstLightMs(timeline: ChartTimeline, instantMs: number): number | null {
  const endingPeriods = listRoundedPeriods(timeline).slice(0, -1);
  const period = endingPeriods.find((candidate) => containsTimestamp(candidate, instantMs));
  return period?.phase === 'night' ? period.endMs : null;
}

/** Returns whether a cursor that moves from `fromMs` to `toMs` passes the horizon or the edge of a band. */
export function crossesBandEdge(timeline: ChartTimeline, fromMs: number, toMs: number): boolean {
  return timeline.crossings
    .map((crossing) => roundToMinute(crossing.timestampMs))
    .some((edgeMs) => edgeMs > Math.min(fromMs, toMs) && edgeMs <= Math.max(fromMs, toMs));
}

/**
 * Returns the interval of a 24-hour chart: from now if the selected date is today, else that date's `SunDay`.
 * If `anchorMs` is outside that interval, returns the `SunDay` that contains `anchorMs`.
 */
export function getFullDayInterval(timeline: ChartTimeline, anchorMs: number | null): TimeInterval {
  const { isToday, defaultInstantMs, sunDay, sunDays } = timeline;
  const interval = isToday
    ? { startMs: defaultInstantMs, endMs: defaultInstantMs + DAY_MS }
    : roundIntervalToMinutes(sunDay);
  if (anchorMs === null) return interval;
  const candidates = [interval, ...sunDays.map(roundIntervalToMinutes)];
  return candidates.find((candidate) => isOnChart(candidate, anchorMs)) ?? interval;
}

/** Returns "18:15", or "Wed 08:05" for an instant that is not on the selected date. */
export function formatTimelineInstant({ clockFormat, sunDay }: ChartTimeline, instantMs: number): string {
  const clockTime = formatClockTime(instantMs, clockFormat);
  const isoDate = getDisplayedIsoDate(instantMs, clockFormat.timeZone);
  return isoDate === sunDay.isoDate ? clockTime : `${formatDate(isoDate, 'weekday')} ${clockTime}`;
}

/** Returns "from 18:15 to Wed 18:15". */
export function describeTimelineInterval(timeline: ChartTimeline, { startMs, endMs }: TimeInterval): string {
  return `from ${formatTimelineInstant(timeline, startMs)} to ${formatTimelineInstant(timeline, endMs)}`;
}
