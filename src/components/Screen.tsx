import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/theme';

/** The root of a screen: a header, then `ScreenScrollView` or a list. */
export function Screen({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View testID="screen" style={{ flex: 1, paddingTop: insets.top, backgroundColor: colors.background }}>
      {children}
    </View>
  );
}
