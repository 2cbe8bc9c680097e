import { router } from 'expo-router';
import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { describeOffset } from '@/domain/alignment/describeOffset';
import type { AlignmentMatch } from '@/domain/alignment/findAlignments';
import { formatEventTime } from '@/domain/horizon/formatEventTime';
import type { ZonedCoordinates } from '@/domain/location/coordinates';
import { computeSkyScoreAt } from '@/domain/scoring/skyScore';
import { findEventMs } from '@/domain/solar';
import { attachUnits } from '@/domain/text/lineBreaks';
import { formatDate } from '@/domain/time/formatDate';
import type { Forecast } from '@/domain/weather/forecast';
import { useAppStore } from '@/state/AppContext';
import { useClockFormat } from '@/state/hooks/usePreferences';
import { useSelectedDate } from '@/state/hooks/useSelectedDate';
import { useSunDay } from '@/state/hooks/useSunDays';
import { createThemedStyles, RADII, SPACING } from '@/theme';

import { OffsetGlyph } from './OffsetGlyph';

interface MatchRowProps {
  location: ZonedCoordinates;
  match: AlignmentMatch;
  forecast: Forecast | null;
  isClosest?: boolean;
}

/** One date. A tap opens Horizon at its minute. */
export function MatchRow({ location, match, forecast, isClosest = false }: MatchRowProps): ReactElement {
  const styles = useStyles();
  const { isoDate, offsetDeg } = match;
  const { selectDate } = useSelectedDate(location.timeZone);
  const setMapRequested = useAppStore('alignment', (state) => state.setMapRequested);
  // A sunrise or sunset takes its time from the merged day, as on every other screen.
  const timestampMs = findEventMs(useSunDay(location, isoDate).crossings, match) ?? match.timestampMs;
  const time = formatEventTime({ timestampMs, isoDate }, useClockFormat(location.timeZone));
  const skyScore = forecast && computeSkyScoreAt(forecast, timestampMs);
  const details = compact([
    time,
    describeOffset(offsetDeg),
    skyScore && `${skyScore.label} ${skyScore.score}`,
  ]);

  function openOnHorizon(): void {
    selectDate(isoDate, timestampMs);
    setMapRequested(true);
    router.dismissTo('/horizon');
  }

  return (
    <Touchable
      aria-label={compact([formatDate(isoDate, 'full'), isClosest && 'closest', ...details]).join(', ')}
      accessibilityHint="Shows this moment on the map"
      onPress={openOnHorizon}
      style={[styles.row, isClosest && styles.closestRow]}
    >
      <OffsetGlyph offsetDeg={offsetDeg} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text variant="label">{formatDate(isoDate, 'weekdayDayMonth')}</Text>
          {isClosest && (
            <Text variant="overline" color="primary">
              Closest
            </Text>
          )}
        </View>
        <Text variant="caption" color="textSecondary">
          {attachUnits(details.join(' · '))}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: -SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADII.tile,
  },
  closestRow: { backgroundColor: colors.primaryContainer },
  texts: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
}));
