import type { StoreApi } from 'zustand';

import type { Repositories } from '@/data/repositories/createRepositories';
import { storedActiveLocation, storedSettings } from '@/data/storage/preferences';
import { sunTimesCache } from '@/data/storage/serviceCaches';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings';

import type { AppDependencies } from './AppDependencies';
import { createDeviceStore, type DeviceState } from './stores/deviceStore';
import { createForecastStore, type ForecastsState } from './stores/forecastStore';
import { createLocationStore, type LocationState } from './stores/locationStore';
import { createSelectionStore, type SelectionState } from './stores/selectionStore';
import { createSettingsStore, type SettingsState } from './stores/settingsStore';
import { createSnackbarStore, type SnackbarState } from './stores/snackbarStore';
import { createSpotStore, type SpotsState } from './stores/spotStore';
import { createSunTimesStore, type SunTimesState } from './stores/sunTimesStore';

export interface AppStates {
  device: DeviceState;
  settings: SettingsState;
  location: LocationState;
  selection: SelectionState;
  sunTimes: SunTimesState;
  forecasts: ForecastsState;
  spots: SpotsState;
  snackbar: SnackbarState;
}

export type AppStores = { [Name in keyof AppStates]: StoreApi<AppStates[Name]> };

/** Waits only for what the first frame needs. The database and the forecast cache load afterwards. */
export async function createAppStores(
  dependencies: AppDependencies,
  repositories: Repositories,
): Promise<AppStores> {
  const { keyValueStore } = dependencies;
  const [settings, activeLocation, remoteSunTimes] = await Promise.all([
    storedSettings.readValue(keyValueStore),
    storedActiveLocation.readValue(keyValueStore),
    sunTimesCache.readEntries(keyValueStore),
  ]);

  return {
    device: createDeviceStore(dependencies),
    settings: createSettingsStore(settings ?? DEFAULT_SETTINGS),
    location: createLocationStore(dependencies, activeLocation),
    selection: createSelectionStore(),
    sunTimes: createSunTimesStore(dependencies, remoteSunTimes),
    forecasts: createForecastStore(dependencies),
    spots: createSpotStore(dependencies, repositories),
    snackbar: createSnackbarStore(),
  };
}
