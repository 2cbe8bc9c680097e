import type { ZonedCoordinates } from '../location/coordinates';
import { findNextEventMs, POLAR_MESSAGES, SUN_EVENTS } from '../solar';
import { formatDate } from '../time/formatDate';
import { getDisplayedIsoDate } from '../time/isoDate';
import type { WidgetEvent } from './widgetEvents';
import type { WidgetSunContent } from './widgetTimeline';

export type SunDescription = Pick<WidgetSunContent, 'sunHeadline' | 'sunSummary' | 'upcomingColumns'>;

const UPCOMING_COLUMN_COUNT = 3;

const POLAR_TEXTS = {
  'polar-day': { title: 'Polar day', eventName: 'sunset' },
  'polar-night': { title: 'Polar night', eventName: 'sunrise' },
} as const;

/** Describes the polar day or night in progress at `timestampMs`. It searches up to a year for its end. */
export function describePolarSun(
  polarState: keyof typeof POLAR_MESSAGES,
  location: ZonedCoordinates,
  timestampMs: number,
): SunDescription {
  const { title, eventName } = POLAR_TEXTS[polarState];
  const eventMs = findNextEventMs(location, SUN_EVENTS[eventName], timestampMs);
  const sunSummary = `Next ${eventName} ${formatDate(getDisplayedIsoDate(eventMs, location.timeZone), 'dayMonth')}`;
  return {
    sunHeadline: { title, clockText: `No ${eventName}` },
    sunSummary,
    upcomingColumns: [{ label: POLAR_MESSAGES[polarState], value: sunSummary }],
  };
}

/** Describes the countdown from `timestampMs` to `horizonEvent`, which is the next sunrise or sunset. */
export function describeHorizonEvent(
  horizonEvent: WidgetEvent,
  upcomingEvents: readonly WidgetEvent[],
  timestampMs: number,
): SunDescription {
  const { label: title, clockText } = horizonEvent;
  const countdown = { label: `${title} in`, startMs: timestampMs, endMs: horizonEvent.timestampMs };
  return {
    sunHeadline: { title, clockText, countdown },
    sunSummary: `${title} ${clockText}`,
    upcomingColumns: upcomingEvents
      .filter((event) => event.label)
      .slice(0, UPCOMING_COLUMN_COUNT)
      .map((event) => ({ label: event.label, value: event.clockText })),
  };
}
