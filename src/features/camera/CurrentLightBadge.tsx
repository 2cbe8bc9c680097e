import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { formatAltitude } from '@/domain/location/bearing';
import { computeSunPosition, type Coordinates, getLightPhase, LIGHT_PHASE_LABELS } from '@/domain/solar';
import { SECOND_MS } from '@/domain/time/units';
import { useAppStore } from '@/state/AppContext';
import { useNowMs } from '@/state/hooks/useClock';
import { createThemedStyles, LIGHT_PHASE_COLORS, RADII, SPACING } from '@/theme';

/** The sun moves at most 0.06° in this time, which is below the displayed precision. */
const UPDATE_PERIOD_MS = 15 * SECOND_MS;

/** The light at `position`. Without one, it shows the light at the active location and names that location. */
export function CurrentLightBadge({ position }: { position: Coordinates | null }): ReactElement | null {
  const styles = useStyles();
  const nowMs = useNowMs(UPDATE_PERIOD_MS);
  const activeLocation = useAppStore('location', (state) => state.activeLocation);
  const coordinates = position ?? activeLocation;
  if (!coordinates) return null;

  const { altitudeDeg } = computeSunPosition(coordinates, nowMs);
  const phase = getLightPhase(altitudeDeg);
  return (
    <View style={styles.badge}>
      <View style={[styles.swatch, { backgroundColor: LIGHT_PHASE_COLORS[phase] }]} />
      <Text variant="captionBold" color="onSky" numberOfLines={2} style={styles.text}>
        {LIGHT_PHASE_LABELS[phase]} ·{' '}
        {position ? `sun at ${formatAltitude(altitudeDeg)}` : activeLocation?.name}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: SPACING.sm,
    maxWidth: '90%',
    marginTop: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    backgroundColor: colors.ground,
    opacity: 0.88,
  },
  swatch: {
    width: 10,
    height: 10,
    borderWidth: 1,
    borderColor: colors.onSkySecondary,
    borderRadius: RADII.pill,
  },
  text: { flexShrink: 1 },
}));
