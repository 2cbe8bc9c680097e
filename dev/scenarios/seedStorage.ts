import { createRepositories } from '@/data/repositories/createRepositories';
import { storedActiveLocation, storedSettings } from '@/data/storage/preferences';
import { forecastCache } from '@/data/storage/serviceCaches';
import { getLocationKey } from '@/domain/location/coordinates';
import type { NamedLocation } from '@/domain/location/location';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings/settings';
import type { Spot } from '@/domain/spots/spot';
import { createOpenMeteoWeatherService } from '@/services/weather/openMeteoWeatherService';

import type { StandIns } from '../stand-ins/createStandIns';
import { createNetworkStandIn } from '../stand-ins/network/networkStandIn';

export async function seedSettings({ storage }: StandIns, changes: Partial<Settings>): Promise<void> {
  const settings = (await storedSettings.readValue(storage.keyValueStore)) ?? DEFAULT_SETTINGS;
  await storedSettings.writeValue(storage.keyValueStore, { ...settings, ...changes });
}

export async function seedSpots({ storage }: StandIns, spots: readonly Spot[]): Promise<void> {
  await createRepositories(storage.openDatabase).spots.insertMissingSpots(spots);
}

/** Stores `location` as the last-used location: as a spot if it is one, else as a chosen place. */
export async function seedActiveLocation(
  { storage }: StandIns,
  location: NamedLocation | Spot,
): Promise<void> {
  const spotId = 'id' in location ? location.id : null;
  await storedActiveLocation.writeValue(storage.keyValueStore, {
    ...location,
    source: spotId ? 'spot' : 'place',
    spotId,
  });
}

/** Caches the forecast of the phone's position as if it had been fetched `ageMs` ago. */
export async function seedForecastCache(
  { clock, location, network, storage }: StandIns,
  ageMs: number,
): Promise<void> {
  const { position } = location;
  if (typeof position === 'string') throw new Error(`position must be coordinates, received ${position}`);

  const pastClock = { getNowMs: () => clock.getNowMs() - ageMs };
  const pastNetwork = createNetworkStandIn(pastClock);
  pastNetwork.weatherPattern = network.weatherPattern;
  for (const forecast of await createOpenMeteoWeatherService(pastNetwork.fetch, pastClock).getForecast([
    position,
  ])) {
    forecastCache.addEntries(storage.keyValueStore, {}, { [getLocationKey(position)]: forecast });
  }
}
