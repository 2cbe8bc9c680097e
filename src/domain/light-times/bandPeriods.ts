import {
  type AltitudeCrossing,
  type DayHalf,
  getDayHalfInterval,
  LIGHT_PHASE_BANDS,
  LIGHT_PHASE_LABELS,
  type LightPhase,
  THRESHOLDS_DEG,
  type TimeInterval,
} from '../solar';
import type { AltitudeBand } from '../solar/lightPhases';
import { DAY_MS } from '../time/units';
import { findNextCrossing, findPreviousCrossing, type LightDay, type LightTimeline } from './lightTimeline';

/** A light phase, or civil twilight, which overlaps golden and blue hour. */
export type LightBand = LightPhase | 'civil';

export const LIGHT_BAND_LABELS: Record<LightBand, string> = {
  ...LIGHT_PHASE_LABELS,
  civil: 'Civil twilight',
};

const ALTITUDES_BY_BAND: Record<LightBand, AltitudeBand> = {
  ...LIGHT_PHASE_BANDS,
  civil: { lowerDeg: THRESHOLDS_DEG.civil, upperDeg: THRESHOLDS_DEG.horizon },
};

/** The whole time between the sun's entry into a band and its exit. It is never clipped to a day. */
export interface BandPeriod extends TimeInterval {
  band: LightBand;
  entry: AltitudeCrossing;
  exit: AltitudeCrossing;
}

export type PeriodKind = 'morning' | 'evening' | 'midday' | 'overnight' | 'multi-day';

/** Returns the period of `band` that is in progress at `timestampMs`, else the next one. */
export function findBandPeriod(timeline: LightTimeline, band: LightBand, timestampMs: number): BandPeriod {
  const { lowerDeg, upperDeg } = ALTITUDES_BY_BAND[band];
  const edgesDeg = [lowerDeg, upperDeg];
  const next = findNextCrossing(timeline, edgesDeg, timestampMs);
  const isEntry = next.thresholdDeg === (next.direction === 'rising' ? lowerDeg : upperDeg);
  const entry = isEntry ? next : findPreviousCrossing(timeline, edgesDeg, timestampMs);
  const exit = isEntry ? findNextCrossing(timeline, edgesDeg, next.timestampMs) : next;
  return { band, entry, exit, startMs: entry.timestampMs, endMs: exit.timestampMs };
}

/**
 * Returns the period of `band` that overlaps one `half` of the day. Where none does, `occurs` is false and
 * `period` is the next one. A period that spans solar noon belongs to both halves.
 */
export function findHalfDayBandPeriod(
  { timeline, sunDay }: Pick<LightDay, 'timeline' | 'sunDay'>,
  band: LightBand,
  half: DayHalf,
): { period: BandPeriod; occurs: boolean } {
  const { startMs, endMs } = getDayHalfInterval(sunDay, half);
  const period = findBandPeriod(timeline, band, startMs);
  return { period, occurs: period.startMs < endMs };
}

export function getPeriodKind({ entry, exit, startMs, endMs }: BandPeriod): PeriodKind {
  if (endMs - startMs >= DAY_MS) return 'multi-day';
  if (entry.direction === 'rising') return exit.direction === 'rising' ? 'morning' : 'midday';
  return exit.direction === 'setting' ? 'evening' : 'overnight';
}

/** Returns the periods of `band` that overlap `timeline`, in time order. */
export function listBandPeriods(timeline: LightTimeline, band: LightBand): BandPeriod[] {
  const periods: BandPeriod[] = [];
  let period = findBandPeriod(timeline, band, timeline.startMs);
  while (period.startMs < timeline.endMs) {
    periods.push(period);
    period = findBandPeriod(timeline, band, period.endMs);
  }
  return periods;
}
