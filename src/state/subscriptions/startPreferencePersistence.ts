import { storedActiveLocation, storedSettings } from '@/data/storage/preferences';

import type { AppRuntime } from '../createAppRuntime';
import { combineUnsubscribes, type Unsubscribe } from './unsubscribe';

/** Stores the settings and the active location on each change. */
export function startPreferencePersistence({
  dependencies: { keyValueStore },
  stores,
}: AppRuntime): Unsubscribe {
  const reportFailure = (): void =>
    stores.snackbar
      .getState()
      .showSnackbar({ text: 'Couldn’t save this for next time. Your phone may be out of storage.' });

  return combineUnsubscribes([
    stores.settings.subscribe(({ settings }) => {
      storedSettings.writeValue(keyValueStore, settings).catch(reportFailure);
    }),
    stores.location.subscribe(({ activeLocation }, previous) => {
      if (!activeLocation || activeLocation === previous.activeLocation) return;
      storedActiveLocation.writeValue(keyValueStore, activeLocation).catch(reportFailure);
    }),
  ]);
}
