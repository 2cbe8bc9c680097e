import range from 'lodash/range';

import { computeSunPosition, type Coordinates, type SunDay, type SunPosition } from '../solar';
import { type ClockFormat, formatClockTime } from '../time/formatClockTime';
import { getUtcOffsetMinutes } from '../time/timeZone';
import { HOUR_MS, MINUTE_MS } from '../time/units';

export interface HourMark {
  /** The local hour, 0–23. */
  hour: number;
  position: SunPosition;
  /** One sample later, which gives the direction of travel. */
  nextPosition: SunPosition;
  label: string | null;
}

/** The sun's course above the horizon on one day. Both lists are empty in polar night. */
export interface SunPath {
  positions: SunPosition[];
  hourMarks: HourMark[];
}

const SAMPLE_STEP_MS = 15 * MINUTE_MS;
const HOURS_PER_LABEL = 3;
const HOURS_PER_DAY = 24;

export function computeSunPath(coordinates: Coordinates, sunDay: SunDay, clockFormat: ClockFormat): SunPath {
  if (!sunDay.daylight) return { positions: [], hourMarks: [] };

  const { startMs, endMs } = sunDay.daylight;
  const utcOffsetMs = getUtcOffsetMinutes(sunDay.solarNoonMs, clockFormat.timeZone) * MINUTE_MS;
  const firstHourMs = Math.ceil((startMs + utcOffsetMs) / HOUR_MS) * HOUR_MS - utcOffsetMs;

  function createHourMark(timestampMs: number): HourMark {
    const hour = new Date(timestampMs + utcOffsetMs).getUTCHours();
    return {
      hour,
      position: computeSunPosition(coordinates, timestampMs),
      nextPosition: computeSunPosition(coordinates, timestampMs + SAMPLE_STEP_MS),
      label:
        hour % HOURS_PER_LABEL === 0 ? formatClockTime(timestampMs, clockFormat).replace(':00 ', ' ') : null,
    };
  }

  return {
    positions: [...range(startMs, endMs, SAMPLE_STEP_MS), endMs].map((timestampMs) =>
      computeSunPosition(coordinates, timestampMs),
    ),
    // A polar day can be seconds longer than 24 hours, and would then repeat an hour.
    hourMarks: range(firstHourMs, endMs, HOUR_MS).slice(0, HOURS_PER_DAY).map(createHourMark),
  };
}
