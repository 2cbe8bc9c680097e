import { DarkTheme, DefaultTheme, Stack, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { SheetProvider } from '@/components/sheet/SheetProvider';
import { ThemeProvider, useTheme } from '@/theme';

import { UnlockBanner } from '../achievements/UnlockBanner';
import { useReminderNavigation } from '../reminders/useReminderNavigation';
import { Snackbar } from './Snackbar';
import { SplashScreenDismissal } from './SplashScreenDismissal';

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
        <SheetProvider>
          <NavigationThemeProvider value={navigationTheme}>
            <Stack screenOptions={SCREEN_OPTIONS} />
          </NavigationThemeProvider>
        </SheetProvider>
        <SplashScreenDismissal />
        <UnlockBanner />
        <ThemeProvider colorScheme="dark">
          <Snackbar />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
