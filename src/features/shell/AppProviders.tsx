import type { PropsWithChildren, ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { AppContext } from '@/state/AppContext';
import type { AppDependencies } from '@/state/AppDependencies';
import { ThemeProvider } from '@/theme';

import { AppearanceProvider } from './AppearanceProvider';
import { ErrorScreen } from './ErrorScreen';
import { useAppStartup } from './useAppStartup';

export function AppProviders({
  dependencies,
  children,
}: PropsWithChildren<{ dependencies: AppDependencies }>): ReactElement | null {
  const startup = useAppStartup(dependencies);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  if (startup.status === 'loading') return null;
  if (startup.status === 'failed') {
    return (
      <ThemeProvider colorScheme={systemColorScheme}>
        <ErrorScreen retry={startup.retryStartup} />
      </ThemeProvider>
    );
  }
  return (
    <AppContext value={startup.runtime}>
      <AppearanceProvider systemColorScheme={systemColorScheme}>{children}</AppearanceProvider>
    </AppContext>
  );
}
