import { listRoundedPeriods } from '../light-times/lightTimeline';
import { formatAltitude, formatBearing } from '../location/bearing';
import { RADIANS_PER_DEGREE } from '../math/angles';
import type { RidgeAngles } from '../ridge/directSun';
import { isBehindRidge } from '../ridge/ridgeShade';
import {
  computeSunPosition,
  type Coordinates,
  LIGHT_PHASE_LABELS,
  sampleSunAltitudes,
  type TimeInterval,
} from '../solar';
import { formatClockTime } from '../time/formatClockTime';
import { containsTimestamp } from '../time/interval';
import { type ChartTimeline, describeTimelineInterval, getTimelinePhase } from './chartTimeline';
import { getCurveStepMs } from './geometry';

interface AltitudeReadout {
  altitude: string;
  direction: string;
  shadow: string;
}

const MAX_SHADOW_RATIO = 99;

/** Returns the length of the shadow of a vertical object on level ground, as a multiple of its height. */
export function formatShadowLength(altitudeDeg: number): string {
  if (altitudeDeg <= 0) return 'None';
  const ratio = 1 / Math.tan(altitudeDeg * RADIANS_PER_DEGREE);
  if (ratio > MAX_SHADOW_RATIO) return `Over ${MAX_SHADOW_RATIO}×`;
  return `${ratio.toFixed(ratio < 9.95 ? 1 : 0)}× height`;
}

export function createAltitudeReadout(
  coordinates: Coordinates,
  instantMs: number,
  ridgeAngles: RidgeAngles | null,
): AltitudeReadout {
  const position = computeSunPosition(coordinates, instantMs);
  return {
    altitude: formatAltitude(position.altitudeDeg),
    direction: formatBearing(position.azimuthDeg),
    shadow: isBehindRidge(ridgeAngles, position) ? 'In shade' : formatShadowLength(position.altitudeDeg),
  };
}

/** Returns what a screen reader says about the minute `instantMs`. */
export function describeAltitudeInstant(timeline: ChartTimeline, instantMs: number): string {
  const { altitude, direction } = createAltitudeReadout(timeline.location, instantMs, null);
  return `${LIGHT_PHASE_LABELS[getTimelinePhase(timeline, instantMs)]}, altitude ${altitude}, direction ${direction}`;
}

/** Returns the spoken summary of the altitude chart over `interval`. */
export function describeAltitudeChart(timeline: ChartTimeline, interval: TimeInterval): string {
  const samples = sampleSunAltitudes(timeline.location, interval, getCurveStepMs(interval));
  const altitudesDeg = samples.map((sample) => sample.altitudeDeg);
  const periodSentences = listRoundedPeriods(timeline)
    .filter(
      ({ phase, startMs }) =>
        (phase === 'golden' || phase === 'blue') && containsTimestamp(interval, startMs),
    )
    .map(
      ({ phase, startMs }) =>
        `${LIGHT_PHASE_LABELS[phase]} at ${formatClockTime(startMs, timeline.clockFormat)}.`,
    );
  return [
    `Sun altitude ${describeTimelineInterval(timeline, interval)}.`,
    `Highest ${formatAltitude(Math.max(...altitudesDeg))}, lowest ${formatAltitude(Math.min(...altitudesDeg))}.`,
    ...periodSentences,
  ].join(' ');
}
