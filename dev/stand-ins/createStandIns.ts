import type { Database } from '@/data/database/database';
import type { KeyValueStore } from '@/data/storage/keyValueStore';
import type { Fetch } from '@/services/http/fetchJson';
import { createNominatimPlaceSearchService } from '@/services/place-search/nominatimPlaceSearchService';
import { createSunriseSunsetOrgService } from '@/services/sun-times/sunriseSunsetOrgService';
import { createOpenMeteoWeatherService } from '@/services/weather/openMeteoWeatherService';
import type { AppDependencies } from '@/state/AppDependencies';

import { type ClockStandIn, createClockStandIn } from './clockStandIn';
import { createDeviceStandIn, type DeviceStandIn } from './deviceStandIn';
import { createLocationStandIn, type LocationStandIn } from './locationStandIn';
import { createNetworkStandIn, type NetworkStandIn } from './network/networkStandIn';
import { StandInDatePicker } from './StandInDatePicker';
import { createMemoryKeyValueStore, createStorageStandIn, type StorageStandIn } from './storageStandIn';
import { createSystemUiStandIn, type SystemUiStandIn } from './systemUiStandIn';

/** The simulated phone and network. Scenarios and tests set their fields, before or during a run. */
export interface StandIns {
  clock: ClockStandIn;
  storage: StorageStandIn;
  network: NetworkStandIn;
  location: LocationStandIn;
  device: DeviceStandIn;
  systemUi: SystemUiStandIn;
}

export function createStandIns(
  openDatabase: () => Promise<Database>,
  keyValueStore: KeyValueStore = createMemoryKeyValueStore(),
): StandIns {
  const clock = createClockStandIn();
  const storage = createStorageStandIn(keyValueStore, openDatabase);
  const systemUi = createSystemUiStandIn();
  return {
    clock,
    storage,
    systemUi,
    network: createNetworkStandIn(clock),
    location: createLocationStandIn(),
    device: createDeviceStandIn(),
  };
}

export function toAppDependencies(standIns: StandIns): AppDependencies {
  const { clock, storage, network } = standIns;
  const fetch: Fetch = (url, options) => network.fetch(url, options);
  return {
    clock,
    createId: () => crypto.randomUUID(),
    openDatabase: storage.openDatabase,
    keyValueStore: storage.keyValueStore,
    weatherService: createOpenMeteoWeatherService(fetch, clock),
    sunTimesService: createSunriseSunsetOrgService(fetch, clock),
    placeSearchService: createNominatimPlaceSearchService(fetch),
    locationService: standIns.location,
    localeService: standIns.device,
    lifecycleService: standIns.device,
    systemUi: standIns.systemUi,
    DatePicker: StandInDatePicker,
  };
}
