import type { ReactElement } from 'react';
import { Polygon, Polyline } from 'react-native-svg';

import type { Coordinates } from '@/domain/location/coordinates';
import { type MapCamera, projectToScreen } from '@/domain/map/mapCamera';
import type { MapOverlays } from '@/domain/map/mapOverlays';
import type { Palette } from '@/theme';
import { getConeColors, getLineStyle } from '@/theme/mapColors';

interface StandInShapesProps {
  camera: MapCamera;
  overlays: MapOverlays;
  palette: Palette;
}

export function StandInShapes({ camera, overlays, palette }: StandInShapesProps): ReactElement {
  function formatPoints(vertices: Coordinates[]): string {
    return vertices
      .map((vertex) => projectToScreen(camera, vertex))
      .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
      .join(' ');
  }

  return (
    <>
      {overlays.cones.map(({ kind, outline }) => (
        <Polygon
          key={kind}
          testID={`map-${kind}-cone`}
          points={formatPoints(outline)}
          {...getConeColors(kind)}
        />
      ))}
      {overlays.lines.map(({ kind, path }) => {
        const { color, width, dashPattern } = getLineStyle(kind, palette);
        return (
          <Polyline
            key={kind}
            testID={`map-${kind}-line`}
            points={formatPoints(path)}
            fill="none"
            stroke={color}
            strokeWidth={width}
            strokeDasharray={dashPattern}
          />
        );
      })}
    </>
  );
}
