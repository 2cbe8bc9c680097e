import { useMemo } from 'react';

import type { ZonedCoordinates } from '@/domain/location/coordinates';
import { computeSunPosition, type SunPosition } from '@/domain/solar';

import { useDisplayedInstantMs } from './useDisplayedInstantMs';

/** Returns the sun's position at the displayed instant. The caller re-renders on each cursor movement. */
export function useDisplayedSunPosition(location: ZonedCoordinates): SunPosition {
  const instantMs = useDisplayedInstantMs(location);
  return useMemo(() => computeSunPosition(location, instantMs), [location, instantMs]);
}
