import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { clampNumber } from '@/domain/math/interpolation';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface RingGaugeProps extends PropsWithChildren {
  /** The filled share, 0–1, clockwise from the top. */
  fraction: number;
  size: number;
  strokeWidth: number;
  color: string;
  trackColor: string;
}

/** A progress ring around `children`. The ring is decorative; `children` state the value. */
export function RingGauge({
  fraction,
  size,
  strokeWidth,
  color,
  trackColor,
  children,
}: RingGaugeProps): ReactElement {
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const targetOffset = circumference * (1 - clampNumber(fraction, 0, 1));
  const dashOffset = useDerivedValue(() => withTiming(targetOffset));
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.get() }));
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };

  return (
    <View style={[styles.gauge, { width: size, height: size }]}>
      <View aria-hidden style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={trackColor} />
          {fraction > 0 && (
            <AnimatedCircle
              {...circleProps}
              stroke={color}
              strokeLinecap="round"
              strokeDasharray={circumference}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
