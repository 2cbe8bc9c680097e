import compact from 'lodash/compact';

import { formatBearing } from '../location/bearing';
import { describeRidgeCrossing, type RidgeSide } from '../ridge/describeRidgeCrossing';
import type { DirectSun } from '../ridge/directSun';
import {
  type AltitudeCrossing,
  computeSunPosition,
  type DayHalf,
  findEventMs,
  getDayHalfInterval,
  THRESHOLDS_DEG,
  type TimeInterval,
} from '../solar';
import { formatDuration } from '../time/formatDuration';
import { containsTimestamp } from '../time/interval';
import { HOUR_MS, MINUTE_MS, roundToMinute } from '../time/units';
import { formatInteger } from '../units/formatMeasurement';
import { findHalfDayBandPeriod, LIGHT_BAND_LABELS, type LightBand } from './bandPeriods';
import { HORIZON_EVENTS } from './dayHalves';
import { findNextCrossing, findNextTimelineEventMs, type LightDay } from './lightTimeline';
import {
  describeInstant,
  describePeriod,
  formatDayMonth,
  formatPeriodDuration,
  type TimeText,
} from './timeText';

export type LightTimeSubject = LightBand | 'sunrise' | 'sunset' | 'ridge';

export type Occurrence =
  { kind: 'period'; interval: TimeInterval } | { kind: 'instant'; timestampMs: number } | { kind: 'none' };

export interface LightTimeRow {
  subject: LightTimeSubject;
  title: string;
  time: TimeText;
  /** The duration or bearing, or why the subject does not occur. */
  detail: string;
  occurrence: Occurrence;
}

const MAX_LEAD_TIME_MS = 2 * HOUR_MS;

/** Says on which side of a threshold the sun remains until `nextCrossing` of it. */
function describeAbsence({ thresholdDeg, direction }: AltitudeCrossing): string {
  const isAbove = direction === 'setting';
  if (thresholdDeg === THRESHOLDS_DEG.horizon) return isAbove ? 'Sun stays up' : 'Sun stays down';
  return `Sun stays ${isAbove ? 'above' : 'below'} ${formatInteger(thresholdDeg)}°`;
}

function buildAbsentFields(
  nextCrossing: AltitudeCrossing,
  nextOccurrenceMs: number,
  day: LightDay,
): Omit<LightTimeRow, 'subject' | 'title'> {
  return {
    time: { value: 'None', note: `next ${formatDayMonth(nextOccurrenceMs, day)}` },
    detail: describeAbsence(nextCrossing),
    occurrence: { kind: 'none' },
  };
}

function buildBandRow(day: LightDay, half: DayHalf, band: LightBand): LightTimeRow {
  const names = { subject: band, title: LIGHT_BAND_LABELS[band] };
  const { period, occurs } = findHalfDayBandPeriod(day, band, half);
  if (!occurs) return { ...names, ...buildAbsentFields(period.entry, period.startMs, day) };
  return {
    ...names,
    time: describePeriod(period, day),
    detail: formatPeriodDuration(period),
    occurrence: { kind: 'period', interval: period },
  };
}

function buildHorizonRow(day: LightDay, half: DayHalf): LightTimeRow {
  const { sunDay, timeline } = day;
  const event = HORIZON_EVENTS[half];
  const names = { subject: half === 'morning' ? 'sunrise' : 'sunset', title: event.label } as const;
  const timestampMs = findEventMs(sunDay.crossings, event);
  if (timestampMs === null) {
    const { startMs } = getDayHalfInterval(sunDay, half);
    const nextCrossing = findNextCrossing(timeline, [event.thresholdDeg], startMs);
    return {
      ...names,
      ...buildAbsentFields(nextCrossing, findNextTimelineEventMs(timeline, event, startMs), day),
    };
  }
  return {
    ...names,
    time: describeInstant(timestampMs, day),
    detail: formatBearing(computeSunPosition(timeline.coordinates, timestampMs).azimuthDeg),
    occurrence: { kind: 'instant', timestampMs },
  };
}

function buildRidgeRow(day: LightDay, directSun: DirectSun, side: RidgeSide): LightTimeRow | null {
  const crossing = directSun[side];
  if (!crossing) return null;

  const { title, value, note, detail } = describeRidgeCrossing(side, crossing, day.sunDay, day.clockFormat);
  const occurrence: Occurrence =
    crossing.status === 'crosses' ? { kind: 'instant', timestampMs: crossing.timestampMs } : { kind: 'none' };
  return { subject: 'ridge', title, time: { value, note }, detail, occurrence };
}

/** Returns the rows of one `half` of the day, in the order in which they start on an ordinary day. */
export function listLightTimeRows(day: LightDay, half: DayHalf, directSun: DirectSun): LightTimeRow[] {
  const buildBandRows = (bands: LightBand[]): LightTimeRow[] =>
    bands.map((band) => buildBandRow(day, half, band));
  const goldenRow = buildBandRow(day, half, 'golden');
  const horizonRow = buildHorizonRow(day, half);

  if (half === 'morning') {
    const twilightRows = buildBandRows(['night', 'astronomical', 'nautical', 'blue', 'civil']);
    return compact([...twilightRows, goldenRow, horizonRow, buildRidgeRow(day, directSun, 'first')]);
  }

  const ridgeRow = buildRidgeRow(day, directSun, 'last');
  const isRidgeFirst = (directSun.last?.ridgeDeg ?? 0) > THRESHOLDS_DEG.goldenUpper;
  return compact([
    ...(isRidgeFirst ? [ridgeRow, goldenRow] : [goldenRow, ridgeRow]),
    horizonRow,
    ...buildBandRows(['civil', 'blue', 'nautical', 'astronomical', 'night']),
  ]);
}

export function isInProgress(occurrence: Occurrence, nowMs: number): boolean {
  return occurrence.kind === 'period' && containsTimestamp(occurrence.interval, nowMs);
}

function formatLeadTime(prefix: string, targetMs: number, nowMs: number): string | null {
  // The current minute is the one that a clock shows, so it is rounded down.
  const leadTimeMs = roundToMinute(targetMs) - (nowMs - (nowMs % MINUTE_MS));
  return leadTimeMs > 0 && leadTimeMs <= MAX_LEAD_TIME_MS ? `${prefix} ${formatDuration(leadTimeMs)}` : null;
}

/** Returns "in 48 min" for an instant and "ends in 5 min" for a period in progress, up to two hours ahead. */
export function describeLeadTime(occurrence: Occurrence, nowMs: number): string | null {
  switch (occurrence.kind) {
    case 'instant':
      return formatLeadTime('in', occurrence.timestampMs, nowMs);
    case 'period':
      return isInProgress(occurrence, nowMs)
        ? formatLeadTime('ends in', occurrence.interval.endMs, nowMs)
        : null;
    case 'none':
      return null;
  }
}
