import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

import { useAppStore, useStores } from '@/state/AppContext';

import { selectTodayAtSpot } from './selectToday';

/** The target of the widget and live-tracking links: it opens Golden Hour on today, at the spot in the link. */
export function TodayRedirect(): null {
  const { spotId = null } = useLocalSearchParams<{ spotId?: string }>();
  const stores = useStores();
  const areSpotsLoading = useAppStore('spots', (state) => state.loadStatus === 'loading');

  useFocusEffect(
    useCallback(() => {
      if (areSpotsLoading) return;
      selectTodayAtSpot(stores, spotId);
      router.dismissTo('/golden-hour');
    }, [areSpotsLoading, spotId, stores]),
  );
  return null;
}
