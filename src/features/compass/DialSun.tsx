import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getDialPoint } from '@/domain/compass/dialGeometry';
import type { ZonedCoordinates } from '@/domain/location/coordinates';
import { useDisplayedSunPosition } from '@/state/hooks/useDisplayedSunPosition';
import { createThemedStyles, RADII } from '@/theme';
import { getSunMarkerColor } from '@/theme/mapColors';

import { DIAL_RADIUS } from './DialFace';

/** The sun's azimuth, on the rim of the dial. */
export function DialSun({ location }: { location: ZonedCoordinates }): ReactElement {
  const styles = useStyles();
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

const useStyles = createThemedStyles(({ colors }) => ({
  sun: {
    position: 'absolute',
    width: 18,
    height: 18,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: RADII.pill,
  },
}));
