import { useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollViewProps } from 'react-native';

interface ScrollEnd {
  /** Stays true once the content above the footer has been scrolled fully into view. */
  hasReachedEnd: boolean;
  scrollViewProps: Pick<
    ScrollViewProps,
    'onLayout' | 'onContentSizeChange' | 'onScroll' | 'scrollEventThrottle'
  >;
  onFooterLayout(event: LayoutChangeEvent): void;
}

/** Allows for the padding around the footer. */
const END_TOLERANCE = 48;
const SCROLL_EVENT_INTERVAL_MS = 100;

/** Detects the end of a scroll view's content, also when the content fits without scrolling. */
export function useScrollEnd(): ScrollEnd {
  const [hasReachedEnd, setHasReachedEnd] = useState(false);
  const metricsRef = useRef({ offsetY: 0, viewportHeight: 0, contentHeight: 0, footerHeight: 0 });

  function updateMetrics(changes: Partial<typeof metricsRef.current>): void {
    metricsRef.current = { ...metricsRef.current, ...changes };
    const { offsetY, viewportHeight, contentHeight, footerHeight } = metricsRef.current;
    const isMeasured = viewportHeight > 0 && contentHeight > 0;
    if (isMeasured && offsetY + viewportHeight >= contentHeight - footerHeight - END_TOLERANCE)
      setHasReachedEnd(true);
  }

  return {
    hasReachedEnd,
    scrollViewProps: {
      scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
      onLayout: ({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height }),
      onContentSizeChange: (_width, contentHeight) => updateMetrics({ contentHeight }),
      onScroll: ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) =>
        updateMetrics({
          offsetY: contentOffset.y,
          viewportHeight: layoutMeasurement.height,
          contentHeight: contentSize.height,
        }),
    },
    onFooterLayout: ({ nativeEvent }) => updateMetrics({ footerHeight: nativeEvent.layout.height }),
  };
}
