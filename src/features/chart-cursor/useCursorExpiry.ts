import { useEffect } from 'react';

import type { ChartTimeline } from '@/domain/charts/chartTimeline';
import { useStores } from '@/state/AppContext';

/**
 * Clears the cursor when the clock reaches it, so that the screen follows the clock again instead of showing
 * a minute that has passed. A cursor that the user put in the past stays.
 */
export function useCursorExpiry({ isToday, defaultInstantMs }: ChartTimeline): void {
  const { selection } = useStores();

  useEffect(() => {
    const { cursorMs, moveCursor } = selection.getState();
    if (isToday && cursorMs === defaultInstantMs) moveCursor(null);
  }, [defaultInstantMs, isToday, selection]);
}
