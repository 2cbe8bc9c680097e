import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, RADII, SPACING } from '@/theme';

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[style, styles.background]}>
      <View style={styles.dragIndicator} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: {
    alignItems: 'center',
    borderTopLeftRadius: RADII.hero,
    borderTopRightRadius: RADII.hero,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  dragIndicator: {
    width: 36,
    height: 4,
    marginTop: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.controlOutline,
  },
}));
