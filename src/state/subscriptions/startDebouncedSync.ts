import debounce from 'lodash/debounce';
import isEqual from 'lodash/isEqual';
import noop from 'lodash/noop';

import type { AppStores } from '../createAppStores';
import { createTaskQueue } from '../createTaskQueue';
import { combineUnsubscribes, type Unsubscribe } from './unsubscribe';

/** Keeps planning out of the first frame, and merges a burst of changes into one run. */
export const SYNC_DEBOUNCE_MS = 500;

interface SyncRoutine<Input> {
  /** Runs after every change, so it must be cheap. Null skips the run. */
  readInput(): Input | null;
  /** After a rejection, the next change applies the input again. */
  applyInput(input: Input): Promise<void>;
}

/** Applies the input at launch and whenever it changes. Runs never overlap, and each reads the latest state. */
export function startDebouncedSync<Input>(
  stores: AppStores,
  { readInput, applyInput }: SyncRoutine<Input>,
): Unsubscribe {
  const enqueueTask = createTaskQueue();
  let appliedInput: Input | null = null;

  async function applyChangedInput(): Promise<void> {
    const input = readInput();
    if (input === null || isEqual(input, appliedInput)) return;
    appliedInput = null;
    await applyInput(input);
    appliedInput = input;
  }

  const scheduleRun = debounce(() => enqueueTask(applyChangedInput).catch(noop), SYNC_DEBOUNCE_MS);

  function handleChange(): void {
    void scheduleRun();
    // Timers do not run in the background.
    if (!stores.device.getState().isForeground) void scheduleRun.flush();
  }

  handleChange();
  const { device, settings, location, spots, sunTimes, reminders } = stores;
  return combineUnsubscribes([
    ...[device, settings, location, spots, sunTimes, reminders].map((store) => store.subscribe(handleChange)),
    scheduleRun.cancel,
  ]);
}
