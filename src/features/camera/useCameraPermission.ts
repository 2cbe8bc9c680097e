import noop from 'lodash/noop';
import { useCallback, useEffect, useState } from 'react';

import type { PermissionState } from '@/services/permissions/permissionState';
import { useDependencies } from '@/state/AppContext';

interface CameraPermission {
  permission: PermissionState;
  requestPermission(): void;
}

/** Requests the permission on mount, and reads it again when the user returns from the system settings. */
export function useCameraPermission(): CameraPermission {
  const { cameraService, lifecycleService } = useDependencies();
  const [permission, setPermission] = useState<PermissionState>('undetermined');
  const requestPermission = useCallback(() => {
    cameraService.requestPermission().then(setPermission, () => setPermission('denied'));
  }, [cameraService]);

  useEffect(() => {
    requestPermission();
    return lifecycleService.subscribeToForeground((isForeground) => {
      if (isForeground) cameraService.getPermission().then(setPermission, noop);
    });
  }, [cameraService, lifecycleService, requestPermission]);

  return { permission, requestPermission };
}
