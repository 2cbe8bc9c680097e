import { memo, type ReactElement, useEffect, useState } from 'react';
import { Marker } from 'react-native-maps';

import type { MapMarker } from '@/domain/map/mapOverlays';
import type { Palette } from '@/theme';

import { MARKER_BOXES, MarkerSymbol } from './MarkerSymbol';

interface GoogleMarkerProps {
  marker: MapMarker;
  palette: Palette;
  onSpotPress?(spotId: string): void;
}

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
/** A tracked marker is rasterised on every frame, so tracking stops once the symbol has been laid out and drawn. */
const TRACKING_DURATION_MS = 500;

/** The symbol is rasterised after mounting only, so the parent changes `key` when the symbol changes. */
export const GoogleMarker = memo(function GoogleMarker({
  marker,
  palette,
  onSpotPress,
}: GoogleMarkerProps): ReactElement {
  const [isTracking, setIsTracking] = useState(true);
  const isSpot = marker.kind === 'spot';

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsTracking(false), TRACKING_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <Marker
      coordinate={marker.coordinates}
      anchor={CENTER_ANCHOR}
      zIndex={MARKER_BOXES[marker.kind].zIndex}
      tracksViewChanges={isTracking}
      tappable={isSpot}
      // For screen readers. `accessibilityLabel` is not passed to the marker of the Maps SDK.
      title={isSpot ? marker.label : undefined}
      onPress={isSpot ? () => onSpotPress?.(marker.id) : undefined}
    >
      <MarkerSymbol marker={marker} palette={palette} />
    </Marker>
  );
});
