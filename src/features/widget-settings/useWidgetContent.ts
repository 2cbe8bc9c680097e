import { useMemo } from 'react';

import { HOUR_MS, SECOND_MS } from '@/domain/time/units';
import { buildWidgetTimeline } from '@/domain/widgets/buildWidgetTimeline';
import { findEntryIndex, type WidgetContent } from '@/domain/widgets/widgetTimeline';
import { useClockSelector, useNowMs } from '@/state/hooks/useClock';
import { usePlanningState } from '@/state/hooks/usePlanningState';

/** Returns what the widgets show now, from the timeline that they receive. Null while the location is unresolved. */
export function useWidgetContent(): WidgetContent | null {
  const planning = usePlanningState('widgetSpotId');
  const hourMs = useNowMs(HOUR_MS);
  const entries = useMemo(() => {
    if (planning.status === 'unresolved') return [];
    return buildWidgetTimeline(planning.status === 'ready' ? planning.input : null, hourMs).entries;
  }, [planning, hourMs]);
  const entryIndex = useClockSelector(SECOND_MS, (nowMs) => findEntryIndex(entries, nowMs));
  return entries[entryIndex]?.content ?? null;
}
