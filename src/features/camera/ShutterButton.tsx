import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/Touchable';
import { createThemedStyles, RADII, SPACING } from '@/theme';

export function ShutterButton({
  isDisabled,
  onPress,
}: {
  isDisabled: boolean;
  onPress(): void;
}): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label="Take photo" disabled={isDisabled} onPress={onPress} style={styles.ring}>
      <View style={styles.disc} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  ring: {
    width: 78,
    height: 78,
    padding: SPACING.xs,
    borderWidth: 4,
    borderColor: colors.text,
    borderRadius: RADII.pill,
  },
  disc: { flex: 1, borderRadius: RADII.pill, backgroundColor: colors.primary },
}));
