import compact from 'lodash/compact';
import memoize from 'lodash/memoize';

import { getBackgroundLocationName } from '../background/backgroundLocation';
import type { PlanningDays } from '../background/planningInput';
import { computeSunPosition, type SunDay, THRESHOLDS_DEG, type TimeInterval } from '../solar';
import { formatClockRange, formatDayOffset } from '../time/formatClockTime';
import { formatDate } from '../time/formatDate';
import { containsTimestamp } from '../time/interval';
import { DAY_MS } from '../time/units';
import { describeWidgetLight, type FormattedPeriod } from './describeWidgetLight';
import { describeHorizonEvent, describePolarSun, type SunDescription } from './describeWidgetSun';
import type { WidgetEvent } from './widgetEvents';
import type { WidgetColumn, WidgetSunContent } from './widgetTimeline';

const DAY_COLUMN_EVENT_NAMES: WidgetEvent['name'][] = ['sunrise', 'sunset', 'eveningGoldenEnd'];

function listFormattedPeriods({ periods, clockFormat }: PlanningDays): FormattedPeriod[] {
  return periods
    .filter(({ phase }) => phase === 'golden' || phase === 'blue')
    .map((period) => ({
      ...period,
      clockText: period.endMs - period.startMs > DAY_MS ? 'All day' : formatClockRange(period, clockFormat),
    }));
}

function findSunDay(sunDays: readonly SunDay[], timestampMs: number): SunDay {
  const sunDay = sunDays.find(({ endMs }) => endMs > timestampMs);
  if (!sunDay) throw new RangeError(`timestampMs must be within sunDays, received ${timestampMs}`);
  return sunDay;
}

/** Returns a function that builds the content of one timeline entry. Work that entries share is done once. */
export function createWidgetContentBuilder(
  days: PlanningDays,
  events: readonly WidgetEvent[],
): (entry: TimeInterval) => WidgetSunContent {
  const { location, sunDays } = days;
  const periods = listFormattedPeriods(days);
  // The cache key is the polar state: all planning days with one state belong to the same polar day or night.
  const describePolarSunOnce = memoize(describePolarSun);

  const listDayColumns = memoize((sunDay: SunDay): WidgetColumn[] => {
    const { isoDate, polarState, startMs } = sunDay;
    const dateColumn = { label: formatDate(isoDate, 'weekday'), value: formatDate(isoDate, 'dayMonth') };
    if (polarState !== 'none') {
      return [dateColumn, ...describePolarSunOnce(polarState, location, startMs).upcomingColumns];
    }
    const eventColumns = events
      .filter((event) => event.sunDay === sunDay && DAY_COLUMN_EVENT_NAMES.includes(event.name))
      .map(({ label, timestampMs, clockText }) => ({
        label: compact([label, formatDayOffset(timestampMs, isoDate, location.timeZone)]).join(' '),
        value: clockText,
      }));
    return [dateColumn, ...eventColumns];
  });

  function describeSun(timestampMs: number): SunDescription {
    const upcomingEvents = events.filter((event) => event.timestampMs > timestampMs);
    const horizonEvent = upcomingEvents.find(({ name }) => name === 'sunrise' || name === 'sunset');
    if (horizonEvent && horizonEvent.timestampMs - timestampMs <= DAY_MS) {
      return describeHorizonEvent(horizonEvent, upcomingEvents, timestampMs);
    }
    // `timestampMs` can be the last sunrise or sunset itself, so the altitude is read half a day later.
    const { altitudeDeg } = computeSunPosition(location, timestampMs + DAY_MS / 2);
    const polarState = altitudeDeg >= THRESHOLDS_DEG.horizon ? 'polar-day' : 'polar-night';
    return describePolarSunOnce(polarState, location, timestampMs);
  }

  return ({ startMs, endMs }) => {
    const sunDescription = describeSun(startMs);
    const lightHeadline = describeWidgetLight(periods, startMs) ?? sunDescription.sunHeadline;
    const isInProgress = periods.some((period) => containsTimestamp(period, startMs));
    const headlineMs = isInProgress ? startMs : (lightHeadline.countdown?.endMs ?? startMs);
    return {
      status: 'ready',
      locationName: getBackgroundLocationName(location),
      sunAltitudeDeg: Math.round(computeSunPosition(location, (startMs + endMs) / 2).altitudeDeg),
      lightHeadline,
      ...sunDescription,
      dayColumns: listDayColumns(findSunDay(sunDays, headlineMs)),
    };
  };
}
