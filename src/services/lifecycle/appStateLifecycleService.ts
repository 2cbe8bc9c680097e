import { AppState } from 'react-native';

import type { LifecycleService } from './LifecycleService';

export const appStateLifecycleService: LifecycleService = {
  subscribeToForeground(listener) {
    // The iOS state `inactive` counts as foreground: the app is still visible, behind a system dialog for example.
    const subscription = AppState.addEventListener('change', (state) => listener(state !== 'background'));
    return () => subscription.remove();
  },
};
