import { formatAltitude } from '../location/bearing';
import { computeDirectSun, type RidgeAngles } from '../ridge/directSun';
import {
  computeSunPosition,
  type Coordinates,
  findAltitudeCrossings,
  getDayHalfInterval,
  type SunDay,
  THRESHOLDS_DEG,
  type TimeInterval,
} from '../solar';
import { formatClockTime } from '../time/formatClockTime';
import { roundIntervalToMinutes } from '../time/interval';
import { HOUR_MS, roundToMinute } from '../time/units';
import { type ChartTimeline, getFullDayInterval, isOnChart } from './chartTimeline';

type TwilightRange = 'dawn' | 'dusk';
export type AltitudeRange = 'full-day' | TwilightRange;

/** What the altitude chart shows for one range. */
export interface AltitudeView {
  interval: TimeInterval;
  /** Where the cursor goes if it is outside `interval` when the range is selected. Null is the default instant. */
  initialCursorMs: number | null;
  /** The instants to label on the time axis, most important first. */
  eventTimesMs?: number[];
  /** Explains a dawn or dusk that is absent or incomplete. */
  note?: string;
}

/** The zoomed ranges span golden hour to nautical twilight, and a ridge, with these margins. */
const UPPER_MARGIN_DEG = 3;
const LOWER_MARGIN_DEG = 2;
const MIN_ZOOM_DURATION_MS = HOUR_MS;
/** A smaller change of altitude in half a day occurs only beside a pole. */
const MIN_DAILY_VARIATION_DEG = 0.5;

const { goldenUpper, horizon, goldenLower, civil, nautical } = THRESHOLDS_DEG;
/** Most important first. */
const EVENT_THRESHOLDS_DEG = [goldenLower, civil, horizon, goldenUpper, nautical];

function findRidgeCrossing(
  spot: (Coordinates & RidgeAngles) | null,
  sunDay: SunDay,
  range: TwilightRange,
): { ridgeDeg: number; timestampMs: number } | null {
  const crossing = computeDirectSun(spot, sunDay)[range === 'dawn' ? 'first' : 'last'];
  return crossing?.status === 'crosses' ? crossing : null;
}

/** Returns the part of the morning or evening in which the sun is near the horizon, or all of it if there is none. */
function findZoomInterval(
  coordinates: Coordinates,
  sunDay: SunDay,
  range: TwilightRange,
  ridgeDeg = 0,
): TimeInterval {
  const halfDay = getDayHalfInterval(sunDay, range === 'dawn' ? 'morning' : 'evening');
  const findCrossingMs = (altitudeDeg: number): number | undefined =>
    findAltitudeCrossings(coordinates, halfDay, [altitudeDeg])[0]?.timestampMs;

  const upperDeg = Math.max(goldenUpper, ridgeDeg) + UPPER_MARGIN_DEG;
  const lowerDeg = nautical - LOWER_MARGIN_DEG;
  const startMs = findCrossingMs(range === 'dawn' ? lowerDeg : upperDeg) ?? halfDay.startMs;
  const endMs = findCrossingMs(range === 'dawn' ? upperDeg : lowerDeg) ?? halfDay.endMs;
  return roundIntervalToMinutes(endMs - startMs >= MIN_ZOOM_DURATION_MS ? { startMs, endMs } : halfDay);
}

function getEndNearerHorizonMs(coordinates: Coordinates, { startMs, endMs }: TimeInterval): number {
  const getDistanceDeg = (timestampMs: number): number =>
    Math.abs(computeSunPosition(coordinates, timestampMs).altitudeDeg);
  return getDistanceDeg(startMs) < getDistanceDeg(endMs) ? startMs : endMs;
}

function explainIncompleteTwilight(
  { location, clockFormat }: ChartTimeline,
  sunDay: SunDay,
  range: TwilightRange,
): string | undefined {
  const solarMidnightMs = range === 'dawn' ? sunDay.startMs : sunDay.endMs;
  const lowestDeg = computeSunPosition(location, solarMidnightMs).altitudeDeg;
  const highestDeg = sunDay.noonAltitudeDeg;
  const lowest = `${formatAltitude(lowestDeg)} at ${formatClockTime(solarMidnightMs, clockFormat)}`;
  const highest = `${formatAltitude(highestDeg)} at ${formatClockTime(sunDay.solarNoonMs, clockFormat)}`;
  const eventName = range === 'dawn' ? 'sunrise' : 'sunset';

  if (highestDeg - lowestDeg < MIN_DAILY_VARIATION_DEG)
    return `No ${range}: the sun stays near ${formatAltitude(highestDeg)} all day.`;
  if (lowestDeg >= horizon) return `No ${eventName}: the sun stays up. Its lowest point is ${lowest}.`;
  if (highestDeg < horizon) return `No ${eventName}: the sun stays down. Its highest point is ${highest}.`;
  if (lowestDeg >= goldenLower) return `No blue hour: the sun only dips to ${lowest}.`;
  return undefined;
}

function createTwilightView(
  timeline: ChartTimeline,
  sunDay: SunDay,
  range: TwilightRange,
  spot: (Coordinates & RidgeAngles) | null,
): AltitudeView {
  const ridgeCrossing = findRidgeCrossing(spot, sunDay, range);
  const interval = findZoomInterval(timeline.location, sunDay, range, ridgeCrossing?.ridgeDeg);
  const listCrossingTimesMs = (thresholdDeg: number): number[] =>
    sunDay.crossings
      .filter(
        (crossing) => crossing.thresholdDeg === thresholdDeg && isOnChart(interval, crossing.timestampMs),
      )
      .map((crossing) => crossing.timestampMs);

  const eventTimesMs = EVENT_THRESHOLDS_DEG.flatMap(listCrossingTimesMs);
  if (ridgeCrossing && isOnChart(interval, ridgeCrossing.timestampMs))
    eventTimesMs.unshift(ridgeCrossing.timestampMs);
  const mainEventMs = listCrossingTimesMs(horizon)[0] ?? eventTimesMs[0];

  return {
    interval,
    initialCursorMs: roundToMinute(mainEventMs ?? getEndNearerHorizonMs(timeline.location, interval)),
    // A single time gives the axis no scale, so it keeps its round clock times.
    eventTimesMs: eventTimesMs.length > 1 ? eventTimesMs : undefined,
    note: explainIncompleteTwilight(timeline, sunDay, range),
  };
}

/** Today, `dawn` and `dusk` are the one in progress, else the next one. `anchorMs` applies to `full-day` only. */
export function createAltitudeView(
  timeline: ChartTimeline,
  range: AltitudeRange,
  spot: (Coordinates & RidgeAngles) | null,
  anchorMs: number | null,
): AltitudeView {
  if (range === 'full-day')
    return { interval: getFullDayInterval(timeline, anchorMs), initialCursorMs: null };

  const endsAfterNow = (sunDay: SunDay): boolean =>
    createTwilightView(timeline, sunDay, range, spot).interval.endMs > timeline.defaultInstantMs;
  const upcomingSunDay = timeline.isToday ? timeline.sunDays.find(endsAfterNow) : undefined;
  return createTwilightView(timeline, upcomingSunDay ?? timeline.sunDay, range, spot);
}
