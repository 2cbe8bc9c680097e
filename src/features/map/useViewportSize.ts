import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/domain/charts/geometry';

/** The map card on a 390 pt screen. */
export const CARD_VIEWPORT: Size = { width: 358, height: 296 };

/** Returns the size of the view that receives `onLayout`; `CARD_VIEWPORT` until the first layout. */
export function useViewportSize(): { viewport: Size; onLayout(event: LayoutChangeEvent): void } {
  const [viewport, setViewport] = useState(CARD_VIEWPORT);
  return {
    viewport,
    onLayout({ nativeEvent }) {
      const { width, height } = nativeEvent.layout;
      // A screen that is not displayed measures 0.
      if (width > 0 && height > 0) setViewport({ width, height });
    },
  };
}
