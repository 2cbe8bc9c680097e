import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { UV_ADVICE } from '@/domain/weather/describeUv';
import { getUvCategory } from '@/domain/weather/uvIndex';
import { SPACING } from '@/theme';

interface UvHeadlineProps {
  uvIndex: number;
  /** A sentence that follows the advice. */
  peakText: string;
}

export function UvHeadline({ uvIndex, peakText }: UvHeadlineProps): ReactElement {
  const category = getUvCategory(uvIndex);
  const roundedIndex = Math.round(uvIndex);
  const caption = `${UV_ADVICE[category]} ${peakText}`;
  return (
    <View
      accessible
      role="group"
      aria-label={`UV index ${roundedIndex}, ${category}. ${caption}`}
      style={styles.headline}
    >
      <Text variant="display">{roundedIndex}</Text>
      <View style={styles.texts}>
        <Text variant="heading">{category}</Text>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  texts: { flex: 1, paddingTop: 2 },
});
