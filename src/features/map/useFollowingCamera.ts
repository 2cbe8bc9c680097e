import { useState } from 'react';

import type { Coordinates } from '@/domain/location/coordinates';
import { createCamera, type MapCamera } from '@/domain/map/mapCamera';

/** Like `useState` for a camera that moves to each new `location` and keeps its zoom. */
export function useFollowingCamera(
  location: Coordinates,
  initialCamera: MapCamera = createCamera(location),
): [MapCamera, (camera: MapCamera) => void] {
  const [camera, setCamera] = useState(initialCamera);
  const [followedLocation, setFollowedLocation] = useState(location);

  if (location.latitude !== followedLocation.latitude || location.longitude !== followedLocation.longitude) {
    setFollowedLocation(location);
    setCamera(createCamera(location, camera.zoom));
  }
  return [camera, setCamera];
}
