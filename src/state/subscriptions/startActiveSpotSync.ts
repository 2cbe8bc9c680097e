import isMatch from 'lodash/isMatch';

import type { AppRuntime } from '../createAppRuntime';
import type { Unsubscribe } from './unsubscribe';

/** Applies an edit of the active spot to the active location. A deleted spot stays active as a plain place. */
export function startActiveSpotSync({ stores }: AppRuntime): Unsubscribe {
  return stores.spots.subscribe(({ spots, loadStatus }) => {
    const { activeLocation, selectPlace, selectSpot } = stores.location.getState();
    if (loadStatus !== 'ready' || activeLocation?.source !== 'spot') return;

    const { spotId, name, latitude, longitude, timeZone } = activeLocation;
    const activeSpot = spots.find((spot) => spot.id === spotId);
    if (!activeSpot) selectPlace(activeLocation);
    else if (!isMatch(activeSpot, { name, latitude, longitude, timeZone })) selectSpot(activeSpot);
  });
}
