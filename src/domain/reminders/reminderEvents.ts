import uniqBy from 'lodash/uniqBy';

import { findHalfDayBandPeriod } from '../light-times/bandPeriods';
import type { LightTimeline } from '../light-times/lightTimeline';
import { getRestLightTimes } from '../rest-light/restLightTimes';
import type { SunDay, TimeInterval } from '../solar';
import type { ReminderKind } from './reminder';

/** What a reminder announces. Rest Light ends at its warmer stage; a sunset has no duration. */
export interface ReminderEvent extends TimeInterval {
  kind: ReminderKind;
  sunDay: SunDay;
}

function findEventInterval(kind: ReminderKind, sunDay: SunDay, timeline: LightTimeline): TimeInterval | null {
  const { sunsetMs } = sunDay;
  switch (kind) {
    case 'golden': {
      const { period, occurs } = findHalfDayBandPeriod({ timeline, sunDay }, 'golden', 'evening');
      return occurs ? period : null;
    }
    case 'morningGolden': {
      const { period, occurs } = findHalfDayBandPeriod({ timeline, sunDay }, 'golden', 'morning');
      // A golden hour that spans midnight is the evening one of the day before.
      return occurs && period.startMs >= sunDay.startMs ? period : null;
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
export function listReminderEvents(kind: ReminderKind, timeline: LightTimeline): ReminderEvent[] {
  const events = timeline.sunDays.flatMap((sunDay) => {
    const interval = findEventInterval(kind, sunDay, timeline);
    return interval ? [{ kind, sunDay, startMs: interval.startMs, endMs: interval.endMs }] : [];
  });
  return uniqBy(events, 'startMs');
}
