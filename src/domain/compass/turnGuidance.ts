import { type HorizonEventKind, listHorizonEvents } from '../horizon/horizonEvents';
import { getSignedAngleDifference } from '../math/angles';
import type { SunDay } from '../solar';
import { HOUR_MS } from '../time/units';

/** What the compass guides the user to face. */
export interface GuidanceGoal {
  kind: HorizonEventKind | 'sun' | 'target';
  bearingDeg: number;
}

/** Android reports a new heading only after about 2° of change. */
const ALIGNED_TOLERANCE_DEG = 2;
/** Wider than `ALIGNED_TOLERANCE_DEG`, so that sensor noise does not repeat the haptic. */
const RELEASE_TOLERANCE_DEG = 6;
/** The sky in the direction of an event keeps its colour for about this long afterwards. */
const EVENT_RETENTION_MS = HOUR_MS;

/** Returns the recent or next event at `instantMs`, the sunrise later at night, and the sun on a day without events. */
export function chooseGuidanceGoal(sunDay: SunDay, instantMs: number, sunAzimuthDeg: number): GuidanceGoal {
  const events = listHorizonEvents(sunDay);
  const event = events.find(({ timestampMs }) => instantMs < timestampMs + EVENT_RETENTION_MS) ?? events[0];
  return event ?? { kind: 'sun', bearingDeg: sunAzimuthDeg };
}

/** Returns the rotation to the goal in whole degrees. Positive is to the right. */
function getTurnDeg(headingDeg: number, goal: GuidanceGoal): number {
  return getSignedAngleDifference(Math.round(headingDeg), Math.round(goal.bearingDeg));
}

export function getGoalProximity(headingDeg: number, goal: GuidanceGoal): 'aligned' | 'near' | 'far' {
  const turnSizeDeg = Math.abs(getTurnDeg(headingDeg, goal));
  if (turnSizeDeg <= ALIGNED_TOLERANCE_DEG) return 'aligned';
  return turnSizeDeg <= RELEASE_TOLERANCE_DEG ? 'near' : 'far';
}

/** Returns "Turn 29° right to face the sunset" or "You’re facing the sunset". */
export function describeTurn(headingDeg: number, goal: GuidanceGoal): string {
  if (getGoalProximity(headingDeg, goal) === 'aligned') return `You’re facing the ${goal.kind}`;
  const turnDeg = getTurnDeg(headingDeg, goal);
  return `Turn ${Math.abs(turnDeg)}° ${turnDeg > 0 ? 'right' : 'left'} to face the ${goal.kind}`;
}
