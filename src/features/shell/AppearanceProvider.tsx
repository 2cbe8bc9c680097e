import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactElement, useLayoutEffect } from 'react';

import { useDependencies } from '@/state/AppContext';
import { useSetting } from '@/state/hooks/usePreferences';
import { type ColorScheme, ThemeProvider } from '@/theme';
import { DARK_PALETTE, LIGHT_PALETTE } from '@/theme/palettes';

/** Applies the appearance setting to the theme, the system bars and native dialogs. */
export function AppearanceProvider({
  systemColorScheme,
  children,
}: PropsWithChildren<{ systemColorScheme: ColorScheme }>): ReactElement {
  const { systemUi } = useDependencies();
  const [appearance] = useSetting('appearance');
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
  const isDark = colorScheme === 'dark';

  useLayoutEffect(() => systemUi.setAppearance(appearance), [appearance, systemUi]);
  useLayoutEffect(
    () => systemUi.setRootBackgroundColor((isDark ? DARK_PALETTE : LIGHT_PALETTE).background),
    [isDark, systemUi],
  );

  return (
    <ThemeProvider colorScheme={colorScheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}
