import { SYNC_DEBOUNCE_MS } from '@/state/subscriptions/startDebouncedSync';

import { advanceTime } from './renderApp';

/** Waits for the reminder and widget syncs. A sun-times response restarts their debounce, so one period is too short. */
export function waitForSync() {
  return advanceTime(3 * SYNC_DEBOUNCE_MS);
}
