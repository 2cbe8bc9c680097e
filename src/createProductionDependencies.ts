import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';

import type { Clock } from '@/services/clock/Clock';
import { NativeDatePicker } from '@/services/date-picker/NativeDatePicker';
import { appStateLifecycleService } from '@/services/lifecycle/appStateLifecycleService';
import { expoLocaleService } from '@/services/locale/expoLocaleService';
import { expoLocationService } from '@/services/location/expoLocationService';
import { createNominatimPlaceSearchService } from '@/services/place-search/nominatimPlaceSearchService';
import { createSunriseSunsetOrgService } from '@/services/sun-times/sunriseSunsetOrgService';
import { nativeSystemUi } from '@/services/system-ui/nativeSystemUi';
import { createOpenMeteoWeatherService } from '@/services/weather/openMeteoWeatherService';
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
    systemUi: nativeSystemUi,
    DatePicker: NativeDatePicker,
  };
}
