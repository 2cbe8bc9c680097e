import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/Text';
import { SPACING } from '@/theme';

export function PinHint(): ReactElement {
  return (
    <Text variant="caption" color="textSecondary" align="center" style={styles.hint}>
      {'Long-press the map to drop\u00A0a\u00A0pin'}
    </Text>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: -SPACING.xs, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
