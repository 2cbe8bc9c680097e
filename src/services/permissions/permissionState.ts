/** `denied` can be requested again; `blocked` can be changed only in the system settings. */
export type PermissionState = 'undetermined' | 'granted' | 'denied' | 'blocked';

interface ExpoPermissionResponse {
  status: 'undetermined' | 'granted' | 'denied';
  canAskAgain: boolean;
}

export function toPermissionState({ status, canAskAgain }: ExpoPermissionResponse): PermissionState {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}
