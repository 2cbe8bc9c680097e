import noop from 'lodash/noop';

import { getLocationKey, type ZonedCoordinates } from '@/domain/location/coordinates';
import { findRemoteTimeZone } from '@/domain/solar';
import { isSupportedTimeZone } from '@/domain/time/timeZone';

import type { AppRuntime } from '../createAppRuntime';
import type { AppStores } from '../createAppStores';
import { combineUnsubscribes, type Unsubscribe } from './unsubscribe';

/** Returns the zone that cached responses give `location`, if it differs from its own. The forecast has priority. */
function findCorrectedTimeZone(stores: AppStores, location: ZonedCoordinates): string | null {
  const timeZone =
    stores.forecasts.getState().forecastsByKey[getLocationKey(location)]?.timeZone ??
    findRemoteTimeZone(location, stores.sunTimes.getState().remoteByKey);
  return timeZone && timeZone !== location.timeZone && isSupportedTimeZone(timeZone) ? timeZone : null;
}

/** Replaces zones from the offline lookup, which is wrong near some borders, with those in service responses. */
export function startTimeZoneCorrection({ stores }: AppRuntime): Unsubscribe {
  function correctSpots(): void {
    const { spots, updateSpot } = stores.spots.getState();
    for (const spot of spots) {
      const timeZone = findCorrectedTimeZone(stores, spot);
      // A failed write is repeated with the next response.
      if (timeZone) updateSpot(spot.id, { timeZone }).catch(noop);
    }
  }

  function correctActiveLocation(): void {
    const { activeLocation, correctTimeZone } = stores.location.getState();
    // An active spot receives its correction through `startActiveSpotSync`.
    if (!activeLocation || activeLocation.source === 'spot') return;
    const timeZone = findCorrectedTimeZone(stores, activeLocation);
    if (timeZone) correctTimeZone(timeZone);
  }

  function handleResponse(): void {
    correctSpots();
    correctActiveLocation();
  }

  return combineUnsubscribes([
    stores.sunTimes.subscribe(handleResponse),
    stores.forecasts.subscribe((state, previous) => {
      if (state.forecastsByKey !== previous.forecastsByKey) handleResponse();
    }),
    stores.spots.subscribe((state, previous) => {
      // A response can arrive before its spot has been loaded or saved.
      if (state.spots.length > previous.spots.length) correctSpots();
    }),
    stores.location.subscribe(correctActiveLocation),
  ]);
}
