import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { attachUnits } from '@/domain/text/lineBreaks';
import { UV_ADVICE } from '@/domain/weather/describeUv';
import { getUvCategory } from '@/domain/weather/uvIndex';
import { SPACING } from '@/theme';

interface UvHeadlineProps {
  uvIndex: number;
  /** A sentence on when the index is highest. */
  peakText: string;
}

/** A dash and a word joiner, which prevents a line break inside a range of clock times. */
const NO_BREAK_DASH = '–\u2060';

export function UvHeadline({ uvIndex, peakText }: UvHeadlineProps): ReactElement {
  const category = getUvCategory(uvIndex);
  const roundedIndex = Math.round(uvIndex);
  return (
    <View
      accessible
      role="group"
      aria-label={`UV index ${roundedIndex}, ${category}. ${UV_ADVICE[category]} ${peakText}`}
    >
      <View style={styles.reading}>
        <Text variant="display">{roundedIndex}</Text>
        <View style={styles.category}>
          <Text variant="heading">{category}</Text>
          <Text variant="caption" color="textSecondary">
            {UV_ADVICE[category]}
          </Text>
        </View>
      </View>
      <Text variant="caption">{attachUnits(peakText).replace('–', NO_BREAK_DASH)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  reading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginTop: -SPACING.xs,
    marginBottom: SPACING.xs,
  },
  category: { flex: 1 },
});
