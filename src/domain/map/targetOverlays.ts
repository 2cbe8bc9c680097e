import { getDistance, getGreatCircleBearing } from 'geolib';

import type { AlignmentTarget } from '../alignment/alignmentQuery';
import type { Coordinates } from '../location/coordinates';
import type { MapLine, MapMarker, MapOverlays } from './mapOverlays';
import { type OverlayFrame, traceRay } from './overlayFrame';

/** Returns the line of sight along the target's bearing, and the target's marker if it is a point. */
export function buildTargetOverlays(
  { viewpoint, rayLengthMeters }: OverlayFrame,
  { bearingDeg, point }: AlignmentTarget,
): Partial<MapOverlays> {
  const lengthMeters = Math.max(rayLengthMeters, point ? getDistance(viewpoint, point) : 0);
  return {
    lines: [{ kind: 'target', path: traceRay(viewpoint, bearingDeg, lengthMeters) }],
    markers: point ? [{ id: 'target', kind: 'target', coordinates: point }] : [],
  };
}

/** Returns the overlays of the point picker: a marker for each argument that is set, and the line between them. */
export function buildPickerOverlays(viewpoint: Coordinates | null, point: Coordinates | null): MapOverlays {
  const lines: MapLine[] = [];
  const markers: MapMarker[] = [];
  if (viewpoint) markers.push({ id: 'viewpoint', kind: 'viewpoint', coordinates: viewpoint });
  if (point) markers.push({ id: 'target', kind: 'target', coordinates: point });
  if (viewpoint && point) {
    const path = traceRay(viewpoint, getGreatCircleBearing(viewpoint, point), getDistance(viewpoint, point));
    lines.push({ kind: 'target', path });
  }
  return { cones: [], lines, markers };
}
