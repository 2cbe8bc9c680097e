import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LIGHT_PHASE_LABELS, LIGHT_PHASES } from '@/domain/solar';
import { createThemedStyles, LIGHT_PHASE_COLORS, RADII, SPACING } from '@/theme';

import { Text } from '../Text';

export function YearLightLegend(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.legend}>
      {LIGHT_PHASES.map((phase) => (
        <View key={phase} style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor: LIGHT_PHASE_COLORS[phase] }]} />
          <Text variant="caption" color="textSecondary">
            {LIGHT_PHASE_LABELS[phase].replace(' twilight', '')}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: {
    width: 11,
    height: 11,
    borderRadius: RADII.pill,
    borderWidth: 0.5,
    borderColor: colors.controlOutline,
  },
}));
