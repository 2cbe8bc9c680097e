import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { SectionHeader } from '@/components/SectionHeader';
import type { SegmentOption } from '@/components/SegmentedControl';
import { SPACING } from '@/theme';

interface StopPickerProps<Value> {
  title: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A titled grid of chips in three columns, one for each full stop. */
export function StopPicker<Value>({ title, options, value, onChange }: StopPickerProps<Value>): ReactElement {
  return (
    <View style={styles.picker}>
      <SectionHeader title={title} />
      <View role="radiogroup" aria-label={title} style={styles.chips}>
        {options.map((option) => (
          <View key={option.label} style={styles.cell}>
            <Chip
              label={option.label}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
              backgroundColor="surfaceVariant"
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: 2 },
  cell: { flexBasis: '30%', flexGrow: 1 },
});
