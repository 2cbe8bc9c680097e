import uniq from 'lodash/uniq';

import type { Coordinates } from '../location/coordinates';
import { containsTimestamp, type TimeInterval } from '../time/interval';
import {
  type AltitudeArc,
  findExtremumMs,
  getSinAltitude,
  getSinAltitudePerMs,
  listAltitudeArcs,
} from './altitudeArcs';
import { toSinAltitude } from './position';

export type CrossingDirection = 'rising' | 'setting';

export interface AltitudeCrossing {
  timestampMs: number;
  thresholdDeg: number;
  direction: CrossingDirection;
}

/** A part of `arc` over which the altitude is monotonic, so that it crosses a threshold at most once. */
interface MonotonicSegment extends TimeInterval {
  arc: AltitudeArc;
  startSinAltitude: number;
  endSinAltitude: number;
  isRising: boolean;
}

/** Convergence is quadratic: after a Newton step of at most this size, the altitude is within 0.0002° of the threshold. */
const CONVERGED_STEP_MS = 30_000;
const MIN_BRACKET_MS = 1000;

function createSegment(arc: AltitudeArc, startMs: number, endMs: number): MonotonicSegment {
  const startSinAltitude = getSinAltitude(arc, startMs);
  const endSinAltitude = getSinAltitude(arc, endMs);
  return {
    arc,
    startMs,
    endMs,
    startSinAltitude,
    endSinAltitude,
    isRising: endSinAltitude > startSinAltitude,
  };
}

function listMonotonicSegments(coordinates: Coordinates, interval: TimeInterval): MonotonicSegment[] {
  const segments: MonotonicSegment[] = [];
  for (const arc of listAltitudeArcs(coordinates, interval)) {
    const extremumMs = findExtremumMs(arc);
    segments.push(createSegment(arc, arc.startMs, extremumMs), createSegment(arc, extremumMs, arc.endMs));
  }
  return segments;
}

/** Inverts the arc's formula with its slow terms held constant, which is usually within 30 s of the crossing. */
function estimateCrossingMs({ arc, startMs, endMs }: MonotonicSegment, sinThreshold: number): number {
  const baseline = arc.baseline + arc.baselinePerMs * ((startMs + endMs) / 2 - arc.startMs);
  const phaseSign = startMs === arc.startMs ? -1 : 1;
  const phaseRad = phaseSign * Math.acos((sinThreshold - baseline) / arc.amplitude);
  return arc.startMs + (phaseRad - arc.phaseRad) / arc.phaseRadPerMs;
}

/** Finds when `segment` reaches `sinThreshold` by Newton's method, bisecting when an estimate leaves the bracket. */
function solveCrossingMs(segment: MonotonicSegment, sinThreshold: number): number {
  const { arc, isRising } = segment;
  let lowerMs = segment.startMs;
  let upperMs = segment.endMs;
  let estimateMs = estimateCrossingMs(segment, sinThreshold);

  while (upperMs - lowerMs > MIN_BRACKET_MS) {
    const isInBracket = estimateMs > lowerMs && estimateMs < upperMs;
    if (!isInBracket) estimateMs = (lowerMs + upperMs) / 2;

    const residual = getSinAltitude(arc, estimateMs) - sinThreshold;
    const isPastRoot = isRising ? residual > 0 : residual < 0;
    if (isPastRoot) upperMs = estimateMs;
    else lowerMs = estimateMs;

    const stepMs = residual / getSinAltitudePerMs(arc, estimateMs);
    estimateMs -= stepMs;
    if (Math.abs(stepMs) < CONVERGED_STEP_MS) return estimateMs;
  }
  return (lowerMs + upperMs) / 2;
}

/** Returns every crossing of `thresholdsDeg` within `interval`, in time order. A repeated threshold counts once. */
export function findAltitudeCrossings(
  coordinates: Coordinates,
  interval: TimeInterval,
  thresholdsDeg: readonly number[],
): AltitudeCrossing[] {
  const ascendingThresholds = uniq(thresholdsDeg)
    // No altitude crosses ±90°, and the sine of a larger angle is that of a lower altitude.
    .filter((thresholdDeg) => Math.abs(thresholdDeg) < 90)
    .map((thresholdDeg) => ({ thresholdDeg, sinThreshold: toSinAltitude(thresholdDeg) }))
    .sort((first, second) => first.thresholdDeg - second.thresholdDeg);
  const descendingThresholds = [...ascendingThresholds].reverse();

  const crossings: AltitudeCrossing[] = [];
  for (const segment of listMonotonicSegments(coordinates, interval)) {
    const direction = segment.isRising ? 'rising' : 'setting';
    const thresholds = segment.isRising ? ascendingThresholds : descendingThresholds;
    for (const { thresholdDeg, sinThreshold } of thresholds) {
      const startsBelow = segment.startSinAltitude < sinThreshold;
      const endsBelow = segment.endSinAltitude < sinThreshold;
      if (startsBelow === endsBelow) continue;
      const timestampMs = Math.round(solveCrossingMs(segment, sinThreshold));
      if (containsTimestamp(interval, timestampMs)) crossings.push({ timestampMs, thresholdDeg, direction });
    }
  }
  return crossings;
}
