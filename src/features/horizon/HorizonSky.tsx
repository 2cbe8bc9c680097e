import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SkyScene } from '@/components/sky/SkyScene';
import type { ZonedCoordinates } from '@/domain/location/coordinates';
import { useDisplayedSunPosition } from '@/state/hooks/useDisplayedSunPosition';

/** A higher sun would be drawn behind the badge. The sky's colours no longer change above this altitude. */
const MAX_DRAWN_ALTITUDE_DEG = 18;

export function HorizonSky({ location }: { location: ZonedCoordinates }): ReactElement {
  const { altitudeDeg } = useDisplayedSunPosition(location);
  return (
    <View testID="horizon-sky" style={StyleSheet.absoluteFill}>
      <SkyScene
        sunAltitudeDeg={Math.min(altitudeDeg, MAX_DRAWN_ALTITUDE_DEG)}
        sunX={0.86}
        sunRadius={14}
        ridgeHeight={24}
        groundHeight={6}
        textExtent={0.76}
      />
    </View>
  );
}
