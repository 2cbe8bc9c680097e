import { useEffect, useState } from 'react';

import type { Coordinates } from '@/domain/location/coordinates';
import { useAppStore } from '@/state/AppContext';
import { useIsScreenActive } from '@/state/hooks/useIsScreenActive';

/**
 * Returns the phone's position if location access is already granted. It never shows a permission dialog, and
 * reads no position while `isNeeded` is false.
 */
export function usePhonePosition(isNeeded: boolean = true): Coordinates | null {
  const isScreenActive = useIsScreenActive();
  const isGranted = useAppStore('location', (state) => state.permission === 'granted');
  const readPosition = useAppStore('location', (state) => state.readPosition);
  // Unless `positionStatus` is idle, the active position can date from an earlier launch.
  const activePosition = useAppStore('location', ({ activeLocation, positionStatus }) =>
    activeLocation?.source === 'position' && positionStatus === 'idle' ? activeLocation : null,
  );
  const [position, setPosition] = useState<Coordinates | null>(null);

  useEffect(() => {
    if (isNeeded && isGranted && isScreenActive) void readPosition().then(setPosition);
  }, [isGranted, isNeeded, isScreenActive, readPosition]);

  return isGranted ? (position ?? activePosition) : null;
}
