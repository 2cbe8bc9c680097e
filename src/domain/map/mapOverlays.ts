import type { HorizonEventKind } from '../horizon/horizonEvents';
import type { Coordinates } from '../location/coordinates';

export interface MapCone {
  kind: HorizonEventKind;
  outline: Coordinates[];
}

export interface MapLine {
  kind: 'sun-path' | 'sun-direction' | 'target';
  path: Coordinates[];
}

export const SUN_MARKER_ID = 'sun';
/** In points. */
export const HOUR_LABEL_WIDTH = 44;

export interface MapMarker {
  /** Unique within one map. For a spot it is the spot's id. */
  id: string;
  kind: 'viewpoint' | 'sun' | 'sun-below-horizon' | 'hour' | 'hour-label' | 'spot' | 'target';
  coordinates: Coordinates;
  /** The text of an hour label, or the name of a spot. */
  label?: string;
}

/**
 * Everything that is drawn over the map. Longitudes are within ±180°, and adjacent vertices are joined by the
 * shorter way round the globe. Each `kind` of cone and line occurs at most once.
 */
export interface MapOverlays {
  cones: readonly MapCone[];
  lines: readonly MapLine[];
  markers: readonly MapMarker[];
}

/** Keeps the identity of each item, so that a map redraws only the items of a part that changed. */
export function mergeOverlays(parts: readonly Partial<MapOverlays>[]): MapOverlays {
  return {
    cones: parts.flatMap((part) => part.cones ?? []),
    lines: parts.flatMap((part) => part.lines ?? []),
    markers: parts.flatMap((part) => part.markers ?? []),
  };
}
