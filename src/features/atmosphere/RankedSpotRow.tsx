import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import {
  formatOutlookDayName,
  formatOutlookResult,
  formatOutlookTime,
} from '@/domain/scoring/describeOutlookDay';
import type { RankedSpot } from '@/domain/scoring/spotRanking';
import { MIN_DISTANCE_METERS } from '@/domain/spots/describeSpot';
import { attachUnits } from '@/domain/text/lineBreaks';
import { formatDistance } from '@/domain/units/formatMeasurement';
import { useClockFormat, useUnitSystem } from '@/state/hooks/usePreferences';
import { createThemedStyles, RADII, SPACING } from '@/theme';

import { OutlookResult } from './OutlookResult';

interface RankedSpotRowProps {
  rankedSpot: RankedSpot;
  /** From 1. */
  rank: number;
  nowMs: number;
  onPress(): void;
}

export function RankedSpotRow({ rankedSpot, rank, nowMs, onPress }: RankedSpotRowProps): ReactElement {
  const styles = useStyles();
  const { spot, distanceMeters, nextDay } = rankedSpot;
  const unitSystem = useUnitSystem();
  const timeText = formatOutlookTime(nextDay, useClockFormat(spot.timeZone));
  const eventText =
    nextDay.status === 'no-event'
      ? timeText
      : `${formatOutlookDayName(nextDay, spot.timeZone, nowMs)} ${timeText}`;
  const distanceText =
    distanceMeters < MIN_DISTANCE_METERS ? 'here' : formatDistance(distanceMeters, unitSystem);
  const isScored = nextDay.status === 'scored';
  const isBest = isScored && rank === 1;

  return (
    <Touchable
      aria-label={`${spot.name}, ${formatOutlookResult(nextDay)}, ${eventText}, ${distanceText}`}
      onPress={onPress}
      style={styles.row}
    >
      <View style={[styles.rank, isBest && styles.bestRank]}>
        <Text variant="captionBold" color={isBest ? 'onPrimary' : 'textSecondary'}>
          {isScored ? rank : '–'}
        </Text>
      </View>
      <View style={styles.texts}>
        <Text variant="label">{spot.name}</Text>
        <Text variant="caption" color="textSecondary">
          {attachUnits(`${eventText} · ${distanceText}`)}
        </Text>
      </View>
      <OutlookResult day={nextDay} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  rank: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 32,
    height: 32,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceVariant,
  },
  bestRank: { backgroundColor: colors.primary },
  texts: { flex: 1 },
}));
