import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import type { RidgeCrossingText } from '@/domain/ridge/describeRidgeCrossing';
import { attachUnits } from '@/domain/text/lineBreaks';
import { SPACING } from '@/theme';

export function DirectSunRow({ crossingText }: { crossingText: RidgeCrossingText }): ReactElement {
  const { title, value, note, detail } = crossingText;
  return (
    <View accessible>
      <View style={styles.line}>
        <Text variant="label" style={styles.leadingText}>
          {title}
        </Text>
        <Text variant="heading" isTabular>
          {value}
        </Text>
      </View>
      <View style={styles.line}>
        <Text variant="caption" color="textSecondary" style={styles.leadingText}>
          {attachUnits(detail)}
        </Text>
        {note !== null && (
          <Text variant="caption" color="textSecondary">
            {note}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  leadingText: { flex: 1 },
});
