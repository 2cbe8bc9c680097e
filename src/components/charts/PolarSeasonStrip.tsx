import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PolarSeason } from '@/domain/light-calendar/describeYearLight';
import { type ColorName, RADII, SPACING, useTheme } from '@/theme';

export const POLAR_SEASON_COLORS: Record<PolarSeason['polarState'], ColorName> = {
  'polar-day': 'primary',
  'polar-night': 'blue',
};

/** Underlines the dates of each season on the year chart's axis. */
export function PolarSeasonStrip({ seasons }: { seasons: readonly PolarSeason[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.strip}>
      {seasons.flatMap(({ polarState, segments }) =>
        segments.map(({ startFraction, endFraction }) => (
          <View
            key={startFraction}
            style={[
              styles.segment,
              {
                left: `${startFraction * 100}%`,
                right: `${(1 - endFraction) * 100}%`,
                backgroundColor: colors[POLAR_SEASON_COLORS[polarState]],
              },
            ]}
          />
        )),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { height: 4, marginTop: SPACING.xs },
  segment: { position: 'absolute', height: '100%', borderRadius: RADII.pill },
});
