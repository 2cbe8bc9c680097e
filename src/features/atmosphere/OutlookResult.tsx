import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { formatOutlookResult } from '@/domain/scoring/describeOutlookDay';
import type { OutlookDay } from '@/domain/scoring/outlook';

/** The end of a row: the score and its label, or why there is none. */
export function OutlookResult({ day }: { day: OutlookDay }): ReactElement {
  const skyScore = day.status === 'scored' ? day.skyScore : null;
  return (
    <View style={[styles.result, !skyScore && styles.emptyResult]}>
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
  result: { flexDirection: 'row', alignItems: 'baseline', gap: 6, minWidth: 60 },
  emptyResult: { justifyContent: 'flex-end' },
  score: { minWidth: 20 },
});
