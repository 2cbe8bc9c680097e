import type { PermissionState } from '@/services/permissions/permissionState';

/** One system permission and its dialog. */
export interface PermissionStandIn {
  state: PermissionState;
  /** The user's choice in the next dialog. */
  dialogResult: PermissionState;
  dialogCount: number;
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
}

export function createPermissionStandIn(): PermissionStandIn {
  const standIn: PermissionStandIn = {
    state: 'undetermined',
    dialogResult: 'granted',
    dialogCount: 0,
    getPermission: async () => standIn.state,
    async requestPermission() {
      if (standIn.state === 'undetermined' || standIn.state === 'denied') {
        standIn.dialogCount++;
        standIn.state = standIn.dialogResult;
      }
      return standIn.state;
    },
  };
  return standIn;
}
