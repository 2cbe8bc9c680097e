import compact from 'lodash/compact';

import { formatBearing } from '../location/bearing';
import { type AltitudeCrossing, computeSunPosition, THRESHOLDS_DEG } from '../solar';
import { formatClockRange, formatClockTime } from '../time/formatClockTime';
import { DAY_MS } from '../time/units';
import { type BandPeriod, findBandPeriod, getPeriodKind, LIGHT_BAND_LABELS } from './bandPeriods';
import type { RingCaption } from './heroRings';
import { findNextCrossing, type LightDay } from './lightTimeline';
import {
  describeInstant,
  formatOtherDay,
  formatPeriodDuration,
  joinTimeText,
  type TimeText,
} from './timeText';

export interface LiveHeadline {
  /** "Golden hour starts in" */
  title: string;
  targetMs: number;
  /** "at 18:27 · lasts 52 min" */
  caption: string;
  /** "Sunset 19:03". Null when the sun does not cross the horizon before tomorrow's solar noon. */
  badge: string | null;
}

export interface LiveRing extends RingCaption {
  /** Null for the start of a golden hour that is in progress. */
  targetMs: number | null;
}

export interface LiveHero extends LiveHeadline {
  /** In time order. */
  rings: LiveRing[];
}

function describeTime(timestampMs: number, today: LightDay): TimeText {
  return { value: formatClockTime(timestampMs, today.clockFormat), note: formatOtherDay(timestampMs, today) };
}

function formatCaption(targetMs: number, detail: string | null, today: LightDay): string {
  const { value, note } = describeTime(targetMs, today);
  return compact([note ? `${note} at ${value}` : `at ${value}`, detail]).join(' · ');
}

function describeFollowingPeriod({ band, exit }: BandPeriod): string | null {
  if (exit.thresholdDeg !== THRESHOLDS_DEG.goldenLower) return null;
  return band === 'golden' ? 'then blue hour' : 'then golden hour';
}

/** A sunset after midnight is marked. The next sunrise is usually on the next date, so it is not. */
function formatHorizonBadge({ direction, timestampMs }: AltitudeCrossing, today: LightDay): string {
  const time = describeInstant(timestampMs, today);
  return direction === 'rising' ? `Sunrise ${time.value}` : `Sunset ${joinTimeText(time)}`;
}

/** Counts down to the next edge of `period`, or to `horizonCrossing` if that is sooner. */
function buildHeadline(
  period: BandPeriod,
  horizonCrossing: AltitudeCrossing,
  today: LightDay,
  nowMs: number,
): LiveHeadline {
  const isInProgress = period.startMs <= nowMs;
  const edgeMs = isInProgress ? period.endMs : period.startMs;
  const horizonMs = horizonCrossing.timestampMs;

  if (horizonMs < edgeMs) {
    const bearing = formatBearing(computeSunPosition(today.timeline.coordinates, horizonMs).azimuthDeg);
    return {
      title: horizonCrossing.direction === 'rising' ? 'Sunrise in' : 'Sunset in',
      targetMs: horizonMs,
      caption: formatCaption(horizonMs, bearing, today),
      // The horizon is inside the golden band, so this branch is reached only during golden hour.
      badge: 'Golden hour now',
    };
  }

  const detail = isInProgress ? describeFollowingPeriod(period) : `lasts ${formatPeriodDuration(period)}`;
  return {
    title: `${LIGHT_BAND_LABELS[period.band]} ${isInProgress ? 'ends' : 'starts'} in`,
    targetMs: edgeMs,
    caption: formatCaption(edgeMs, detail, today),
    badge: horizonMs < today.sunDay.solarNoonMs + DAY_MS ? formatHorizonBadge(horizonCrossing, today) : null,
  };
}

function buildGoldenRings({ startMs, endMs }: BandPeriod, today: LightDay, nowMs: number): LiveRing[] {
  const start = describeTime(startMs, today);
  return [
    startMs <= nowMs
      ? {
          label: 'Golden hour',
          accent: 'gold',
          time: { ...start, value: `since ${start.value}` },
          targetMs: null,
        }
      : { label: 'Golden starts', accent: 'gold', time: start, targetMs: startMs },
    { label: 'Golden ends', accent: 'orange', time: describeTime(endMs, today), targetMs: endMs },
  ];
}

function buildBlueRing(period: BandPeriod, today: LightDay, nowMs: number): LiveRing {
  const { startMs, endMs } = period;
  if (startMs <= nowMs) {
    return { label: 'Blue ends', accent: 'blue', time: describeTime(endMs, today), targetMs: endMs };
  }
  const start = describeTime(startMs, today);
  const value =
    getPeriodKind(period) === 'multi-day' ? start.value : formatClockRange(period, today.clockFormat);
  return { label: 'Blue hour', accent: 'blue', time: { ...start, value }, targetMs: startMs };
}

/** Returns today's hero, which counts down to the golden and blue hour that are in progress or next. */
export function buildLiveHero(today: LightDay, nowMs: number): LiveHero {
  const golden = findBandPeriod(today.timeline, 'golden', nowMs);
  const blue = findBandPeriod(today.timeline, 'blue', nowMs);
  const horizonCrossing = findNextCrossing(today.timeline, [THRESHOLDS_DEG.horizon], nowMs);
  const isBlueFirst = blue.startMs < golden.startMs;

  const goldenRings = buildGoldenRings(golden, today, nowMs);
  const blueRing = buildBlueRing(blue, today, nowMs);
  return {
    ...buildHeadline(isBlueFirst ? blue : golden, horizonCrossing, today, nowMs),
    rings: isBlueFirst ? [blueRing, ...goldenRings] : [...goldenRings, blueRing],
  };
}
