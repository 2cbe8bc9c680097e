import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import NativeMapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { createCamera, MAX_ZOOM, MIN_ZOOM } from '@/domain/map/mapCamera';
import { useTheme } from '@/theme';

import { buildGoogleMapStyle } from './buildGoogleMapStyle';
import { GoogleOverlays } from './GoogleOverlays';
import type { MapViewProps } from './MapViewProps';

/** One native map, in the theme that it was mounted with. */
export function GoogleMapInstance({
  camera,
  layer,
  overlays,
  isScreenFocused,
  onCameraChange,
  onLoad,
  onPress,
  onLongPress,
  onSpotPress,
}: MapViewProps): ReactElement {
  const theme = useTheme();
  const shouldAnimate = !useReducedMotion() && isScreenFocused;
  const mapRef = useRef<NativeMapView>(null);
  const [initialCamera] = useState({ ...camera, heading: 0, pitch: 0 });
  const [isReady, setIsReady] = useState(false);
  /** The camera that the native map shows or is moving to. */
  const nativeCameraRef = useRef(camera);

  useEffect(() => {
    // Android ignores a camera command until the map is ready.
    if (!isReady || camera === nativeCameraRef.current) return;
    nativeCameraRef.current = camera;
    if (shouldAnimate) mapRef.current?.animateCamera(camera);
    else mapRef.current?.setCamera(camera);
  }, [camera, isReady, shouldAnimate]);

  // The event's region has no zoom, and its `longitudeDelta` is negative across the antimeridian on Android.
  async function reportCamera(): Promise<void> {
    const cameraBeforeRead = nativeCameraRef.current;
    const restingCamera = await mapRef.current?.getCamera().catch(() => null);
    const isSuperseded = nativeCameraRef.current !== cameraBeforeRead;
    if (!restingCamera || isSuperseded) return;
    nativeCameraRef.current = createCamera(restingCamera.center, restingCamera.zoom);
    onCameraChange(nativeCameraRef.current);
  }

  return (
    <NativeMapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialCamera={initialCamera}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      mapType={layer}
      userInterfaceStyle={theme.colorScheme}
      customMapStyle={buildGoogleMapStyle(theme)}
      rotateEnabled={false}
      pitchEnabled={false}
      showsIndoors={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={onLoad}
      onRegionChangeComplete={isReady ? reportCamera : undefined}
      onPress={({ nativeEvent }) => onPress?.(nativeEvent.coordinate)}
      onPoiClick={({ nativeEvent }) => onPress?.(nativeEvent.coordinate)}
      onLongPress={({ nativeEvent }) => onLongPress?.(nativeEvent.coordinate)}
    >
      <GoogleOverlays camera={camera} layer={layer} overlays={overlays} onSpotPress={onSpotPress} />
    </NativeMapView>
  );
}
