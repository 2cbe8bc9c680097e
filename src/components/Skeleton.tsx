import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { RADII, useTheme } from '@/theme';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

const PULSE_DURATION_MS = 800;

/** A placeholder in the shape of content that is loading. Its parent carries the accessible loading label. */
export function Skeleton({ height, width = '100%', borderRadius = RADII.tile }: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const isScreenFocused = useIsFocused();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(isScreenFocused ? withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true) : 1);
  }, [isScreenFocused, opacity]);

  return (
    <Animated.View style={[{ height, width, borderRadius, backgroundColor: colors.outline }, pulseStyle]} />
  );
}
