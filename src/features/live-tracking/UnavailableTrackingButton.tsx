import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { createThemedStyles, RADII, SPACING } from '@/theme';

/** A disabled `Button` is dimmed. This one keeps its text contrast, because its label has the time. */
export function UnavailableTrackingButton({ availableText }: { availableText: string }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="button" aria-disabled style={styles.button}>
      <Text variant="label" color="textSecondary" align="center">
        Live tracking from {availableText}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.lg,
    borderRadius: RADII.hero,
    backgroundColor: colors.surfaceVariant,
  },
}));
