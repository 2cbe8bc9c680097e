import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { Text } from '@/components/Text';
import { getDialPoint } from '@/domain/compass/dialGeometry';
import { getCompassPoint } from '@/domain/location/bearing';

import { DIAL_RADIUS } from './DialFace';

interface CardinalLetterProps {
  bearingDeg: number;
  animatedHeadingDeg: SharedValue<number>;
}

const LETTER_RADIUS = DIAL_RADIUS - 23;

/** Travels with the dial and turns against it, so that it stays upright. */
export const CardinalLetter = memo(function CardinalLetter({
  bearingDeg,
  animatedHeadingDeg,
}: CardinalLetterProps): ReactElement {
  const { x, y } = getDialPoint(bearingDeg, LETTER_RADIUS);
  const uprightStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x }, { translateY: y }, { rotate: `${animatedHeadingDeg.get()}deg` }],
  }));

  return (
    <Animated.View style={[styles.letter, uprightStyle]}>
      <Text variant="captionBold" color={bearingDeg === 0 ? 'error' : 'text'} allowFontScaling={false}>
        {getCompassPoint(bearingDeg)}
      </Text>
    </Animated.View>
  );
});

const styles = StyleSheet.create({ letter: { position: 'absolute' } });
