import { getLocationKey } from '@/domain/location/coordinates';
import { MINUTE_MS } from '@/domain/time/units';

import type { AppRuntime } from '../createAppRuntime';
import type { LocationState } from '../stores/locationStore';
import { combineUnsubscribes, type Unsubscribe } from './unsubscribe';

/** Long enough to copy a reading into a camera app and return to the same minute. */
const MAX_CURSOR_SUSPENSION_MS = 15 * MINUTE_MS;

function getActiveLocationKey({ activeLocation }: LocationState): string | null {
  return activeLocation && getLocationKey(activeLocation);
}

/** Returns the cursor to the present when the location changes and after a long suspension. */
export function startCursorReset({ dependencies: { clock }, stores }: AppRuntime): Unsubscribe {
  const resetCursor = (): void => stores.selection.getState().moveCursor(null);
  let suspendedAtMs = clock.getNowMs();

  return combineUnsubscribes([
    stores.location.subscribe((state, previous) => {
      if (getActiveLocationKey(state) !== getActiveLocationKey(previous)) resetCursor();
    }),
    stores.device.subscribe(({ isForeground }, previous) => {
      if (isForeground === previous.isForeground) return;
      if (!isForeground) suspendedAtMs = clock.getNowMs();
      else if (clock.getNowMs() - suspendedAtMs > MAX_CURSOR_SUSPENSION_MS) {
        resetCursor();
        stores.selection.getState().selectDayHalf(null);
      }
    }),
  ]);
}
