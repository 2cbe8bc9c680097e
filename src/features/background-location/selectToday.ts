import { getLocationKey } from '@/domain/location/coordinates';
import type { ActiveLocation } from '@/domain/location/location';
import type { AppStores } from '@/state/createAppStores';

/** Selects today and the spot `spotId`. Returns false, and keeps the active location, if there is no such spot. */
export function selectTodayAtSpot(stores: AppStores, spotId: string | null): boolean {
  stores.selection.getState().selectDate(null);
  const spot = stores.spots.getState().spots.find(({ id }) => id === spotId);
  if (spot) stores.location.getState().selectSpot(spot);
  return spot !== undefined;
}

/** Selects today and `location`, which was the active location or a saved spot at an earlier time. */
export function selectTodayAtLocation(stores: AppStores, location: ActiveLocation): void {
  if (selectTodayAtSpot(stores, location.spotId)) return;

  const { activeLocation, selectPin, selectPlace } = stores.location.getState();
  if (activeLocation && getLocationKey(activeLocation) === getLocationKey(location)) return;
  if (location.source !== 'position') selectPlace(location);
  // An app that still follows the phone keeps following it.
  else if (activeLocation?.source !== 'position') selectPin(location);
}
