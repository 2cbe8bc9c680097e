import { useNavigation } from 'expo-router/react-navigation';
import { useCallback } from 'react';

import { useStores } from '../AppContext';
import { combineUnsubscribes, type Unsubscribe } from '../subscriptions/unsubscribe';

/**
 * Returns a function that calls `startWork` each time the screen becomes active, and stops that work when it becomes
 * inactive. Unlike `useIsScreenActive` it does not re-render the caller, so a change of tab renders only what changed.
 */
export function useRunWhileActive(): (startWork: () => Unsubscribe) => Unsubscribe {
  const navigation = useNavigation();
  const { device } = useStores();

  return useCallback(
    (startWork) => {
      let stopWork: Unsubscribe | null = null;

      function pauseWork(): void {
        stopWork?.();
        stopWork = null;
      }

      function updateWork(): void {
        if (navigation.isFocused() && device.getState().isForeground) stopWork ??= startWork();
        else pauseWork();
      }

      updateWork();
      return combineUnsubscribes([
        navigation.addListener('focus', updateWork),
        navigation.addListener('blur', updateWork),
        device.subscribe(updateWork),
        pauseWork,
      ]);
    },
    [device, navigation],
  );
}
