import { useIsFocused } from 'expo-router';

import { useAppStore } from '../AppContext';

/** Returns whether the calling screen is focused and the app is in the foreground. Timers and sensors run only then. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useAppStore('device', (state) => state.isForeground);
  return isFocused && isForeground;
}
