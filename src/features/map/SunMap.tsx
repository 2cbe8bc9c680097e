import { type PropsWithChildren, type ReactElement, useCallback } from 'react';
import { View } from 'react-native';

import type { Coordinates } from '@/domain/location/coordinates';
import type { ActiveLocation } from '@/domain/location/location';
import { playTapHaptic } from '@/services/haptics/haptics';
import { useStores } from '@/state/AppContext';

import { MapSurface, type MapSurfaceProps } from './MapSurface';
import { useSunMapOverlays } from './useSunMapOverlays';
import { useViewportSize } from './useViewportSize';

interface SunMapProps
  extends
    Pick<MapSurfaceProps, 'camera' | 'status' | 'onCameraChange' | 'onLoad' | 'onTouchStart'>,
    PropsWithChildren {
  location: ActiveLocation;
}

/** The map with the sun's overlays. A long press drops a pin, and a tap on a spot's marker selects it. */
export function SunMap({ location, ...surfaceProps }: SunMapProps): ReactElement {
  const stores = useStores();
  const { viewport, onLayout } = useViewportSize();
  const overlays = useSunMapOverlays(location, surfaceProps.camera, viewport);

  function dropPin(coordinates: Coordinates): void {
    const { cursorMs, moveCursor } = stores.selection.getState();
    playTapHaptic();
    stores.location.getState().selectPin(coordinates);
    // A new location resets the cursor, but a pin is dropped to compare viewpoints at the same minute.
    moveCursor(cursorMs);
  }

  const selectSpot = useCallback(
    (spotId: string) => {
      const spot = stores.spots.getState().spots.find(({ id }) => id === spotId);
      if (spot) stores.location.getState().selectSpot(spot);
    },
    [stores],
  );

  return (
    <View testID="sun-map" onLayout={onLayout} style={{ flexGrow: 1 }}>
      <MapSurface
        {...surfaceProps}
        homeCoordinates={location}
        overlays={overlays}
        onLongPress={dropPin}
        onSpotPress={selectSpot}
      />
    </View>
  );
}
