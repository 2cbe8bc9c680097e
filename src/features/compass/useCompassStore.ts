import { useEffect, useState } from 'react';

import { useAppStore, useDependencies } from '@/state/AppContext';
import { useIsScreenActive } from '@/state/hooks/useIsScreenActive';

import { type CompassStore, createCompassStore, startHeadingUpdates } from './compassStore';

/** Runs the compass while the screen is active. A sample updates the returned store and does not re-render the caller. */
export function useCompassStore(): CompassStore {
  const { headingService } = useDependencies();
  const isScreenActive = useIsScreenActive();
  const hasPermission = useAppStore('location', (state) => state.permission === 'granted');
  const [hasMagnetometer, setHasMagnetometer] = useState<boolean | null>(null);
  const [store] = useState(createCompassStore);

  useEffect(() => {
    void headingService.hasMagnetometer().then(setHasMagnetometer);
  }, [headingService]);

  useEffect(() => {
    if (!isScreenActive || hasMagnetometer === null) return undefined;
    if (hasMagnetometer && hasPermission) return startHeadingUpdates(headingService, store);
    store.setState({ status: hasMagnetometer ? 'no-permission' : 'no-magnetometer' }, true);
    return undefined;
  }, [hasMagnetometer, hasPermission, headingService, isScreenActive, store]);

  return store;
}
