import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ThemeProvider } from '@/theme';

/** A `Screen` that is dark in both themes, so that nothing on it is brighter than the picture. */
export function DarkScreen({ children }: PropsWithChildren): ReactElement {
  return (
    <ThemeProvider colorScheme="dark">
      <StatusBar style="light" />
      <Screen>{children}</Screen>
    </ThemeProvider>
  );
}
