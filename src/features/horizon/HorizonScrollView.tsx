import { type PropsWithChildren, type ReactElement, useEffect, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import { ScreenScrollView } from '@/components/ScreenScrollView';
import { useAppStore } from '@/state/AppContext';
import { useIsScreenActive } from '@/state/hooks/useIsScreenActive';

import { ScrollLockContext } from './ScrollLockContext';

/** On iOS the Google map shares its touches with the page, so a finger on the map locks the scrolling. */
export function HorizonScrollView({ children }: PropsWithChildren): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const [isLocked, setIsLocked] = useState(false);
  const isScreenActive = useIsScreenActive();
  const isMapRequested = useAppStore('alignment', (state) => state.isMapRequested);
  const setMapRequested = useAppStore('alignment', (state) => state.setMapRequested);

  useEffect(() => {
    if (!isMapRequested || !isScreenActive) return;
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
    setMapRequested(false);
  }, [isMapRequested, isScreenActive, setMapRequested]);

  return (
    // Any finished touch releases the lock, in case the native map has consumed the end of its own.
    <ScreenScrollView ref={scrollViewRef} scrollEnabled={!isLocked} onTouchEnd={() => setIsLocked(false)}>
      <ScrollLockContext value={setIsLocked}>{children}</ScrollLockContext>
    </ScreenScrollView>
  );
}
