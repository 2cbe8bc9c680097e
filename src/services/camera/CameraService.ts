import type { PermissionState } from '../permissions/permissionState';

export interface CameraService {
  /** Never shows a dialog. */
  getPermission(): Promise<PermissionState>;
  /** Shows the system dialog, if the system still allows it. */
  requestPermission(): Promise<PermissionState>;
}
