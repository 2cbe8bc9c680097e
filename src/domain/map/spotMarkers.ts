import uniqBy from 'lodash/uniqBy';

import type { Size } from '../charts/geometry';
import type { Spot } from '../spots/spot';
import { createCamera, type MapCamera, projectToScreen } from './mapCamera';
import type { MapMarker } from './mapOverlays';

/** Markers within one square of this many points cover each other. */
const CELL_SIZE = 16;

/**
 * Returns the markers that can be seen: those within half a screen of the view, and one for each group that
 * would be drawn on top of each other. Each marker is a native view, so 500 spots must not mount 500 of them.
 */
export function listSpotMarkers(spots: readonly Spot[], camera: MapCamera, viewport: Size): MapMarker[] {
  // The grid is fixed to the world, so that panning does not change which spot represents a group.
  const gridCamera = createCamera({ latitude: 0, longitude: 0 }, camera.zoom);

  function isNearView(spot: Spot): boolean {
    const { x, y } = projectToScreen(camera, spot);
    return Math.abs(x) <= viewport.width && Math.abs(y) <= viewport.height;
  }

  function getCellKey(spot: Spot): string {
    const { x, y } = projectToScreen(gridCamera, spot);
    return `${Math.floor(x / CELL_SIZE)},${Math.floor(y / CELL_SIZE)}`;
  }

  return uniqBy(spots.filter(isNearView), getCellKey).map(({ id, name, latitude, longitude }) => ({
    id,
    kind: 'spot',
    coordinates: { latitude, longitude },
    label: name,
  }));
}
