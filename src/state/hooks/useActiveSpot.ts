import type { Spot } from '@/domain/spots/spot';

import { useAppStore } from '../AppContext';

/** Returns the saved spot that is the active location, or null for any other location. */
export function useActiveSpot(): Spot | null {
  const spotId = useAppStore('location', (state) => state.activeLocation?.spotId);
  return useAppStore('spots', (state) => state.spots.find((spot) => spot.id === spotId) ?? null);
}
