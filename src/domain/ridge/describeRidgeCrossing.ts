import type { SunDay } from '../solar';
import { type ClockFormat, formatClockTime, formatDayOffset } from '../time/formatClockTime';
import { formatDuration, getRoundedDurationMs } from '../time/formatDuration';
import type { DirectSun, RidgeCrossing } from './directSun';

export type RidgeSide = keyof DirectSun;

export interface RidgeCrossingText {
  /** "Last direct sun" */
  title: string;
  /** "17:36", "None" or "All day" */
  value: string;
  /** "+1 day" when `value` is after midnight. */
  note: string | null;
  /** "1 h 6 min before sunset · 10° ridge" */
  detail: string;
  /** Stands alone, without a full stop: "Last direct sun at 17:36". */
  sentence: string;
}

const SIDE_TEXTS = {
  first: { title: 'First direct sun', direction: 'eastern' },
  last: { title: 'Last direct sun', direction: 'western' },
} as const satisfies Record<RidgeSide, unknown>;

/** Returns "1 h 6 min before sunset", or null on a day without that flat-horizon event. */
function describeHorizonOffset(side: RidgeSide, timestampMs: number, sunDay: SunDay): string | null {
  const horizonMs = side === 'first' ? sunDay.sunriseMs : sunDay.sunsetMs;
  if (horizonMs === null) return null;
  const offsetMs = Math.abs(getRoundedDurationMs({ startMs: horizonMs, endMs: timestampMs }));
  return `${formatDuration(offsetMs)} ${side === 'first' ? 'after sunrise' : 'before sunset'}`;
}

export function describeRidgeCrossing(
  side: RidgeSide,
  crossing: RidgeCrossing,
  sunDay: SunDay,
  clockFormat: ClockFormat,
): RidgeCrossingText {
  const { title, direction } = SIDE_TEXTS[side];
  const angle = `${Number(crossing.ridgeDeg.toFixed(1))}°`;

  switch (crossing.status) {
    case 'crosses': {
      const value = formatClockTime(crossing.timestampMs, clockFormat);
      const note = formatDayOffset(crossing.timestampMs, sunDay.isoDate, clockFormat.timeZone);
      const offset = describeHorizonOffset(side, crossing.timestampMs, sunDay);
      const detail = offset ? `${offset} · ${angle} ridge` : `${angle} ${direction} ridge`;
      return { title, value, note, detail, sentence: `${title} at ${value}` };
    }
    case 'never-clears': {
      const sentence = `The sun does not clear the ${angle} ${direction} ridge`;
      return { title, value: 'None', note: null, detail: sentence, sentence };
    }
    case 'stays-above': {
      const sentence = `The sun stays above the ${angle} ${direction} ridge`;
      return { title, value: 'All day', note: null, detail: sentence, sentence };
    }
  }
}
