import capitalize from 'lodash/capitalize';

import { getBackgroundLocationName } from '../background/backgroundLocation';
import { formatClockRange, formatClockTime } from '../time/formatClockTime';
import { DAY_MS } from '../time/units';
import type { LiveSession } from './liveSession';

/** What the Lock Screen shows for a session. */
export interface LiveActivityContent extends Pick<LiveSession, 'startedAtMs' | 'goldenStartMs' | 'endsAtMs'> {
  spotId: string | null;
  locationName: string;
  hasGoldenHourStarted: boolean;
  /** "18:27" */
  startText: string;
  /** "19:19" */
  endText: string;
  /** "18:27–19:19" */
  rangeText: string;
  /** "Sunset 19:03" */
  sunEventText: string | null;
}

export function describeLiveSession(
  session: LiveSession,
  uses24HourClock: boolean,
  nowMs: number,
): LiveActivityContent {
  const { location, startedAtMs, goldenStartMs, endsAtMs, sunEvent } = session;
  const clockFormat = { timeZone: location.timeZone, uses24HourClock };
  const endText = formatClockTime(endsAtMs, clockFormat);
  // Near a pole a golden hour lasts for days, and the clock time of its start would mislead.
  const isMultiDay = endsAtMs - goldenStartMs >= DAY_MS;
  return {
    startedAtMs,
    goldenStartMs,
    endsAtMs,
    spotId: location.spotId,
    locationName: getBackgroundLocationName(location),
    hasGoldenHourStarted: nowMs >= goldenStartMs,
    startText: isMultiDay ? 'Earlier' : formatClockTime(goldenStartMs, clockFormat),
    endText,
    rangeText: isMultiDay
      ? `until ${endText}`
      : formatClockRange({ startMs: goldenStartMs, endMs: endsAtMs }, clockFormat),
    sunEventText:
      sunEvent && `${capitalize(sunEvent.name)} ${formatClockTime(sunEvent.timestampMs, clockFormat)}`,
  };
}
