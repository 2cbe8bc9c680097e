import type { ReactElement } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polygon, Polyline } from 'react-native-maps';

import { getMetersPerPoint, type MapCamera } from '@/domain/map/mapCamera';
import { useTheme } from '@/theme';
import { getConeColors, getLineStyle, getOverlayPalette } from '@/theme/mapColors';

import { GoogleMarker } from './GoogleMarker';
import type { MapViewProps } from './MapViewProps';

type GoogleOverlaysProps = Pick<MapViewProps, 'camera' | 'layer' | 'overlays' | 'onSpotPress'>;

/** `lineDashPattern` is in metres on iOS (AIRGoogleMapPolyline.m) and in pixels on Android (MapPolyline.java). */
function getDashUnitsPerPoint({ center, zoom }: MapCamera): number {
  return Platform.OS === 'ios' ? getMetersPerPoint(center.latitude, zoom) : PixelRatio.get();
}

export function GoogleOverlays({ camera, layer, overlays, onSpotPress }: GoogleOverlaysProps): ReactElement {
  const palette = getOverlayPalette(layer, useTheme().colorScheme);
  return (
    <>
      {overlays.cones.map(({ kind, outline }) => {
        const { fill, stroke } = getConeColors(kind);
        return (
          <Polygon
            key={kind}
            geodesic
            coordinates={outline}
            fillColor={fill}
            strokeColor={stroke}
            strokeWidth={1}
          />
        );
      })}
      {overlays.lines.map(({ kind, path }) => {
        const { color, width, dashPattern } = getLineStyle(kind, palette);
        return (
          <Polyline
            key={kind}
            geodesic
            coordinates={path}
            strokeColor={color}
            strokeWidth={width}
            lineCap="butt"
            lineDashPattern={dashPattern?.map((length) => length * getDashUnitsPerPoint(camera))}
            zIndex={1}
          />
        );
      })}
      {overlays.markers.map((marker) => (
        <GoogleMarker
          key={[marker.id, marker.kind, marker.label, layer].join()}
          marker={marker}
          palette={palette}
          onSpotPress={onSpotPress}
        />
      ))}
    </>
  );
}
