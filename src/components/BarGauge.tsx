import type { ReactElement } from 'react';
import { View } from 'react-native';

import { clampNumber } from '@/domain/math/interpolation';
import { createThemedStyles, RADII } from '@/theme';

interface BarGaugeProps {
  /** The completed share, 0–1. */
  fraction: number;
  /** The accessible name. */
  label: string;
}

export function BarGauge({ fraction, label }: BarGaugeProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(clampNumber(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { borderRadius: RADII.pill, backgroundColor: colors.outline },
  fill: { height: 8, borderRadius: RADII.pill, backgroundColor: colors.primary },
}));
