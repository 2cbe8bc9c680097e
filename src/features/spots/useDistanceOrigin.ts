import { useEffect, useState } from 'react';

import type { Coordinates } from '@/domain/location/coordinates';
import { useAppStore } from '@/state/AppContext';

interface DistanceOrigin extends Coordinates {
  /** Completes "distances from …". */
  name: string;
}

/** Returns the phone's position where it can be read without a dialog. Until then, and otherwise, the active location. */
export function useDistanceOrigin(): DistanceOrigin | null {
  const activeLocation = useAppStore('location', (state) => state.activeLocation);
  const isGranted = useAppStore('location', (state) => state.permission === 'granted');
  const readPosition = useAppStore('location', (state) => state.readPosition);
  const [positionOrigin, setPositionOrigin] = useState<DistanceOrigin | null>(null);

  useEffect(() => {
    if (!isGranted) return;
    void readPosition().then((position) => setPositionOrigin(position && { ...position, name: 'you' }));
  }, [isGranted, readPosition]);

  return isGranted && positionOrigin ? positionOrigin : activeLocation;
}
