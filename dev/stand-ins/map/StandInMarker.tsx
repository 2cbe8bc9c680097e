import { memo, type ReactElement } from 'react';
import { Pressable, View, type ViewStyle } from 'react-native';

import type { Size } from '@/domain/charts/geometry';
import { type MapCamera, projectToScreen } from '@/domain/map/mapCamera';
import type { MapMarker } from '@/domain/map/mapOverlays';
import { MARKER_BOXES, MarkerSymbol } from '@/services/map/MarkerSymbol';
import type { Palette } from '@/theme';

interface StandInMarkerProps {
  marker: MapMarker;
  camera: MapCamera;
  viewport: Size;
  palette: Palette;
  onSpotPress?(spotId: string): void;
}

export const StandInMarker = memo(function StandInMarker({
  marker,
  camera,
  viewport,
  palette,
  onSpotPress,
}: StandInMarkerProps): ReactElement {
  const { x, y } = projectToScreen(camera, marker.coordinates);
  const { width, height, zIndex } = MARKER_BOXES[marker.kind];
  const style: ViewStyle = {
    position: 'absolute',
    left: x + (viewport.width - width) / 2,
    top: y + (viewport.height - height) / 2,
    zIndex,
  };
  const symbol = <MarkerSymbol marker={marker} palette={palette} />;

  if (marker.kind !== 'spot') return <View style={[style, { pointerEvents: 'none' }]}>{symbol}</View>;
  return (
    <Pressable
      role="button"
      aria-label={`Map marker: ${marker.label}`}
      onPress={() => onSpotPress?.(marker.id)}
      style={style}
    >
      {symbol}
    </Pressable>
  );
});
