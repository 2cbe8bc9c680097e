import type { Coordinates } from '../location/coordinates';
import type { TimeInterval } from '../time/interval';
import { getSinAltitude, listAltitudeArcs } from './altitudeArcs';
import { toObservedAltitudeDeg } from './position';

export interface AltitudeSample {
  timestampMs: number;
  altitudeDeg: number;
}

/** Samples every `stepMs` from `interval.startMs`, including `interval.endMs` if a step falls on it. */
export function sampleSunAltitudes(
  coordinates: Coordinates,
  interval: TimeInterval,
  stepMs: number,
): AltitudeSample[] {
  if (!(stepMs > 0)) throw new RangeError(`stepMs must be positive, received ${stepMs}`);

  const samples: AltitudeSample[] = [];
  let timestampMs = interval.startMs;
  for (const arc of listAltitudeArcs(coordinates, interval)) {
    const lastTimestampMs = Math.min(arc.endMs, interval.endMs);
    for (; timestampMs <= lastTimestampMs; timestampMs += stepMs) {
      samples.push({ timestampMs, altitudeDeg: toObservedAltitudeDeg(getSinAltitude(arc, timestampMs)) });
    }
  }
  return samples;
}
