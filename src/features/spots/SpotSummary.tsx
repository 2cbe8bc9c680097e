import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { SkyScene } from '@/components/sky/SkyScene';
import { Text } from '@/components/Text';
import { type Coordinates, formatCoordinates } from '@/domain/location/coordinates';
import { computeSunPosition } from '@/domain/solar';
import { describeSpotDistance, describeSpotRidges } from '@/domain/spots/describeSpot';
import type { Spot } from '@/domain/spots/spot';
import { attachUnits } from '@/domain/text/lineBreaks';
import { useUnitSystem } from '@/state/hooks/usePreferences';
import { RADII, SPACING } from '@/theme';

interface SpotSummaryProps {
  spot: Spot;
  /** Distances are measured from here. Without it, the spot's coordinates are shown. */
  origin: Coordinates | null;
  nowMs: number;
}

/** The spot's sky as it is now, beside its name, distance, ridges and note. */
export function SpotSummary({ spot, origin, nowMs }: SpotSummaryProps): ReactElement {
  const unitSystem = useUnitSystem();
  const ridgeText = describeSpotRidges(spot);

  return (
    <View style={styles.summary}>
      <View style={styles.thumbnail}>
        <SkyScene
          sunAltitudeDeg={computeSunPosition(spot, nowMs).altitudeDeg}
          sunX={0.6}
          sunRadius={7}
          ridgeHeight={22}
        />
      </View>
      <View style={styles.texts}>
        <Text variant="heading">{spot.name}</Text>
        <View style={styles.distanceRow}>
          <Text variant="captionBold" color="textSecondary" style={styles.distance}>
            {attachUnits(origin ? describeSpotDistance(origin, spot, unitSystem) : formatCoordinates(spot))}
          </Text>
          <Icon name="create-outline" size={18} color="textSecondary" />
        </View>
        {ridgeText !== null && (
          <Text variant="caption" color="textSecondary">
            {attachUnits(ridgeText)}
          </Text>
        )}
        {spot.note !== null && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {spot.note}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: SPACING.md },
  thumbnail: { width: 68, height: 68, borderRadius: RADII.tile, overflow: 'hidden' },
  texts: { flex: 1, justifyContent: 'center', gap: 2 },
  distanceRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  distance: { flex: 1 },
});
