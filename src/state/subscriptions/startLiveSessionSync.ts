import { getNextTransitionMs } from '@/domain/live-session/liveSession';

import type { AppRuntime } from '../createAppRuntime';
import { runOnEachOpen } from '../stores/deviceStore';
import { combineUnsubscribes, type Unsubscribe } from './unsubscribe';

/** Restores the live session, and refreshes it on each open and at the start and end of its golden hour. */
export function startLiveSessionSync({ dependencies: { clock }, stores }: AppRuntime): Unsubscribe {
  const { restoreSession, refreshSession } = stores.liveSession.getState();
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function scheduleNextRefresh(): void {
    clearTimeout(timeoutId);
    const { session } = stores.liveSession.getState();
    const nowMs = clock.getNowMs();
    if (!session || nowMs >= session.endsAtMs || !stores.device.getState().isForeground) return;

    const delayMs = Math.ceil(getNextTransitionMs(session, nowMs) - nowMs);
    timeoutId = setTimeout(() => {
      void refreshSession();
      scheduleNextRefresh();
    }, delayMs);
  }

  void restoreSession();
  return combineUnsubscribes([
    runOnEachOpen(stores.device, refreshSession),
    stores.liveSession.subscribe(scheduleNextRefresh),
    stores.device.subscribe(scheduleNextRefresh),
    () => clearTimeout(timeoutId),
  ]);
}
