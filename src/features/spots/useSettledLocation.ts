import { useState } from 'react';

import type { ActiveLocation, PositionStatus } from '@/domain/location/location';
import { useAppStore } from '@/state/AppContext';

interface LocationWithStatus {
  location: ActiveLocation;
  /** Always `idle` unless `location` is the phone's position. */
  positionStatus: PositionStatus;
}

/**
 * Follows `location` while a position request is pending, since until then it is the previous position.
 * Afterwards the result is constant, so a later refresh cannot move a spot whose form is open.
 */
export function useSettledLocation(location: ActiveLocation): LocationWithStatus {
  const positionStatus = useAppStore('location', (state) =>
    location.source === 'position' ? state.positionStatus : 'idle',
  );
  const [settledResult, setSettledResult] = useState<LocationWithStatus | null>(null);
  if (!settledResult && positionStatus !== 'locating') setSettledResult({ location, positionStatus });

  return settledResult ?? { location, positionStatus };
}
