import Constants from 'expo-constants';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';

import { GoogleMapView } from './GoogleMapView';
import type { MapViewProps } from './MapViewProps';

/** Returns null unless app.config.ts had a key for this platform. Without one, the native map crashes on mount. */
export function getGoogleMapView(): ComponentType<MapViewProps> | null {
  return Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS] === true ? GoogleMapView : null;
}
