import { router } from 'expo-router';
import { useEffect } from 'react';

import type { ReminderKind } from '@/domain/reminders/reminder';
import { useAppStore, useDependencies, useStores } from '@/state/AppContext';

import { selectTodayAtLocation } from '../background-location/selectToday';

const DESTINATIONS: Record<ReminderKind, { route: string; isTab: boolean }> = {
  golden: { route: '/golden-hour', isTab: true },
  morningGolden: { route: '/golden-hour', isTab: true },
  sunset: { route: '/horizon', isTab: true },
  rest: { route: '/rest-light', isTab: false },
};

/** Opens the screen of a tapped reminder, on today and at the reminder's location. */
export function useReminderNavigation(): void {
  const { notificationService } = useDependencies();
  const stores = useStores();
  const areSpotsLoading = useAppStore('spots', (state) => state.loadStatus === 'loading');

  useEffect(() => {
    // The tap that launched the app is delivered on subscription, when its spot can be found.
    if (areSpotsLoading) return undefined;

    return notificationService.subscribeToTaps(({ kind, location }) => {
      selectTodayAtLocation(stores, location);
      const { route, isTab } = DESTINATIONS[kind];
      // From a pushed screen, `navigate` would push a second set of tabs.
      if (isTab && router.canDismiss()) router.dismissTo(route);
      else router.navigate(route);
    });
  }, [areSpotsLoading, notificationService, stores]);
}
