import { type PropsWithChildren, type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import { ScreenScrollView } from '@/components/ScreenScrollView';
import { useAppStore } from '@/state/AppContext';
import { useIsScreenActive } from '@/state/hooks/useIsScreenActive';
import { useTheme } from '@/theme';

import { ScrollLockContext } from './ScrollLockContext';

/** On iOS the Google map shares its touches with the page, so a finger on the map locks the scrolling. */
export function HorizonScrollView({ children }: PropsWithChildren): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const [isLocked, setIsLocked] = useState(false);
  const lockScrolling = useCallback(() => setIsLocked(true), []);
  const unlockScrolling = useCallback(() => setIsLocked(false), []);
  const isScreenActive = useIsScreenActive();
  const { colorScheme } = useTheme();
  const isMapRequested = useAppStore('alignment', (state) => state.isMapRequested);
  const setMapRequested = useAppStore('alignment', (state) => state.setMapRequested);

  useEffect(() => {
    if (!isMapRequested || !isScreenActive) return;
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
    setMapRequested(false);
  }, [isMapRequested, isScreenActive, setMapRequested]);

  // A touch reports no end if its native map is unmounted, which a theme change or leaving the screen can cause.
  useEffect(() => unlockScrolling, [colorScheme, isScreenActive, unlockScrolling]);

  return (
    // The end of any touch on the page unlocks it, so a lost event cannot leave it locked.
    <ScreenScrollView
      ref={scrollViewRef}
      scrollEnabled={!isLocked}
      onTouchEnd={unlockScrolling}
      onTouchCancel={unlockScrolling}
    >
      <ScrollLockContext value={lockScrolling}>{children}</ScrollLockContext>
    </ScreenScrollView>
  );
}
