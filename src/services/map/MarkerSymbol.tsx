import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { HOUR_LABEL_WIDTH, type MapMarker } from '@/domain/map/mapOverlays';
import { MIN_TOUCH_SIZE, type Palette, RADII, TEXT_VARIANTS } from '@/theme';
import { MARKER_COLORS } from '@/theme/mapColors';

interface MarkerSymbolProps {
  marker: MapMarker;
  palette: Palette;
}

/**
 * The map rasterises each symbol, so its box has a fixed size. Its centre is at the marker's coordinates.
 * React Native sorts native children by `zIndex`, and `GoogleOverlays` requires the sun to be the last child.
 */
export const MARKER_BOXES: Record<MapMarker['kind'], { width: number; height: number; zIndex: number }> = {
  hour: { width: 6, height: 6, zIndex: 1 },
  'hour-label': { width: HOUR_LABEL_WIDTH, height: 16, zIndex: 2 },
  viewpoint: { width: 20, height: 20, zIndex: 3 },
  target: { width: 28, height: 28, zIndex: 4 },
  spot: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, zIndex: 5 },
  sun: { width: 32, height: 32, zIndex: 6 },
  'sun-below-horizon': { width: 14, height: 14, zIndex: 6 },
};

function renderDisc(size: number, backgroundColor: string, icon?: ReactElement): ReactElement {
  return <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>{icon}</View>;
}

function renderShape({ kind, label }: MapMarker, palette: Palette): ReactElement {
  switch (kind) {
    case 'hour':
      return <View style={[styles.circle, { backgroundColor: palette.primary }]} />;
    case 'hour-label':
      return (
        <>
          <View style={[styles.circle, styles.labelBackground, { backgroundColor: palette.surface }]} />
          <Text allowFontScaling={false} style={[TEXT_VARIANTS.micro, { color: palette.text }]}>
            {label}
          </Text>
        </>
      );
    case 'viewpoint':
      return renderDisc(20, MARKER_COLORS.viewpoint);
    case 'sun':
      return (
        <>
          <View style={[styles.circle, styles.glow]} />
          {renderDisc(19, MARKER_COLORS.sun)}
        </>
      );
    case 'sun-below-horizon':
      return renderDisc(14, MARKER_COLORS.sunBelowHorizon);
    case 'target':
      return renderDisc(28, palette.blue, <Ionicons name="flag" size={13} color={palette.surface} />);
    case 'spot':
      return renderDisc(
        28,
        palette.primary,
        <Ionicons name="bookmark" size={13} color={palette.onPrimary} />,
      );
  }
}

export function MarkerSymbol({ marker, palette }: MarkerSymbolProps): ReactElement {
  const { width, height } = MARKER_BOXES[marker.kind];
  return (
    // The native marker takes its size from this view, so it must not be flattened away.
    <View aria-hidden collapsable={false} style={[styles.box, { width, height }]}>
      {renderShape(marker, palette)}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
  circle: { position: 'absolute', inset: 0, borderRadius: RADII.pill },
  labelBackground: { opacity: 0.7 },
  glow: { backgroundColor: MARKER_COLORS.sun, opacity: 0.35 },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2.5,
    borderColor: MARKER_COLORS.outline,
    borderRadius: RADII.pill,
  },
});
