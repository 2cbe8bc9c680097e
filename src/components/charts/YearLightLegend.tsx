import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import type { YearLightDescription } from '@/domain/light-calendar/describeYearLight';
import { LIGHT_PHASE_LABELS, LIGHT_PHASES } from '@/domain/solar';
import { createThemedStyles, LIGHT_PHASE_COLORS, RADII, SPACING, useTheme } from '@/theme';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { POLAR_SEASON_COLORS } from './PolarSeasonStrip';

function LegendEntry({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.entry}>
      {children}
      <Text variant="caption" color="textSecondary" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function YearLightLegend({ description }: { description: YearLightDescription }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.legend}>
      <View style={styles.phases}>
        {LIGHT_PHASES.map((phase) => (
          <LegendEntry key={phase} label={LIGHT_PHASE_LABELS[phase].replace(' twilight', '')}>
            <View style={[styles.phaseSwatch, { backgroundColor: LIGHT_PHASE_COLORS[phase] }]} />
          </LegendEntry>
        ))}
      </View>
      {description.polarSeasons.map(({ polarState, label }) => (
        <LegendEntry key={polarState} label={label}>
          <View style={[styles.seasonSwatch, { backgroundColor: colors[POLAR_SEASON_COLORS[polarState]] }]} />
        </LegendEntry>
      ))}
      {description.clockChanges && (
        <LegendEntry label={description.clockChanges}>
          <Icon name="time-outline" size={12} color="textSecondary" />
        </LegendEntry>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  legend: { gap: SPACING.xs },
  phases: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
  phaseSwatch: {
    width: 12,
    height: 12,
    borderRadius: RADII.pill,
    borderWidth: 0.5,
    borderColor: colors.controlOutline,
  },
  seasonSwatch: { width: 12, height: 4, borderRadius: RADII.pill },
}));
