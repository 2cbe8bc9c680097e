import uniqBy from 'lodash/uniqBy';

import type { PlanningDays } from '../background/planningInput';
import { getRestLightTimes } from '../rest-light/restLightTimes';
import { findDayHalfPeriod, type LightPeriod, type SunDay, type TimeInterval } from '../solar';
import type { ReminderKind } from './reminder';

/** What a reminder announces. Rest Light ends at its warmer stage; a sunset has no duration. */
export interface ReminderEvent extends TimeInterval {
  kind: ReminderKind;
  sunDay: SunDay;
}

function findEventInterval(
  kind: ReminderKind,
  sunDay: SunDay,
  periods: readonly LightPeriod[],
): TimeInterval | null {
  const { sunsetMs } = sunDay;
  switch (kind) {
    case 'golden':
      return findDayHalfPeriod(periods, sunDay, 'evening', 'golden');
    case 'morningGolden': {
      const period = findDayHalfPeriod(periods, sunDay, 'morning', 'golden');
      // A golden hour that spans midnight is the evening one of the day before.
      return period && period.startMs >= sunDay.startMs ? period : null;
    }
    case 'sunset':
      return sunsetMs === null ? null : { startMs: sunsetMs, endMs: sunsetMs };
    case 'rest': {
      if (sunsetMs === null) return null;
      const { nightShiftMs, warmerMs } = getRestLightTimes(sunsetMs);
      return { startMs: nightShiftMs, endMs: warmerMs };
    }
  }
}

/** Returns the events of `kind` in time order. A golden hour that lasts several days counts once. */
export function listReminderEvents(kind: ReminderKind, { sunDays, periods }: PlanningDays): ReminderEvent[] {
  const events = sunDays.flatMap((sunDay) => {
    const interval = findEventInterval(kind, sunDay, periods);
    return interval ? [{ kind, sunDay, startMs: interval.startMs, endMs: interval.endMs }] : [];
  });
  return uniqBy(events, 'startMs');
}
