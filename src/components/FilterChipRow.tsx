import { type ReactElement, useRef } from 'react';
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

/** A tapped chip scrolls to this distance from the left edge, so that its neighbours are visible too. */
const SELECTED_CHIP_INSET = 96;

/** A full-bleed row of chips below a screen's header. It scrolls when the chips do not fit. */
export function FilterChipRow<Option extends string>({
  label,
  options,
  selectedOption,
  onSelect,
}: FilterChipRowProps<Option>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const chipXsRef = useRef(new Map<Option | null, number>());

  function selectOption(option: Option | null): void {
    scrollViewRef.current?.scrollTo({ x: (chipXsRef.current.get(option) ?? 0) - SELECTED_CHIP_INSET });
    onSelect(option);
  }

  return (
    <View role="radiogroup" aria-label={label}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {[null, ...options].map((option) => (
          <View
            key={option ?? 'All'}
            onLayout={({ nativeEvent }) => chipXsRef.current.set(option, nativeEvent.layout.x)}
          >
            <Chip
              label={option ?? 'All'}
              isSelected={option === selectedOption}
              onPress={() => selectOption(option)}
            />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
});
