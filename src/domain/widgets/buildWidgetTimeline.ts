import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import { type PlanningDays, type PlanningInput, resolvePlanningDays } from '../background/planningInput';
import type { TimeInterval } from '../solar';
import { DAY_MS } from '../time/units';
import { createWidgetContentBuilder } from './createWidgetContentBuilder';
import { listWidgetEvents, type WidgetEvent } from './widgetEvents';
import { EXPIRED_CONTENT, NO_LOCATION_CONTENT, type WidgetTimeline } from './widgetTimeline';

export const WIDGET_TIMELINE_DAYS = 14;

/** Splits time at each event. A polar day or night can have no event, so it is split at its ends too. */
function listEntryIntervals({ sunDays }: PlanningDays, events: readonly WidgetEvent[]): TimeInterval[] {
  const polarBoundariesMs = sunDays
    .filter(({ polarState }) => polarState !== 'none')
    .flatMap(({ startMs, endMs }) => [startMs, endMs]);
  const boundariesMs = sortBy(uniq([...events.map((event) => event.timestampMs), ...polarBoundariesMs]));
  return boundariesMs.map((startMs, index) => ({ startMs, endMs: boundariesMs[index + 1] ?? startMs }));
}

/**
 * Returns the entries from the one in progress at `nowMs` to an expiry message 14 days later.
 * `input` is null when there is no location.
 */
export function buildWidgetTimeline(input: PlanningInput | null, nowMs: number): WidgetTimeline {
  if (!input) return { spotId: null, entries: [{ startMs: nowMs, content: NO_LOCATION_CONTENT }] };

  const days = resolvePlanningDays(input, nowMs);
  const events = listWidgetEvents(days);
  const buildContent = createWidgetContentBuilder(days, events);
  const expiryMs = nowMs + WIDGET_TIMELINE_DAYS * DAY_MS;
  const entries = listEntryIntervals(days, events)
    .filter(({ startMs, endMs }) => endMs > nowMs && startMs < expiryMs)
    .map((interval) => ({ startMs: interval.startMs, content: buildContent(interval) }));

  return {
    spotId: input.location.spotId,
    entries: [...entries, { startMs: expiryMs, content: EXPIRED_CONTENT }],
  };
}
