import minBy from 'lodash/minBy';

import {
  computeSunPosition,
  type Coordinates,
  getLightPhase,
  type LightPhase,
  type SunDay,
  type SunPosition,
  THRESHOLDS_DEG,
} from '../solar';
import { formatDuration } from '../time/formatDuration';
import { HOUR_MS, MINUTE_MS, roundToMinute } from '../time/units';
import { getCaptureMinuteMs } from './captureTime';
import type { CaptureTime, PhotoKind } from './photo';

const MIN_KIND_ALTITUDE_DEG = -8;
const MAX_KIND_ALTITUDE_DEG = 10;
/** Only in polar day or polar night is the nearest event farther away. */
const MAX_EVENT_DISTANCE_MS = 12 * HOUR_MS;

interface HorizonEvent {
  kind: Exclude<PhotoKind, 'other'>;
  timestampMs: number;
}

export interface PhotoLight extends SunPosition {
  phase: LightPhase;
  nearestEvent: HorizonEvent | null;
  /** "9 min before sunset". */
  summary: string;
}

export function suggestPhotoKind(coordinates: Coordinates | null, takenAtMs: number): PhotoKind {
  if (!coordinates) return 'other';
  const { altitudeDeg } = computeSunPosition(coordinates, takenAtMs);
  if (altitudeDeg < MIN_KIND_ALTITUDE_DEG || altitudeDeg > MAX_KIND_ALTITUDE_DEG) return 'other';
  return computeSunPosition(coordinates, takenAtMs + MINUTE_MS).altitudeDeg > altitudeDeg
    ? 'sunrise'
    : 'sunset';
}

function findNearestEvent(sunDays: readonly SunDay[], takenAtMs: number): HorizonEvent | null {
  const events = sunDays
    .flatMap(({ sunriseMs, sunsetMs }) => [
      { kind: 'sunrise', timestampMs: sunriseMs },
      { kind: 'sunset', timestampMs: sunsetMs },
    ])
    .filter((event): event is HorizonEvent => event.timestampMs !== null);
  const getDistanceMs = (event: HorizonEvent): number => Math.abs(event.timestampMs - takenAtMs);
  const nearestEvent = minBy(events, getDistanceMs);
  return nearestEvent && getDistanceMs(nearestEvent) <= MAX_EVENT_DISTANCE_MS ? nearestEvent : null;
}

function describeEventDistance(captureTime: CaptureTime, { kind, timestampMs }: HorizonEvent): string {
  const differenceMs = getCaptureMinuteMs(captureTime) - roundToMinute(timestampMs);
  if (differenceMs === 0) return `Right at ${kind}`;
  return `${formatDuration(Math.abs(differenceMs))} ${differenceMs < 0 ? 'before' : 'after'} ${kind}`;
}

/** `sunDays` are the date of capture and the dates on either side of it. */
export function describePhotoLight(
  captureTime: CaptureTime,
  coordinates: Coordinates,
  sunDays: readonly SunDay[],
): PhotoLight {
  const position = computeSunPosition(coordinates, captureTime.takenAtMs);
  const nearestEvent = findNearestEvent(sunDays, captureTime.takenAtMs);
  const polarSummary =
    position.altitudeDeg > THRESHOLDS_DEG.horizon
      ? 'Polar day, with no sunset'
      : 'Polar night, with no sunrise';
  return {
    ...position,
    phase: getLightPhase(position.altitudeDeg),
    nearestEvent,
    summary: nearestEvent ? describeEventDistance(captureTime, nearestEvent) : polarSummary,
  };
}
