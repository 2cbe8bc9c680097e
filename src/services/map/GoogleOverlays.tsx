import partition from 'lodash/partition';
import { Fragment, type ReactElement } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polygon, Polyline } from 'react-native-maps';

import { getMetersPerPoint, type MapCamera } from '@/domain/map/mapCamera';
import { type MapMarker, SUN_MARKER_ID } from '@/domain/map/mapOverlays';
import { useTheme } from '@/theme';
import { getConeColors, getLineStyle, getOverlayPalette } from '@/theme/mapColors';

import { GoogleMarker } from './GoogleMarker';
import type { MapViewProps } from './MapViewProps';

type GoogleOverlaysProps = Pick<MapViewProps, 'camera' | 'layer' | 'overlays' | 'onSpotPress'>;

/** `lineDashPattern` is in metres on iOS (AIRGoogleMapPolyline.m) and in pixels on Android (MapPolyline.java). */
function getDashUnitsPerPoint({ center, zoom }: MapCamera): number {
  return Platform.OS === 'ios' ? getMetersPerPoint(center.latitude, zoom) : PixelRatio.get();
}

function getMarkerKey({ id, kind, label }: MapMarker): string {
  return [id, kind, label].join();
}

/**
 * The keys of the two fragments follow two limits of react-native-maps 1.27:
 * - iOS updates a polygon's path only if its vertex count changes (RNMapsGooglePolygonView.mm), so a cone that
 *   moves is mounted again.
 * - Android loses track of the child at the index of an insertion (MapView.java, `safeAddFeature`), so children
 *   are only appended: every child after a new one is mounted again. The sun changes most often, and is last.
 */
export function GoogleOverlays({ camera, layer, overlays, onSpotPress }: GoogleOverlaysProps): ReactElement {
  const palette = getOverlayPalette(layer, useTheme().colorScheme);
  const [sunMarkers, staticMarkers] = partition(overlays.markers, ({ id }) => id === SUN_MARKER_ID);
  const shapesKey = JSON.stringify([overlays.cones, overlays.lines.map(({ kind }) => kind)]);
  const markersKey = JSON.stringify([layer, staticMarkers.map(getMarkerKey)]);

  return (
    <Fragment key={shapesKey}>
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
      <Fragment key={markersKey}>
        {[...staticMarkers, ...sunMarkers].map((marker) => (
          <GoogleMarker
            key={getMarkerKey(marker)}
            marker={marker}
            palette={palette}
            onSpotPress={onSpotPress}
          />
        ))}
      </Fragment>
    </Fragment>
  );
}
