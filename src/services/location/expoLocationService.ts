import * as Location from 'expo-location';

import { toPermissionState } from '../permissions/permissionState';
import type { LocationService } from './LocationService';

export const expoLocationService: LocationService = {
  getPermission: async () => toPermissionState(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => toPermissionState(await Location.requestForegroundPermissionsAsync()),

  async getCurrentPosition() {
    const { coords } = await Location.getCurrentPositionAsync({
      // `High` uses satellites, so it also works at a viewpoint without a network.
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    });
    return { latitude: coords.latitude, longitude: coords.longitude };
  },
};
