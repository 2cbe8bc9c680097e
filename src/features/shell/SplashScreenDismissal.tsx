import { usePathname } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

const REDIRECT_PATHNAMES = ['/', '/today'];

/** Hides the splash screen when the first route with content has mounted, so that no empty frame shows. */
export function SplashScreenDismissal(): null {
  const hasContent = !REDIRECT_PATHNAMES.includes(usePathname());
  useEffect(() => {
    if (hasContent) hideSplashScreen();
  }, [hasContent]);
  return null;
}
