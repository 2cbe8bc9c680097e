import type { Coordinates } from '../location/coordinates';
import { RADIANS_PER_DEGREE } from '../math/angles';
import { clampNumber } from '../math/interpolation';
import type { TimeInterval } from '../time/interval';
import { HOUR_MS } from '../time/units';
import { computeSolarEphemeris } from './ephemeris';
import { getEpochMeanNoonMs } from './position';

const ARC_DURATION_MS = 12 * HOUR_MS;

/**
 * The altitude curve over the 12 hours centred on one mean solar noon or midnight:
 *
 *     sin(altitude) = baseline + amplitude × cos(phase)
 *
 * Each term is linear in time; the fields hold its value at `startMs` and its change per millisecond.
 * `phase` is 0 at the meridian transit, and `amplitude` is negative around midnight.
 */
export interface AltitudeArc extends TimeInterval {
  baseline: number;
  baselinePerMs: number;
  amplitude: number;
  amplitudePerMs: number;
  phaseRad: number;
  phaseRadPerMs: number;
}

/**
 * Returns the consecutive arcs that cover `interval`, its end included. Arc boundaries depend on the
 * longitude alone, so an instant has the same altitude whichever interval it is requested in.
 */
export function listAltitudeArcs(coordinates: Coordinates, interval: TimeInterval): AltitudeArc[] {
  const sinLatitude = Math.sin(coordinates.latitude * RADIANS_PER_DEGREE);
  const cosLatitude = Math.cos(coordinates.latitude * RADIANS_PER_DEGREE);
  const originMs = getEpochMeanNoonMs(coordinates.longitude) - ARC_DURATION_MS / 2;
  const firstIndex = Math.floor((interval.startMs - originMs) / ARC_DURATION_MS);
  const lastIndex = Math.floor((interval.endMs - originMs) / ARC_DURATION_MS);

  const arcs: AltitudeArc[] = [];
  let start = computeSolarEphemeris(originMs + firstIndex * ARC_DURATION_MS);
  for (let arcIndex = firstIndex; arcIndex <= lastIndex; arcIndex++) {
    const endMs = originMs + (arcIndex + 1) * ARC_DURATION_MS;
    const end = computeSolarEphemeris(endMs);
    const isNoonArc = arcIndex % 2 === 0;
    const amplitudeScale = isNoonArc ? cosLatitude : -cosLatitude;
    arcs.push({
      startMs: originMs + arcIndex * ARC_DURATION_MS,
      endMs,
      baseline: sinLatitude * start.sinDeclination,
      baselinePerMs: (sinLatitude * (end.sinDeclination - start.sinDeclination)) / ARC_DURATION_MS,
      amplitude: amplitudeScale * start.cosDeclination,
      amplitudePerMs: (amplitudeScale * (end.cosDeclination - start.cosDeclination)) / ARC_DURATION_MS,
      phaseRad: start.hourAngleOffsetRad - Math.PI / 2,
      phaseRadPerMs: (Math.PI + end.hourAngleOffsetRad - start.hourAngleOffsetRad) / ARC_DURATION_MS,
    });
    start = end;
  }
  return arcs;
}

export function getSinAltitude(arc: AltitudeArc, timestampMs: number): number {
  const elapsedMs = timestampMs - arc.startMs;
  const baseline = arc.baseline + arc.baselinePerMs * elapsedMs;
  const amplitude = arc.amplitude + arc.amplitudePerMs * elapsedMs;
  return baseline + amplitude * Math.cos(arc.phaseRad + arc.phaseRadPerMs * elapsedMs);
}

/** Returns the derivative of `getSinAltitude`, without the negligible `amplitudePerMs` term. */
export function getSinAltitudePerMs(arc: AltitudeArc, timestampMs: number): number {
  const phaseRad = arc.phaseRad + arc.phaseRadPerMs * (timestampMs - arc.startMs);
  return arc.baselinePerMs - arc.amplitude * arc.phaseRadPerMs * Math.sin(phaseRad);
}

/**
 * Returns the instant that splits `arc` into two monotonic segments: the root of `getSinAltitudePerMs`.
 * Within about 0.06° of a pole there can be no root; the whole arc is then monotonic and any split is valid.
 */
export function findExtremumMs(arc: AltitudeArc): number {
  const sinPhase = clampNumber(arc.baselinePerMs / (arc.amplitude * arc.phaseRadPerMs), -1, 1);
  const elapsedMs = (Math.asin(sinPhase) - arc.phaseRad) / arc.phaseRadPerMs;
  return clampNumber(arc.startMs + elapsedMs, arc.startMs, arc.endMs);
}
