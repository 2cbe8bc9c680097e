import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import { useViewportSize } from '@/features/map/useViewportSize';
import type { MapViewProps } from '@/services/map/MapViewProps';
import { TEXT_VARIANTS, useTheme } from '@/theme';
import { BASE_MAP_COLORS, type BaseMapColors, getOverlayPalette } from '@/theme/mapColors';

import { StandInMarker } from './StandInMarker';
import { StandInShapes } from './StandInShapes';
import { StandInTiles } from './StandInTiles';
import { useMapGestures } from './useMapGestures';

const SATELLITE_COLORS: BaseMapColors = {
  land: '#3B3F31',
  road: '#585A4D',
  park: '#23391F',
  water: '#0F2A38',
};

/** Draws the app's overlay data over a fictional town. Without `hasTiles` it stays blank and never calls `onLoad`. */
export function StandInMapView({ hasTiles, ...props }: MapViewProps & { hasTiles: boolean }): ReactElement {
  const { layer, overlays, onLoad, onSpotPress } = props;
  const { colorScheme } = useTheme();
  const viewRef = useRef<View>(null);
  const { viewport, onLayout } = useViewportSize();
  const { visibleCamera, gesture } = useMapGestures(props, viewport, viewRef);
  const { width, height } = viewport;
  const palette = getOverlayPalette(layer, colorScheme);
  const colors = layer === 'satellite' ? SATELLITE_COLORS : BASE_MAP_COLORS[colorScheme];

  useEffect(() => {
    if (hasTiles) onLoad();
  }, [hasTiles, onLoad]);

  return (
    <View
      ref={viewRef}
      testID="map"
      onLayout={onLayout}
      style={[styles.map, { backgroundColor: colors.land }]}
    >
      <GestureDetector gesture={gesture}>
        <View style={StyleSheet.absoluteFill}>
          <Svg width={width} height={height} viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}>
            {hasTiles && (
              <StandInTiles camera={visibleCamera} colors={colors} width={width} height={height} />
            )}
            <StandInShapes camera={visibleCamera} overlays={overlays} palette={palette} />
          </Svg>
          <Text style={[styles.credit, { color: palette.text }]}>Sample map</Text>
        </View>
      </GestureDetector>
      {overlays.markers.map((marker) => (
        <StandInMarker
          key={marker.id}
          marker={marker}
          camera={visibleCamera}
          viewport={viewport}
          palette={palette}
          onSpotPress={onSpotPress}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, overflow: 'hidden' },
  // Google's logo is in this corner on a phone.
  credit: { ...TEXT_VARIANTS.micro, position: 'absolute', left: 10, bottom: 4, opacity: 0.75 },
});
