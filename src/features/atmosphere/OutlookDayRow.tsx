import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatOutlookResult } from '@/domain/scoring/describeOutlookDay';
import { isUncertainDay, type OutlookDay } from '@/domain/scoring/outlook';
import { attachUnits } from '@/domain/text/lineBreaks';
import { createThemedStyles, RADII, SPACING } from '@/theme';
import { SCORE_APPEARANCES } from '@/theme/weatherColors';

import { OutlookResult } from './OutlookResult';

interface OutlookDayRowProps {
  day: OutlookDay;
  dateText: string;
  timeText: string;
  hasPassed: boolean;
  onPress(): void;
}

export function OutlookDayRow({
  day,
  dateText,
  timeText,
  hasPassed,
  onPress,
}: OutlookDayRowProps): ReactElement {
  const styles = useStyles();
  const spokenParts = [
    dateText,
    timeText,
    formatOutlookResult(day),
    hasPassed && 'passed',
    isUncertainDay(day) && 'less certain',
  ];

  return (
    <Touchable aria-label={spokenParts.filter(Boolean).join(', ')} onPress={onPress} style={styles.row}>
      <View style={styles.date}>
        <Text variant="label" color={hasPassed ? 'textSecondary' : 'text'}>
          {dateText}
        </Text>
        <Text variant="caption" color="textSecondary">
          {attachUnits(hasPassed ? `Was ${timeText}` : timeText)}
        </Text>
      </View>
      {day.status === 'scored' ? (
        <View style={styles.track}>
          <LinearGradient
            colors={SCORE_APPEARANCES[day.skyScore.label].barColors}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 0 }}
            style={[styles.bar, { width: `${day.skyScore.score}%` }, hasPassed && styles.passedBar]}
          />
        </View>
      ) : (
        <View style={styles.emptyTrack} />
      )}
      <OutlookResult day={day} />
      <Icon name="chevron-forward" size={14} color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => {
  const trackShape = { flex: 1, height: 8, marginRight: SPACING.xs, borderRadius: RADII.pill };
  return {
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: 5 },
    date: { width: '25%', minWidth: 80 },
    track: { ...trackShape, overflow: 'hidden', backgroundColor: colors.surfaceVariant },
    emptyTrack: { ...trackShape, borderWidth: 1, borderStyle: 'dashed', borderColor: colors.controlOutline },
    bar: { height: '100%', borderRadius: RADII.pill },
    passedBar: { opacity: 0.4 },
  };
});
