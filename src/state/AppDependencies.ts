import type { ComponentType } from 'react';

import type { Database } from '@/data/database/database';
import type { KeyValueStore } from '@/data/storage/keyValueStore';
import type { Clock } from '@/services/clock/Clock';
import type { DatePickerProps } from '@/services/date-picker/DatePickerProps';
import type { LifecycleService } from '@/services/lifecycle/LifecycleService';
import type { LocaleService } from '@/services/locale/LocaleService';
import type { LocationService } from '@/services/location/LocationService';
import type { PlaceSearchService } from '@/services/place-search/PlaceSearchService';
import type { SunTimesService } from '@/services/sun-times/SunTimesService';
import type { SystemUi } from '@/services/system-ui/SystemUi';
import type { WeatherService } from '@/services/weather/WeatherService';

/** Everything that the app needs from the phone and the network. Each entry point builds one. */
export interface AppDependencies {
  clock: Clock;
  /** Returns a random UUID. */
  createId(): string;
  openDatabase(): Promise<Database>;
  keyValueStore: KeyValueStore;
  weatherService: WeatherService;
  sunTimesService: SunTimesService;
  placeSearchService: PlaceSearchService;
  locationService: LocationService;
  localeService: LocaleService;
  lifecycleService: LifecycleService;
  systemUi: SystemUi;
  DatePicker: ComponentType<DatePickerProps>;
}
