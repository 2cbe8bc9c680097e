import type { Database } from '@/data/database/database';
import type { KeyValueStore } from '@/data/storage/keyValueStore';
import type { Fetch } from '@/services/http/fetchJson';
import { createNominatimPlaceSearchService } from '@/services/place-search/nominatimPlaceSearchService';
import { createSunriseSunsetOrgService } from '@/services/sun-times/sunriseSunsetOrgService';
import { createOpenMeteoWeatherService } from '@/services/weather/openMeteoWeatherService';
import type { AppDependencies } from '@/state/AppDependencies';

import { type CameraStandIn, createCameraStandIn } from './cameraStandIn';
import { type ClockStandIn, createClockStandIn } from './clockStandIn';
import { createDeviceStandIn, type DeviceStandIn } from './deviceStandIn';
import { createDirectoryPickerStandIn, type DirectoryPickerStandIn } from './directoryPickerStandIn';
import { createFileStorageStandIn, type FileStorageStandIn } from './fileStorageStandIn';
import { createHeadingStandIn, type HeadingStandIn } from './headingStandIn';
import { createLiveActivityStandIn, type LiveActivityStandIn } from './liveActivityStandIn';
import { createLocationStandIn, type LocationStandIn } from './locationStandIn';
import { createMapStandIn, type MapStandIn } from './map/mapStandIn';
import { createNetworkStandIn, type NetworkStandIn } from './network/networkStandIn';
import { createNotificationStandIn, type NotificationStandIn } from './notificationStandIn';
import { createPhotoPickerStandIn, type PhotoPickerStandIn } from './photoPickerStandIn';
import { StandInDatePicker } from './StandInDatePicker';
import { createMemoryKeyValueStore, createStorageStandIn, type StorageStandIn } from './storageStandIn';
import { createSystemUiStandIn, type SystemUiStandIn } from './systemUiStandIn';
import { createWidgetStandIn, type WidgetStandIn } from './widgetStandIn';

/** The simulated phone and network. Scenarios and tests set their fields, before or during a run. */
export interface StandIns {
  clock: ClockStandIn;
  storage: StorageStandIn;
  network: NetworkStandIn;
  location: LocationStandIn;
  device: DeviceStandIn;
  systemUi: SystemUiStandIn;
  map: MapStandIn;
  heading: HeadingStandIn;
  files: FileStorageStandIn;
  directoryPicker: DirectoryPickerStandIn;
  photoPicker: PhotoPickerStandIn;
  camera: CameraStandIn;
  notifications: NotificationStandIn;
  liveActivity: LiveActivityStandIn;
  widgets: WidgetStandIn;
}

export function createStandIns(
  openDatabase: () => Promise<Database>,
  keyValueStore: KeyValueStore = createMemoryKeyValueStore(),
): StandIns {
  const clock = createClockStandIn();
  const storage = createStorageStandIn(keyValueStore, openDatabase);
  const files = createFileStorageStandIn(storage);
  return {
    clock,
    storage,
    systemUi: createSystemUiStandIn(),
    map: createMapStandIn(),
    heading: createHeadingStandIn(),
    files,
    directoryPicker: createDirectoryPickerStandIn(files),
    photoPicker: createPhotoPickerStandIn(files),
    camera: createCameraStandIn(files),
    notifications: createNotificationStandIn(clock),
    liveActivity: createLiveActivityStandIn(clock),
    widgets: createWidgetStandIn(),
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
    headingService: standIns.heading,
    fileStorage: standIns.files,
    directoryPicker: standIns.directoryPicker,
    photoPicker: standIns.photoPicker,
    cameraService: standIns.camera,
    notificationService: standIns.notifications,
    liveActivityService: standIns.liveActivity,
    widgetService: standIns.widgets,
    systemUi: standIns.systemUi,
    MapView: standIns.map.MapView,
    CameraView: standIns.camera.CameraView,
    DatePicker: StandInDatePicker,
  };
}
