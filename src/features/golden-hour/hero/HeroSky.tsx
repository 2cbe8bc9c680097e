import { type ReactElement, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { SkyScene } from '@/components/sky/SkyScene';
import type { ZonedCoordinates } from '@/domain/location/coordinates';
import { computeSunPosition } from '@/domain/solar';
import { formatClockTime } from '@/domain/time/formatClockTime';
import { useDisplayedInstantMs } from '@/state/hooks/useDisplayedInstantMs';
import { useClockFormat } from '@/state/hooks/usePreferences';
import { useSelection } from '@/state/hooks/useSelection';
import { SPACING } from '@/theme';

/** The height of the ridges and the bright sky above them, where no text lies. */
export const TEXT_FREE_HEIGHT = 84;
/** Text of this width ends before the sun and the strong part of its glow. */
export const MAX_TEXT_WIDTH = '72%';

const RIDGE_HEIGHT = 44;
const SUN_X = 0.85;
const SUN_RADIUS_PER_WIDTH = 0.055;
/** A higher sun is drawn at this altitude, which keeps it below the badge. The sky's colours are the same. */
const MAX_DRAWN_ALTITUDE_DEG = 35;
/** On a 390 pt screen. */
const INITIAL_SIZE = { width: 358, height: 200 };

/** The sky at the displayed minute. It is the only part of the hero that the chart cursor re-renders. */
export function HeroSky({ location }: { location: ZonedCoordinates }): ReactElement {
  const [size, setSize] = useState(INITIAL_SIZE);
  const instantMs = useDisplayedInstantMs(location);
  const hasCursor = useSelection((state) => state.cursorMs !== null);
  const clockFormat = useClockFormat(location.timeZone);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that is not displayed measures 0.
    if (layout.width > 0) setSize(layout);
  }

  return (
    <View testID="hero-sky" onLayout={handleLayout} style={StyleSheet.absoluteFill}>
      <SkyScene
        sunAltitudeDeg={Math.min(computeSunPosition(location, instantMs).altitudeDeg, MAX_DRAWN_ALTITUDE_DEG)}
        sunX={SUN_X}
        sunRadius={size.width * SUN_RADIUS_PER_WIDTH}
        ridgeHeight={RIDGE_HEIGHT}
        textExtent={(size.height - TEXT_FREE_HEIGHT) / (size.height - RIDGE_HEIGHT / 2)}
      />
      {hasCursor && (
        <View style={styles.cursorBadge}>
          <Badge label={`Sky at ${formatClockTime(instantMs, clockFormat)}`} tone="sky" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ cursorBadge: { position: 'absolute', left: 20, bottom: SPACING.lg } });
