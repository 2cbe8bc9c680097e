import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Icon } from '@/components/Icon';
import { SPACING } from '@/theme';

import { CardinalLetter } from './CardinalLetter';
import type { CompassStore } from './compassStore';
import { DialFace, type DialFaceProps } from './DialFace';
import { HeadingReadout } from './HeadingReadout';
import { useAnimatedHeading } from './useAnimatedHeading';

interface CompassDialProps extends DialFaceProps, PropsWithChildren {
  store: CompassStore;
}

const CARDINAL_BEARINGS_DEG = [0, 90, 180, 270];

/** The direction that the phone points in is at the top. `children` are centred on the dial and turn with it. */
export function CompassDial({ store, children, ...faceProps }: CompassDialProps): ReactElement {
  const animatedHeadingDeg = useAnimatedHeading(store);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-animatedHeadingDeg.get()}deg` }],
  }));

  return (
    <View style={styles.compass}>
      <Icon name="caret-down" size={18} />
      <View style={styles.centered}>
        <Animated.View aria-hidden testID="compass-dial" style={[styles.centered, rotationStyle]}>
          <DialFace {...faceProps} />
          {CARDINAL_BEARINGS_DEG.map((bearingDeg) => (
            <CardinalLetter
              key={bearingDeg}
              bearingDeg={bearingDeg}
              animatedHeadingDeg={animatedHeadingDeg}
            />
          ))}
          {children}
        </Animated.View>
        <HeadingReadout store={store} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The corners of the turning square must not intercept touches.
  compass: {
    alignItems: 'center',
    marginTop: -SPACING.xs,
    paddingHorizontal: SPACING.xs,
    pointerEvents: 'none',
  },
  centered: { alignItems: 'center', justifyContent: 'center' },
});
