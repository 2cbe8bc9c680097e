import { useLayoutEffect, useMemo, useState } from 'react';

import { type AltitudeRange, type AltitudeView, createAltitudeView } from '@/domain/charts/altitudeView';
import { type ChartTimeline, isOnChart } from '@/domain/charts/chartTimeline';
import type { Spot } from '@/domain/spots/spot';
import { useChartAnchor } from '@/features/chart-cursor/useChartAnchor';
import { useStores } from '@/state/AppContext';
import { useIsScreenActive } from '@/state/hooks/useIsScreenActive';

interface AltitudeRangeState {
  range: AltitudeRange;
  view: AltitudeView;
  /** Also moves the cursor into the range, if it is outside. */
  selectRange(range: AltitudeRange): void;
  /** Selects the 24 hours that contain the cursor. */
  showCursor(): void;
  /** Selects 24 hours if the default instant is outside the current range. */
  showDefaultInstant(): void;
}

/** Holds the altitude chart's range, and keeps the range and the cursor together. */
export function useAltitudeRange(timeline: ChartTimeline, spot: Spot | null): AltitudeRangeState {
  const { selection } = useStores();
  const isScreenActive = useIsScreenActive();
  const { anchorMs, moveAnchorToCursor } = useChartAnchor();
  const [range, setRange] = useState<AltitudeRange>('full-day');
  const view = useMemo(
    () => createAltitudeView(timeline, range, spot, anchorMs),
    [timeline, range, spot, anchorMs],
  );
  const containsDefaultInstant = isOnChart(view.interval, timeline.defaultInstantMs);

  // A change of date clears the cursor. Without a new one, the Dawn range would read out that date's evening.
  const needsCursor = isScreenActive && !timeline.isToday && !containsDefaultInstant;
  useLayoutEffect(() => {
    const { cursorMs, moveCursor } = selection.getState();
    if (needsCursor && cursorMs === null) moveCursor(view.initialCursorMs);
  }, [needsCursor, selection, view.initialCursorMs]);

  return {
    range,
    view,
    selectRange(nextRange) {
      const { cursorMs, moveCursor } = selection.getState();
      const { interval, initialCursorMs } = createAltitudeView(timeline, nextRange, spot, anchorMs);
      if (!isOnChart(interval, cursorMs ?? timeline.defaultInstantMs)) moveCursor(initialCursorMs);
      setRange(nextRange);
    },
    showCursor() {
      moveAnchorToCursor();
      setRange('full-day');
    },
    showDefaultInstant() {
      if (!containsDefaultInstant) setRange('full-day');
    },
  };
}
