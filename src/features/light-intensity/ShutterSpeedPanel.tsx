import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { type Exposure, EXPOSURE_HINTS } from '@/domain/exposure/exposure';
import { createThemedStyles, RADII, SPACING } from '@/theme';

interface ShutterSpeedPanelProps {
  timeText: string;
  /** Null at night. */
  exposure: Exposure | null;
}

export function ShutterSpeedPanel({ timeText, exposure }: ShutterSpeedPanelProps): ReactElement {
  const styles = useStyles();
  const hasShutterSpeed = exposure?.status === 'handheld' || exposure?.status === 'tripod';

  return (
    <View accessible aria-live="polite" style={styles.panel}>
      <Text variant="captionBold" color="primary" align="center">
        {exposure ? `Shutter at ISO ${exposure.iso} · ${timeText}` : timeText}
      </Text>
      <Text variant={hasShutterSpeed ? 'display' : 'title'} align="center">
        {exposure?.shutterSpeed ?? 'Night'}
      </Text>
      <Text variant="caption" align="center">
        {exposure
          ? EXPOSURE_HINTS[exposure.status]
          : 'Exposure depends on the moon and nearby lights. Your choices apply from first light.'}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    justifyContent: 'center',
    gap: 2,
    minHeight: 124,
    padding: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.primaryContainer,
  },
}));
