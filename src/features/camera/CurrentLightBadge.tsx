import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { addTimeZone } from '@/domain/location/location';
import { createCaptureTime } from '@/domain/photos/captureTime';
import { type Coordinates, LIGHT_PHASE_LABELS } from '@/domain/solar';
import { MINUTE_MS } from '@/domain/time/units';
import { useNowMs } from '@/state/hooks/useClock';
import { createThemedStyles, LIGHT_PHASE_COLORS, RADII, SPACING } from '@/theme';

import { usePhotoLight } from '../photo-detail/usePhotoLight';

interface CurrentLightBadgeProps {
  coordinates: Coordinates;
  /** Given when `coordinates` are not the phone's position. */
  locationName?: string;
}

export function CurrentLightBadge({ coordinates, locationName }: CurrentLightBadgeProps): ReactElement {
  const styles = useStyles();
  const nowMs = useNowMs(MINUTE_MS);
  const location = useMemo(() => addTimeZone(coordinates), [coordinates]);
  const { phase, summary } = usePhotoLight(createCaptureTime(nowMs, location.timeZone), location);

  return (
    <View style={styles.badge}>
      <View style={[styles.swatch, { backgroundColor: LIGHT_PHASE_COLORS[phase] }]} />
      <Text variant="captionBold" color="onSky" numberOfLines={2} style={styles.text}>
        {LIGHT_PHASE_LABELS[phase]} · {locationName ?? summary}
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
