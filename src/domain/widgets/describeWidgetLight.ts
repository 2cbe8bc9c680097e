import findLast from 'lodash/findLast';

import { LIGHT_PHASE_LABELS, type LightPeriod } from '../solar';
import { containsTimestamp } from '../time/interval';
import { DAY_MS } from '../time/units';
import type { WidgetHeadline } from './widgetTimeline';

/** A golden or blue hour. */
export interface FormattedPeriod extends LightPeriod {
  clockText: string;
}

function describeCurrentPeriod(period: FormattedPeriod, timestampMs: number): WidgetHeadline {
  const { phase, clockText, startMs, endMs } = period;
  const title = LIGHT_PHASE_LABELS[phase];
  if (endMs - timestampMs > DAY_MS) return { title, clockText };
  return { title, clockText, countdown: { label: `${title} ends in`, startMs, endMs } };
}

/**
 * Describes the period in progress at `timestampMs`, else a golden hour within a day, else a blue hour within
 * a day. Returns null if there is none of these.
 */
export function describeWidgetLight(
  periods: readonly FormattedPeriod[],
  timestampMs: number,
): WidgetHeadline | null {
  const current = periods.find((period) => containsTimestamp(period, timestampMs));
  if (current) return describeCurrentPeriod(current, timestampMs);

  const upcoming = periods.filter(({ startMs }) => startMs > timestampMs && startMs - timestampMs <= DAY_MS);
  const next = upcoming.find(({ phase }) => phase === 'golden') ?? upcoming[0];
  if (!next) return null;

  const title = LIGHT_PHASE_LABELS[next.phase];
  const previous = findLast(periods, ({ endMs }) => endMs <= timestampMs);
  return {
    title,
    clockText: next.clockText,
    countdown: { label: `${title} in`, startMs: previous?.endMs ?? timestampMs, endMs: next.startMs },
  };
}
