import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Coordinates } from '@/domain/location/coordinates';
import type { Spot } from '@/domain/spots/spot';
import { useAppStore, useStores } from '@/state/AppContext';
import { deleteSpotWithUndo } from '@/state/deleteSpotWithUndo';
import { createThemedStyles, RADII, SPACING } from '@/theme';

import { SpotSummary } from './SpotSummary';
import { SpotSunset } from './SpotSunset';
import { SwipeToDelete } from './SwipeToDelete';

interface SpotCardProps {
  spot: Spot;
  origin: Coordinates | null;
  nowMs: number;
  onEdit(spot: Spot): void;
  onActivate(spot: Spot): void;
}

export function SpotCard({ spot, origin, nowMs, onEdit, onActivate }: SpotCardProps): ReactElement {
  const styles = useStyles();
  const stores = useStores();
  const isActive = useAppStore('location', (state) => state.activeLocation?.spotId === spot.id);

  return (
    <SwipeToDelete itemId={spot.id} onDelete={() => deleteSpotWithUndo(stores, spot)}>
      <View testID="spot-card" style={styles.card}>
        <Touchable
          accessibilityHint="Edit or delete this spot"
          onPress={() => onEdit(spot)}
          style={styles.body}
        >
          <SpotSummary spot={spot} origin={origin} nowMs={nowMs} />
        </Touchable>
        <View style={styles.footer}>
          <SpotSunset spot={spot} />
          {isActive ? (
            <Badge label="In use" tone="success" />
          ) : (
            <Touchable
              aria-label={`Use spot ${spot.name}`}
              onPress={() => onActivate(spot)}
              style={styles.target}
            >
              <View style={styles.pill}>
                <Text variant="captionBold" color="primary">
                  Use spot
                </Text>
              </View>
            </Touchable>
          )}
        </View>
      </View>
    </SwipeToDelete>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { paddingHorizontal: SPACING.lg, borderRadius: RADII.card, backgroundColor: colors.surface },
  body: { paddingTop: SPACING.lg, paddingBottom: SPACING.md },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 61,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
  },
  target: { justifyContent: 'center' },
  pill: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.primaryContainer,
  },
}));
