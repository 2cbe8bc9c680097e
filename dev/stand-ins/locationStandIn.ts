import type { Coordinates } from '@/domain/location/coordinates';
import type { LocationService } from '@/services/location/LocationService';

import { LISBON } from '../sample-data/locations';
import { createPermissionStandIn, type PermissionStandIn } from './permissionStandIn';

export interface LocationStandIn extends LocationService {
  permission: PermissionStandIn;
  position: Coordinates | 'error' | 'no-response';
}

export function createLocationStandIn(): LocationStandIn {
  const permission = createPermissionStandIn();
  const standIn: LocationStandIn = {
    permission,
    position: LISBON,
    getPermission: permission.getPermission,
    requestPermission: permission.requestPermission,
    async getCurrentPosition() {
      if (permission.state !== 'granted')
        throw new Error(`permission must be granted, received ${permission.state}`);
      if (standIn.position === 'error') throw new Error('location services are disabled');
      if (standIn.position === 'no-response') return new Promise(() => {});
      return { latitude: standIn.position.latitude, longitude: standIn.position.longitude };
    },
  };
  return standIn;
}
