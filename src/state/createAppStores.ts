import type { StoreApi } from 'zustand';

import type { Repositories } from '@/data/repositories/createRepositories';
import { storedActiveLocation, storedSettings } from '@/data/storage/preferences';
import { sunTimesCache } from '@/data/storage/serviceCaches';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings';

import type { AppDependencies } from './AppDependencies';
import { type AlignmentState, createAlignmentStore } from './stores/alignmentStore';
import { createDeviceStore, type DeviceState } from './stores/deviceStore';
import { createForecastStore, type ForecastsState } from './stores/forecastStore';
import { createLiveSessionStore, type LiveSessionState } from './stores/liveSessionStore';
import { createLocationStore, type LocationState } from './stores/locationStore';
import { createPhotoStore, type PhotosState } from './stores/photoStore';
import { createProgressStore, type ProgressState } from './stores/progressStore';
import { createReminderStore, type RemindersState } from './stores/reminderStore';
import { createSelectionStore, type SelectionState } from './stores/selectionStore';
import { createSettingsStore, type SettingsState } from './stores/settingsStore';
import { createSnackbarStore, type SnackbarState } from './stores/snackbarStore';
import { createSpotStore, type SpotsState } from './stores/spotStore';
import { createSunsetScoreStore, type SunsetScoresState } from './stores/sunsetScoreStore';
import { createSunTimesStore, type SunTimesState } from './stores/sunTimesStore';

export interface AppStates {
  device: DeviceState;
  settings: SettingsState;
  location: LocationState;
  selection: SelectionState;
  sunTimes: SunTimesState;
  forecasts: ForecastsState;
  spots: SpotsState;
  photos: PhotosState;
  sunsetScores: SunsetScoresState;
  progress: ProgressState;
  alignment: AlignmentState;
  reminders: RemindersState;
  liveSession: LiveSessionState;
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
    photos: createPhotoStore(dependencies, repositories),
    sunsetScores: createSunsetScoreStore(repositories),
    progress: createProgressStore(dependencies, repositories),
    alignment: createAlignmentStore(),
    reminders: createReminderStore(dependencies),
    liveSession: createLiveSessionStore(dependencies),
    snackbar: createSnackbarStore(),
  };
}
