import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, RADII, SPACING, useTheme } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  /** Of the unselected chip: `surface` on the screen background, `surfaceVariant` in a card or sheet. */
  backgroundColor?: ColorName;
}

export function Chip({ label, isSelected, onPress, backgroundColor = 'surface' }: ChipProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.target}>
      <View style={[styles.pill, { backgroundColor: colors[isSelected ? 'primary' : backgroundColor] }]}>
        <Text variant="label" color={isSelected ? 'onPrimary' : 'textSecondary'} align="center">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', paddingVertical: 3 },
  pill: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm, borderRadius: RADII.pill },
});
