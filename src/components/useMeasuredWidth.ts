import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** The content width of a card on a 390 pt screen. */
const INITIAL_WIDTH = 326;

/** Returns the width of the view that receives `onLayout`; `initialWidth` until the first layout. */
export function useMeasuredWidth(initialWidth: number = INITIAL_WIDTH): {
  width: number;
  onLayout(event: LayoutChangeEvent): void;
} {
  const [width, setWidth] = useState(initialWidth);
  return {
    width,
    onLayout({ nativeEvent: { layout } }) {
      // A screen that is not displayed measures 0.
      if (layout.width > 0) setWidth(layout.width);
    },
  };
}
