import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';

import { createExpoCameraService } from '@/services/camera/expoCameraService';
import { ExpoCameraView } from '@/services/camera/ExpoCameraView';
import type { Clock } from '@/services/clock/Clock';
import { NativeDatePicker } from '@/services/date-picker/NativeDatePicker';
import { expoDirectoryPicker } from '@/services/directory-picker/expoDirectoryPicker';
import { createExpoFileStorage } from '@/services/file-storage/expoFileStorage';
import { createExpoHeadingService } from '@/services/heading/expoHeadingService';
import { appStateLifecycleService } from '@/services/lifecycle/appStateLifecycleService';
import { createLiveActivityService } from '@/services/live-activity/createLiveActivityService';
import { expoLocaleService } from '@/services/locale/expoLocaleService';
import { expoLocationService } from '@/services/location/expoLocationService';
import { getGoogleMapView } from '@/services/map/getGoogleMapView';
import { createExpoNotificationService } from '@/services/notifications/expoNotificationService';
import { createExpoPhotoPicker } from '@/services/photo-picker/expoPhotoPicker';
import { createNominatimPlaceSearchService } from '@/services/place-search/nominatimPlaceSearchService';
import { createSunriseSunsetOrgService } from '@/services/sun-times/sunriseSunsetOrgService';
import { nativeSystemUi } from '@/services/system-ui/nativeSystemUi';
import { createOpenMeteoWeatherService } from '@/services/weather/openMeteoWeatherService';
import { createWidgetService } from '@/services/widget/createWidgetService';
import type { AppDependencies } from '@/state/AppDependencies';

export function createProductionDependencies(): AppDependencies {
  const clock: Clock = { getNowMs: () => Date.now() };
  return {
    clock,
    createId: randomUUID,
    openDatabase: () => openDatabaseAsync('longlight.db'),
    keyValueStore: AsyncStorage,
    weatherService: createOpenMeteoWeatherService(fetch, clock),
    sunTimesService: createSunriseSunsetOrgService(fetch, clock),
    placeSearchService: createNominatimPlaceSearchService(fetch),
    locationService: expoLocationService,
    localeService: expoLocaleService,
    lifecycleService: appStateLifecycleService,
    headingService: createExpoHeadingService(),
    fileStorage: createExpoFileStorage(),
    directoryPicker: expoDirectoryPicker,
    photoPicker: createExpoPhotoPicker(),
    cameraService: createExpoCameraService(),
    notificationService: createExpoNotificationService(),
    liveActivityService: createLiveActivityService(),
    widgetService: createWidgetService(AsyncStorage, clock),
    systemUi: nativeSystemUi,
    MapView: getGoogleMapView(),
    CameraView: ExpoCameraView,
    DatePicker: NativeDatePicker,
  };
}
