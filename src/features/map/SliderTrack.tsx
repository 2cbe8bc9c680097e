import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { PHASE_STRIP_HEIGHT, PhaseStrip } from '@/components/charts/PhaseStrip';
import { type Coordinates, listLightPeriods, type TimeInterval } from '@/domain/solar';
import { createThemedStyles, RADII } from '@/theme';

interface SliderTrackProps {
  coordinates: Coordinates;
  interval: TimeInterval;
  width: number;
  cursorX: SharedValue<number>;
}

export const THUMB_SIZE = 24;

/** The light phases of `interval`, below a thumb that moves on the UI thread. */
export const SliderTrack = memo(function SliderTrack({
  coordinates,
  interval,
  width,
  cursorX,
}: SliderTrackProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: cursorX.get() }] }));

  return (
    <View style={styles.track}>
      <Svg width={width} height={PHASE_STRIP_HEIGHT + 2}>
        <PhaseStrip
          periods={listLightPeriods(coordinates, interval)}
          interval={interval}
          y={1}
          width={width}
        />
      </Svg>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  track: { height: 52, justifyContent: 'center' },
  thumb: {
    position: 'absolute',
    left: -THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderWidth: 1,
    borderColor: colors.controlOutline,
    borderRadius: RADII.pill,
    backgroundColor: colors.onSky,
    boxShadow: shadows.card,
  },
}));
