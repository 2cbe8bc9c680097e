import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconDisc } from '@/components/IconDisc';
import { Text } from '@/components/Text';
import { type Coordinates, formatCoordinates } from '@/domain/location/coordinates';
import { createThemedStyles, SPACING } from '@/theme';

import type { MapProblem } from './useMapStatus';

interface CoordinatesPanelProps {
  coordinates: Coordinates;
  problem: MapProblem;
}

const PROBLEM_MESSAGES: Record<MapProblem, string> = {
  'no-key': 'This version of the app has no map. Everything else works without it.',
  'timed-out': 'The map hasn’t loaded, so check your connection. Everything else still works.',
  'out-of-range': 'The map doesn’t reach this close to the pole. Everything else works without it.',
};

/** Covers the map area while there is no map to show. */
export function CoordinatesPanel({ coordinates, problem }: CoordinatesPanelProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.panel}>
      <IconDisc
        name={problem === 'timed-out' ? 'cloud-offline-outline' : 'location-outline'}
        size={52}
        color="primary"
        backgroundColor="surface"
      />
      <Text variant="heading" align="center" isTabular>
        {formatCoordinates(coordinates)}
      </Text>
      <Text variant="caption" color="textSecondary" align="center" style={styles.message}>
        {PROBLEM_MESSAGES[problem]}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
    backgroundColor: colors.surfaceVariant,
  },
  message: { maxWidth: 280 },
}));
