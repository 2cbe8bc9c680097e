import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '@/theme';

import { Chip } from './Chip';

interface FilterChipRowProps<Option extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option[];
  /** Null is the "All" chip. */
  selectedOption: Option | null;
  onSelect(option: NoInfer<Option> | null): void;
}

/** A full-bleed row of chips below a screen's header. It scrolls when the chips do not fit. */
export function FilterChipRow<Option extends string>({
  label,
  options,
  selectedOption,
  onSelect,
}: FilterChipRowProps<Option>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
        {[null, ...options].map((option) => (
          <Chip
            key={option ?? 'All'}
            label={option ?? 'All'}
            isSelected={option === selectedOption}
            onPress={() => onSelect(option)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
});
