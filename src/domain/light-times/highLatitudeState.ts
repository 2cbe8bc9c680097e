import { formatAltitude } from '../location/bearing';
import { computeSunPosition, POLAR_MESSAGES, SUN_EVENTS, THRESHOLDS_DEG } from '../solar';
import { formatClockTime } from '../time/formatClockTime';
import { containsTimestamp } from '../time/interval';
import { findBandPeriod, type LightBand } from './bandPeriods';
import { findNextTimelineEventMs, type LightDay } from './lightTimeline';
import { getPolarSeason } from './polarSeason';
import { formatDayMonth } from './timeText';

export interface HighLatitudeState {
  kind: 'polar-day' | 'polar-night' | 'all-day-golden' | 'white-night';
  title: string;
  /** Says what the sun does, what that means for golden or blue hour, and when a missing event returns. */
  message: string;
}

/** One degree below civil twilight, so that the white nights of St Petersburg and Helsinki count. */
const WHITE_NIGHT_MIN_ALTITUDE_DEG = -7;

function getMidnightAltitudeDeg({ timeline, sunDay }: LightDay): number {
  return computeSunPosition(timeline.coordinates, sunDay.endMs).altitudeDeg;
}

function formatReturnDate(band: LightBand, day: LightDay): string {
  return formatDayMonth(findBandPeriod(day.timeline, band, day.sunDay.endMs).startMs, day);
}

function describeNextEvent(eventName: 'sunrise' | 'sunset', day: LightDay): string {
  const eventMs = findNextTimelineEventMs(day.timeline, SUN_EVENTS[eventName], day.sunDay.endMs);
  return `The next ${eventName} is on ${formatDayMonth(eventMs, day)} at ${formatClockTime(eventMs, day.clockFormat)}.`;
}

function describePolarDayLight(day: LightDay): string {
  if (day.sunDay.noonAltitudeDeg < THRESHOLDS_DEG.goldenUpper) {
    return 'The sun circles just above the horizon, so the light stays golden.';
  }
  const lowestDeg = getMidnightAltitudeDeg(day);
  const depth = lowestDeg < 0 ? 'the horizon' : formatAltitude(lowestDeg);
  return lowestDeg < THRESHOLDS_DEG.goldenUpper
    ? `The sun dips to ${depth}, so golden hour runs through the night.`
    : `The sun dips only to ${depth}, too high for golden hour until ${formatReturnDate('golden', day)}.`;
}

function describePolarNightLight(day: LightDay): string {
  const golden = findBandPeriod(day.timeline, 'golden', day.sunDay.startMs);
  const depth = `At noon the sun is ${formatAltitude(-day.sunDay.noonAltitudeDeg)} below the horizon`;
  if (golden.startMs <= day.sunDay.solarNoonMs) return `${depth}, close enough for a golden sky.`;
  return golden.startMs < day.sunDay.endMs
    ? `${depth}. Golden hour starts at ${formatClockTime(golden.startMs, day.clockFormat)}.`
    : `${depth}, too low for golden hour until ${formatDayMonth(golden.startMs, day)}.`;
}

function describeAllDayGolden(noonAltitudeDeg: number): string {
  // Refraction shows the sun down to −0.833°, but a negative altitude reads as below the horizon.
  const height =
    noonAltitudeDeg < 0 ? 'barely clears the horizon' : `climbs only to ${formatAltitude(noonAltitudeDeg)}`;
  return `The sun ${height}, so the morning and evening golden hours join into one.`;
}

function describeWhiteNight(lowestDeg: number, day: LightDay): string {
  const depth = `The sun sinks only to ${formatAltitude(lowestDeg)}`;
  return lowestDeg < THRESHOLDS_DEG.goldenLower
    ? `${depth}, so the sky never gets dark.`
    : `${depth}, so golden hour runs through the night. Blue hour returns on ${formatReturnDate('blue', day)}.`;
}

/** Returns null for a day with the ordinary sequence of light. */
export function getHighLatitudeState(day: LightDay): HighLatitudeState | null {
  const { noonAltitudeDeg } = day.sunDay;
  const season = getPolarSeason(day.sunDay);
  if (season === 'polar-day') {
    const message = `${describePolarDayLight(day)} ${describeNextEvent('sunset', day)}`;
    return { kind: season, title: POLAR_MESSAGES[season], message };
  }
  if (season === 'polar-night') {
    const message = `${describePolarNightLight(day)} ${describeNextEvent('sunrise', day)}`;
    return { kind: season, title: POLAR_MESSAGES[season], message };
  }
  if (noonAltitudeDeg < THRESHOLDS_DEG.goldenUpper) {
    return {
      kind: 'all-day-golden',
      title: 'Golden hour all day',
      message: describeAllDayGolden(noonAltitudeDeg),
    };
  }
  const lowestDeg = getMidnightAltitudeDeg(day);
  if (lowestDeg < WHITE_NIGHT_MIN_ALTITUDE_DEG) return null;
  return { kind: 'white-night', title: 'White night', message: describeWhiteNight(lowestDeg, day) };
}

/** Uses the solar day in progress, which is an adjacent date's between clock midnight and solar midnight. */
export function getCurrentHighLatitudeState(today: LightDay, nowMs: number): HighLatitudeState | null {
  const sunDay =
    today.timeline.sunDays.find((candidate) => containsTimestamp(candidate, nowMs)) ?? today.sunDay;
  return getHighLatitudeState({ ...today, sunDay });
}
