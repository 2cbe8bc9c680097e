import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDialPoint } from '@/domain/compass/dialGeometry';
import type { ZonedCoordinates } from '@/domain/location/coordinates';
import { useDisplayedSunPosition } from '@/state/hooks/useDisplayedSunPosition';
import { RADII } from '@/theme';
import { getSunMarkerColor, MARKER_COLORS } from '@/theme/mapColors';

import { DIAL_RADIUS } from './DialFace';

/** The sun's azimuth, on the rim of the dial. */
export function DialSun({ location }: { location: ZonedCoordinates }): ReactElement {
  const sunPosition = useDisplayedSunPosition(location);
  const { x, y } = getDialPoint(sunPosition.azimuthDeg, DIAL_RADIUS - 3);
  const transform = [{ translateX: x }, { translateY: y }];
  return (
    <View
      testID="dial-sun"
      style={[styles.sun, { backgroundColor: getSunMarkerColor(sunPosition), transform }]}
    />
  );
}

const styles = StyleSheet.create({
  sun: {
    position: 'absolute',
    width: 18,
    height: 18,
    borderWidth: 2,
    borderColor: MARKER_COLORS.outline,
    borderRadius: RADII.pill,
  },
});
