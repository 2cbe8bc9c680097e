import type { ComponentType } from 'react';

import type { Database } from '@/data/database/database';
import type { KeyValueStore } from '@/data/storage/keyValueStore';
import type { CameraService } from '@/services/camera/CameraService';
import type { CameraViewProps } from '@/services/camera/CameraViewProps';
import type { Clock } from '@/services/clock/Clock';
import type { DatePickerProps } from '@/services/date-picker/DatePickerProps';
import type { DirectoryPicker } from '@/services/directory-picker/DirectoryPicker';
import type { FileStorage } from '@/services/file-storage/FileStorage';
import type { HeadingService } from '@/services/heading/HeadingService';
import type { LifecycleService } from '@/services/lifecycle/LifecycleService';
import type { LiveActivityService } from '@/services/live-activity/LiveActivityService';
import type { LocaleService } from '@/services/locale/LocaleService';
import type { LocationService } from '@/services/location/LocationService';
import type { MapViewProps } from '@/services/map/MapViewProps';
import type { NotificationService } from '@/services/notifications/NotificationService';
import type { PhotoPicker } from '@/services/photo-picker/PhotoPicker';
import type { PlaceSearchService } from '@/services/place-search/PlaceSearchService';
import type { SunTimesService } from '@/services/sun-times/SunTimesService';
import type { SystemUi } from '@/services/system-ui/SystemUi';
import type { WeatherService } from '@/services/weather/WeatherService';
import type { WidgetService } from '@/services/widget/WidgetService';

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
  headingService: HeadingService;
  fileStorage: FileStorage;
  directoryPicker: DirectoryPicker;
  photoPicker: PhotoPicker;
  cameraService: CameraService;
  notificationService: NotificationService;
  liveActivityService: LiveActivityService;
  widgetService: WidgetService;
  systemUi: SystemUi;
  /** Null in a build without a Google Maps key, where the native map would crash. */
  MapView: ComponentType<MapViewProps> | null;
  CameraView: ComponentType<CameraViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
