import { useEffect, useState } from 'react';

import { useStores } from '@/state/AppContext';

interface ChartAnchor {
  /** An instant that the chart's interval must contain, or null for the default interval. */
  anchorMs: number | null;
  moveAnchorToCursor(): void;
}

/**
 * A chart's interval does not follow the cursor, since that would redraw it during a scrub. It follows this
 * anchor, which moves only on request and is cleared with the cursor or the date.
 */
export function useChartAnchor(): ChartAnchor {
  const { selection } = useStores();
  const [anchorMs, setAnchorMs] = useState<number | null>(null);

  useEffect(() => {
    if (anchorMs === null) return undefined;
    return selection.subscribe(({ cursorMs, isoDate }, previous) => {
      if (cursorMs === null || isoDate !== previous.isoDate) setAnchorMs(null);
    });
  }, [anchorMs, selection]);

  return { anchorMs, moveAnchorToCursor: () => setAnchorMs(selection.getState().cursorMs) };
}
