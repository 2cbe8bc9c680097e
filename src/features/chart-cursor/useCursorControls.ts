import { useMemo } from 'react';

import { type ChartTimeline, crossesBandEdge, startsAtCurrentMinute } from '@/domain/charts/chartTimeline';
import { clampNumber, interpolateNumber } from '@/domain/math/interpolation';
import type { TimeInterval } from '@/domain/time/interval';
import { roundToMinute } from '@/domain/time/units';
import { playSelectionHaptic } from '@/services/haptics/haptics';
import { useStores } from '@/state/AppContext';

interface CursorControls {
  scrubCursor(fraction: number): void;
  stepCursor(offsetMs: number): void;
}

/** Returns functions that move the cursor to a whole minute of `interval`. The caller does not re-render for it. */
export function useCursorControls(timeline: ChartTimeline, interval: TimeInterval): CursorControls {
  const { selection } = useStores();

  return useMemo(() => {
    const getInstantMs = (): number => selection.getState().cursorMs ?? timeline.defaultInstantMs;

    function moveCursor(targetMs: number): void {
      const instantMs = clampNumber(roundToMinute(targetMs), interval.startMs, interval.endMs);
      if (crossesBandEdge(timeline, getInstantMs(), instantMs)) playSelectionHaptic();
      const isAtNowEdge = instantMs === interval.startMs && startsAtCurrentMinute(timeline, interval);
      selection.getState().moveCursor(isAtNowEdge ? null : instantMs);
    }

    return {
      scrubCursor: (fraction) => moveCursor(interpolateNumber(interval.startMs, interval.endMs, fraction)),
      stepCursor: (offsetMs) => moveCursor(getInstantMs() + offsetMs),
    };
  }, [interval, selection, timeline]);
}
