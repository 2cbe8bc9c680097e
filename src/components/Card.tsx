import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles, RADII, SPACING } from '@/theme';

import { SectionHeader } from './SectionHeader';

interface CardProps extends PropsWithChildren {
  title?: string;
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ title, accessory, style, children }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {title !== undefined && <SectionHeader title={title} accessory={accessory} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
