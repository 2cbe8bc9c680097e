import { createStore, type StoreApi } from 'zustand';

import { sunTimesCache } from '@/data/storage/serviceCaches';
import type { ZonedCoordinates } from '@/domain/location/coordinates';
import {
  agreesWithCalculation,
  computeSunDay,
  getSunTimesKey,
  type RemoteSunTimesByKey,
} from '@/domain/solar';
import type { IsoDate } from '@/domain/time/isoDate';

import type { AppDependencies } from '../AppDependencies';

export interface SunTimesState {
  remoteByKey: RemoteSunTimesByKey;
  /** Fetches the record unless it is cached or pending. After a failure the computed times remain in use. */
  requestSunTimes(location: ZonedCoordinates, isoDate: IsoDate): Promise<void>;
}

export function createSunTimesStore(
  { sunTimesService, keyValueStore }: AppDependencies,
  cachedRecords: RemoteSunTimesByKey,
): StoreApi<SunTimesState> {
  const pendingKeys = new Set<string>();

  return createStore<SunTimesState>((set, get) => ({
    remoteByKey: cachedRecords,

    async requestSunTimes(location, isoDate) {
      const key = getSunTimesKey(location, isoDate);
      if (key in get().remoteByKey || pendingKeys.has(key)) return;

      pendingKeys.add(key);
      const remote = await sunTimesService.getSunTimes(location, isoDate).catch(() => null);
      pendingKeys.delete(key);

      if (remote && agreesWithCalculation(computeSunDay(location, isoDate), remote)) {
        set({ remoteByKey: sunTimesCache.addEntries(keyValueStore, get().remoteByKey, { [key]: remote }) });
      }
    },
  }));
}
