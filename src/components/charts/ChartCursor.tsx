import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { Point } from '@/domain/charts/geometry';
import { RADII, SUN_COLORS, useTheme } from '@/theme';
import { CHART_COLORS } from '@/theme/chartColors';

/** `sun` is drawn over the bands of the altitude chart, and `dot` over a card. */
export type CursorVariant = 'sun' | 'dot';

interface ChartCursorProps {
  cursorX: SharedValue<number>;
  curve: readonly Point[];
  variant: CursorVariant;
}

const HALO_SIZE = 26;

/** A vertical line and a marker on `curve`. Both follow `cursorX` on the UI thread, without a render. */
export const ChartCursor = memo(function ChartCursor({
  cursorX,
  curve,
  variant,
}: ChartCursorProps): ReactElement {
  const { colors } = useTheme();
  const curveXs = curve.map((point) => point.x);
  const curveYs = curve.map((point) => point.y);
  const lineStyle = useAnimatedStyle(() => ({ transform: [{ translateX: cursorX.get() }] }));
  const markerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: cursorX.get() }, { translateY: interpolate(cursorX.get(), curveXs, curveYs) }],
  }));
  const isSun = variant === 'sun';

  return (
    <View style={styles.layer}>
      <View style={[styles.layer, isSun && styles.roundedClip]}>
        <Animated.View
          style={[
            styles.line,
            { backgroundColor: isSun ? CHART_COLORS.cursorLine : colors.controlOutline },
            lineStyle,
          ]}
        />
        {isSun && <Animated.View style={[styles.marker, styles.halo, markerStyle]} />}
      </View>
      <Animated.View testID="chart-marker" style={[styles.marker, markerStyle]}>
        <View
          style={
            isSun ? styles.sun : [styles.dot, { backgroundColor: colors.text, borderColor: colors.surface }]
          }
        />
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: 'none' },
  roundedClip: { borderRadius: RADII.tile, overflow: 'hidden' },
  line: { position: 'absolute', top: 0, bottom: 0, left: -0.5, width: 1 },
  marker: {
    position: 'absolute',
    top: -HALO_SIZE / 2,
    left: -HALO_SIZE / 2,
    width: HALO_SIZE,
    height: HALO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: { borderRadius: RADII.pill, backgroundColor: CHART_COLORS.markerHalo },
  sun: {
    width: 15,
    height: 15,
    borderWidth: 2,
    borderRadius: RADII.pill,
    borderColor: CHART_COLORS.markerOutline,
    backgroundColor: SUN_COLORS.disc,
  },
  dot: { width: 13, height: 13, borderWidth: 2, borderRadius: RADII.pill },
});
