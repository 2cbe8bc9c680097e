import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ThemeProvider, useTheme } from '@/theme';

import { UnlockBanner } from '../achievements/UnlockBanner';
import { useReminderNavigation } from '../reminders/useReminderNavigation';
import { Snackbar } from './Snackbar';

/** From iOS 26 a swipe anywhere goes back by default, which conflicts with panning a map or scrubbing a chart. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function RootLayout(): ReactElement {
  useReminderNavigation();
  const { colors, colorScheme } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, colorScheme]);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <BottomSheetModalProvider>
          <NavigationThemeProvider value={navigationTheme}>
            <Stack screenOptions={SCREEN_OPTIONS} />
          </NavigationThemeProvider>
        </BottomSheetModalProvider>
        <UnlockBanner />
        <ThemeProvider colorScheme="dark">
          <Snackbar />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
