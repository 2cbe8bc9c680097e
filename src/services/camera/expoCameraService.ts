import { Camera } from 'expo-camera';

import { toPermissionState } from '../permissions/permissionState';
import type { CameraService } from './CameraService';

export function createExpoCameraService(): CameraService {
  return {
    getPermission: async () => toPermissionState(await Camera.getCameraPermissionsAsync()),
    requestPermission: async () => toPermissionState(await Camera.requestCameraPermissionsAsync()),
  };
}
