import { formatDate } from '../time/formatDate';
import { getLocalIsoDate } from '../time/isoDate';
import type { AchievementState } from './achievements';

/** Returns the completed share, 0–1. */
export function getAchievementFraction(state: AchievementState): number {
  return state.status === 'unlocked' ? 1 : state.count / state.targetCount;
}

/** Returns the unlock date in `timeZone` ("6 Oct 2027"), "4 of 10", or "Locked" for an unmet rule with a single step. */
export function describeAchievementProgress(state: AchievementState, timeZone: string): string {
  if (state.status === 'unlocked')
    return formatDate(getLocalIsoDate(state.unlockedAtMs, timeZone), 'dayMonthYear');
  return state.targetCount === 1 && state.count === 0 ? 'Locked' : `${state.count} of ${state.targetCount}`;
}
