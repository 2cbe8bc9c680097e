import { router } from 'expo-router';

/** Closes the current screen. One that a link opened can have no history, and returns to the first tab. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
