import noop from 'lodash/noop';

import { getLocationKey, type ZonedCoordinates } from '@/domain/location/coordinates';
import { isSupportedTimeZone } from '@/domain/time/timeZone';

import type { AppRuntime } from '../createAppRuntime';
import type { AppStores } from '../createAppStores';
import { combineUnsubscribes, type Unsubscribe } from './unsubscribe';

/** Returns the zones in cached responses by location key. The forecast's zone has priority. */
function getServiceTimeZones(stores: AppStores): Map<string, string> {
  const timeZonesByKey = new Map<string, string>();
  for (const [sunTimesKey, { timeZone }] of Object.entries(stores.sunTimes.getState().remoteByKey)) {
    timeZonesByKey.set(sunTimesKey.slice(0, sunTimesKey.lastIndexOf(',')), timeZone);
  }
  for (const [locationKey, { timeZone }] of Object.entries(stores.forecasts.getState().forecastsByKey)) {
    timeZonesByKey.set(locationKey, timeZone);
  }
  return timeZonesByKey;
}

/** Replaces zones from the offline lookup, which is wrong near some borders, with those in service responses. */
export function startTimeZoneCorrection({ stores }: AppRuntime): Unsubscribe {
  function correctTimeZones(): void {
    const timeZonesByKey = getServiceTimeZones(stores);
    const findCorrection = (location: ZonedCoordinates): string | null => {
      const timeZone = timeZonesByKey.get(getLocationKey(location));
      return timeZone && timeZone !== location.timeZone && isSupportedTimeZone(timeZone) ? timeZone : null;
    };

    const { spots, updateSpot } = stores.spots.getState();
    for (const spot of spots) {
      const timeZone = findCorrection(spot);
      // A failed write is repeated with the next response.
      if (timeZone) updateSpot(spot.id, { timeZone }).catch(noop);
    }

    // An active spot receives its correction through `startActiveSpotSync`.
    const { activeLocation, correctTimeZone } = stores.location.getState();
    const activeTimeZone =
      activeLocation && activeLocation.source !== 'spot' && findCorrection(activeLocation);
    if (activeTimeZone) correctTimeZone(activeTimeZone);
  }

  return combineUnsubscribes([
    stores.sunTimes.subscribe(correctTimeZones),
    stores.forecasts.subscribe((state, previous) => {
      if (state.forecastsByKey !== previous.forecastsByKey) correctTimeZones();
    }),
    stores.spots.subscribe((state, previous) => {
      // A response can arrive before its spot has been loaded or saved.
      if (state.spots.length > previous.spots.length) correctTimeZones();
    }),
    stores.location.subscribe((state, previous) => {
      if (state.activeLocation !== previous.activeLocation) correctTimeZones();
    }),
  ]);
}
