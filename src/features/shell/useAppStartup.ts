import { loadAsync } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import type { AppDependencies } from '@/state/AppDependencies';
import { type AppRuntime, createAppRuntime } from '@/state/createAppRuntime';
import { startSubscriptions } from '@/state/subscriptions/startSubscriptions';
import { FONT_ASSETS } from '@/theme/fontAssets';

type StartupState =
  | { status: 'loading' }
  | { status: 'ready'; runtime: AppRuntime }
  | { status: 'failed'; retryStartup(): void };

/** Loads the fonts and the stored settings behind the splash screen, so that the first frame has the right theme. */
export function useAppStartup(dependencies: AppDependencies): StartupState {
  const [startup, setStartup] = useState<StartupState>({ status: 'loading' });

  useEffect(() => {
    if (startup.status === 'loading') {
      Promise.all([createAppRuntime(dependencies), loadAsync(FONT_ASSETS)]).then(
        ([runtime]) => setStartup({ status: 'ready', runtime }),
        () => setStartup({ status: 'failed', retryStartup: () => setStartup({ status: 'loading' }) }),
      );
    } else if (startup.status === 'failed') {
      hideSplashScreen();
    }
  }, [dependencies, startup]);

  useEffect(() => (startup.status === 'ready' ? startSubscriptions(startup.runtime) : undefined), [startup]);

  return startup;
}
