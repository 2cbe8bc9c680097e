import type { Coordinates } from '@/domain/location/coordinates';

import type { PermissionState } from '../permissions/permissionState';

export interface LocationService {
  /** Never shows a dialog. */
  getPermission(): Promise<PermissionState>;
  /** Shows the system dialog for "while using" access, if the system still allows it. */
  requestPermission(): Promise<PermissionState>;
  /** Can remain pending indefinitely, so the caller applies a timeout. */
  getCurrentPosition(): Promise<Coordinates>;
}
