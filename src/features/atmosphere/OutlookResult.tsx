import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_FONT_SCALE, Text } from '@/components/Text';
import { formatOutlookResult } from '@/domain/scoring/describeOutlookDay';
import type { OutlookDay } from '@/domain/scoring/outlook';

/** Fits "No sunrise" at the default text size, so that the bars of all rows have one scale. */
const MIN_WIDTH = 66;

/** The end of a row: the score and its label, or why there is none. */
export function OutlookResult({ day }: { day: OutlookDay }): ReactElement {
  const skyScore = day.status === 'scored' ? day.skyScore : null;
  const minWidth = MIN_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <View style={[styles.result, { minWidth }, !skyScore && styles.emptyResult]}>
      {skyScore && (
        <Text variant="label" align="right" style={styles.score}>
          {skyScore.score}
        </Text>
      )}
      <Text variant="caption" color="textSecondary">
        {skyScore?.label ?? formatOutlookResult(day)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  result: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  emptyResult: { justifyContent: 'flex-end' },
  score: { minWidth: 20 },
});
