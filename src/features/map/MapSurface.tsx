import { useIsFocused } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { IconButton } from '@/components/IconButton';
import type { Coordinates } from '@/domain/location/coordinates';
import { createCamera } from '@/domain/map/mapCamera';
import type { MapViewProps } from '@/services/map/MapViewProps';
import { useDependencies } from '@/state/AppContext';
import { useSetting } from '@/state/hooks/usePreferences';
import { createThemedStyles, SPACING } from '@/theme';
import { BASE_MAP_COLORS } from '@/theme/mapColors';

import { CoordinatesPanel } from './CoordinatesPanel';
import { isMapVisible, type MapStatus } from './useMapStatus';

export interface MapSurfaceProps extends Omit<MapViewProps, 'layer' | 'isScreenFocused'>, PropsWithChildren {
  /** Where the recentre button moves the map, and what the panel shows when there is no map. */
  homeCoordinates: Coordinates;
  status: MapStatus;
  /** Called for a touch on the map itself, not on its buttons. */
  onTouchStart?(): void;
}

/** The map with its layer and recentre buttons, or the coordinates panel. `children` is a third button. */
export function MapSurface({
  homeCoordinates,
  status,
  onTouchStart,
  children,
  ...mapProps
}: MapSurfaceProps): ReactElement {
  const styles = useStyles();
  const { MapView } = useDependencies();
  const isScreenFocused = useIsFocused();
  const [layer, setLayer] = useSetting('mapLayer');
  const otherLayer = layer === 'standard' ? 'satellite' : 'standard';

  return (
    <View style={styles.surface}>
      {/* After a timeout the map stays mounted below the panel, so that it can still load. */}
      {MapView && (
        <View
          // With view flattening, a change of `aria-hidden` would detach the map. See `GoogleMapView`.
          collapsable={false}
          aria-hidden={!isMapVisible(status)}
          testID="map-container"
          onTouchStart={onTouchStart}
          style={styles.map}
        >
          <MapView layer={layer} isScreenFocused={isScreenFocused} {...mapProps} />
        </View>
      )}
      {isMapVisible(status) ? (
        <>
          <View style={[styles.corner, styles.topLeft]}>
            <IconButton
              icon={layer === 'satellite' ? 'layers' : 'layers-outline'}
              label={`Show the ${otherLayer} map`}
              onPress={() => setLayer(otherLayer)}
            />
          </View>
          <View style={[styles.corner, styles.topRight]}>{children}</View>
          <View style={[styles.corner, styles.bottomRight]}>
            <IconButton
              icon="locate-outline"
              label="Recentre the map"
              onPress={() => mapProps.onCameraChange(createCamera(homeCoordinates, mapProps.camera.zoom))}
            />
          </View>
        </>
      ) : (
        <CoordinatesPanel coordinates={homeCoordinates} problem={status} />
      )}
      {status === 'loading' && (
        <View style={styles.loadingBadge}>
          <Badge label="Loading the map…" />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colorScheme }) => ({
  surface: { flexGrow: 1, backgroundColor: BASE_MAP_COLORS[colorScheme].land },
  map: { position: 'absolute', inset: 0 },
  // The sun path can fill a circle, which leaves only the corners free. The bottom left one has Google's logo.
  corner: { position: 'absolute', margin: SPACING.sm },
  topLeft: { top: 0, left: 0 },
  topRight: { top: 0, right: 0 },
  bottomRight: { bottom: 0, right: 0 },
  loadingBadge: { position: 'absolute', top: SPACING.lg, alignSelf: 'center', pointerEvents: 'none' },
}));
