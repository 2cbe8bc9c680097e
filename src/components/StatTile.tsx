import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, RADII, SPACING } from '@/theme';

import { Text } from './Text';

interface StatTileProps {
  label: string;
  value: string;
  isHighlighted?: boolean;
}

/** Grows to fill its row or its `WrapRow` cell. */
export function StatTile({ label, value, isHighlighted }: StatTileProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={[styles.tile, isHighlighted && styles.highlighted]}>
      <Text variant="caption" color={isHighlighted ? 'primary' : 'textSecondary'}>
        {label}
      </Text>
      <Text variant="label" isTabular>
        {value}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    paddingVertical: 10,
    borderRadius: RADII.tile,
    backgroundColor: colors.surfaceVariant,
  },
  highlighted: { backgroundColor: colors.primaryContainer },
}));
