import sortBy from 'lodash/sortBy';

import type { PlanningDays } from '../background/planningInput';
import { findEventMs, SUN_EVENTS, type SunDay } from '../solar';
import { formatClockTime } from '../time/formatClockTime';

/** The events at which a widget changes. `label` names what starts; an event without one is not listed. */
const EVENT_DEFINITIONS = [
  { name: 'civilDawn', label: 'Blue hour' },
  { name: 'morningGoldenStart', label: 'Golden hour' },
  { name: 'sunrise', label: 'Sunrise' },
  { name: 'morningGoldenEnd', label: 'Daylight' },
  { name: 'eveningGoldenStart', label: 'Golden hour' },
  { name: 'sunset', label: 'Sunset' },
  { name: 'eveningGoldenEnd', label: 'Blue hour' },
  { name: 'civilDusk', label: '' },
  { name: 'astronomicalDusk', label: 'Dark' },
] as const;

export interface WidgetEvent {
  name: keyof typeof SUN_EVENTS;
  label: string;
  sunDay: SunDay;
  timestampMs: number;
  /** Formatted once, since zone conversions are slow and many entries show the same event. */
  clockText: string;
}

/** Returns the events of every planning day, in time order. */
export function listWidgetEvents({ sunDays, clockFormat }: PlanningDays): WidgetEvent[] {
  const events = sunDays.flatMap((sunDay) =>
    EVENT_DEFINITIONS.flatMap(({ name, label }) => {
      const timestampMs = findEventMs(sunDay.crossings, SUN_EVENTS[name]);
      if (timestampMs === null) return [];
      return [{ name, label, sunDay, timestampMs, clockText: formatClockTime(timestampMs, clockFormat) }];
    }),
  );
  return sortBy(events, 'timestampMs');
}
