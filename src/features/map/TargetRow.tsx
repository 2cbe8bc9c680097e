import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { describeOffset } from '@/domain/alignment/describeOffset';
import { formatPreciseBearing } from '@/domain/alignment/formatPreciseBearing';
import type { ZonedCoordinates } from '@/domain/location/coordinates';
import { getSignedAngleDifference } from '@/domain/math/angles';
import { useAppStore } from '@/state/AppContext';
import { useAlignmentQuery } from '@/state/hooks/useAlignmentQuery';
import { useDisplayedSunPosition } from '@/state/hooks/useDisplayedSunPosition';
import { createThemedStyles, SPACING } from '@/theme';

/** Explains the target line while the alignment finder has one. */
export function TargetRow({ location }: { location: ZonedCoordinates }): ReactElement | null {
  const styles = useStyles();
  const query = useAlignmentQuery(location);
  const setQuery = useAppStore('alignment', (state) => state.setQuery);
  const { azimuthDeg } = useDisplayedSunPosition(location);
  if (!query) return null;

  return (
    <View style={styles.row}>
      <Icon name="flag" size={16} color="blue" />
      <View accessible style={styles.texts}>
        <Text variant="captionBold" color="blue">
          Target {formatPreciseBearing(query.bearingDeg)}
        </Text>
        <Text variant="caption">
          The sun is {describeOffset(getSignedAngleDifference(query.bearingDeg, azimuthDeg))}
        </Text>
      </View>
      <IconButton icon="close" label="Clear the target" variant="plain" onPress={() => setQuery(null)} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.xs,
    paddingLeft: SPACING.lg,
    backgroundColor: colors.blueContainer,
  },
  texts: { flex: 1, paddingVertical: SPACING.xs },
}));
