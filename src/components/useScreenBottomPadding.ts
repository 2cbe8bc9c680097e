import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/theme';

/** Returns the padding below a screen's content. In a tab, the tab bar already covers the bottom inset. */
export function useScreenBottomPadding(): number {
  const insets = useSafeAreaInsets();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  return SPACING.lg + (isInTab ? 0 : insets.bottom);
}
