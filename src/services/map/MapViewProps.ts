import type { Coordinates } from '@/domain/location/coordinates';
import type { MapCamera } from '@/domain/map/mapCamera';
import type { MapOverlays } from '@/domain/map/mapOverlays';
import type { Settings } from '@/domain/settings/settings';

/** A north-up map that fills its parent and follows the theme. */
export interface MapViewProps {
  /** The map moves to each camera that it did not itself report through `onCameraChange`. */
  camera: MapCamera;
  layer: Settings['mapLayer'];
  overlays: MapOverlays;
  isScreenFocused: boolean;
  /** Called when the map comes to rest. */
  onCameraChange(camera: MapCamera): void;
  /** Called when tiles have been drawn, possibly more than once. There is no event for a failure. */
  onLoad(): void;
  onPress?(coordinates: Coordinates): void;
  onLongPress?(coordinates: Coordinates): void;
  onSpotPress?(spotId: string): void;
}
