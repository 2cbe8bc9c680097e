import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, RADII, SPACING } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** Takes the width of its labels in a row, and the full width in a column. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <View style={styles.track} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text variant="captionBold" color={isSelected ? 'text' : 'textSecondary'} align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { flexDirection: 'row', paddingHorizontal: 3 },
  // The track is inset, so that the touch targets are taller than the control looks.
  track: {
    position: 'absolute',
    top: 3,
    bottom: 3,
    left: 0,
    right: 0,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceVariant,
  },
  target: { flexGrow: 1, justifyContent: 'center', paddingVertical: 6 },
  segment: { paddingHorizontal: SPACING.md, paddingVertical: 7, borderRadius: RADII.pill },
  selectedSegment: { backgroundColor: colors.surface },
}));
