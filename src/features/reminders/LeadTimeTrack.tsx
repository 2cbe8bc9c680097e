import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { createThemedStyles, RADII } from '@/theme';

export const THUMB_SIZE = 26;

export function LeadTimeTrack({ cursorX }: { cursorX: SharedValue<number> }): ReactElement {
  const styles = useStyles();
  const fillStyle = useAnimatedStyle(() => ({ width: cursorX.get() }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: cursorX.get() - THUMB_SIZE / 2 }],
  }));
  return (
    <>
      <View style={styles.track}>
        <Animated.View style={[styles.fill, fillStyle]} />
      </View>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { borderRadius: RADII.pill, backgroundColor: colors.outline },
  fill: { height: 6, borderRadius: RADII.pill, backgroundColor: colors.primary },
  thumb: {
    position: 'absolute',
    left: 0,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderWidth: 3,
    borderColor: colors.surface,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
}));
