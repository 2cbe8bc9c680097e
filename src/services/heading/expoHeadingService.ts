import { type LocationHeadingObject, type LocationSubscription, watchHeadingAsync } from 'expo-location';
import { Magnetometer } from 'expo-sensors';

import type { HeadingSample } from '@/domain/compass/headingSample';

import type { HeadingListener, HeadingService } from './HeadingService';

/** Android keeps one heading watcher, so all listeners share one native subscription. */
export function createExpoHeadingService(): HeadingService {
  const listeners = new Set<HeadingListener>();
  let watcher: Promise<LocationSubscription | null> | null = null;
  let latestSample: HeadingSample | null = null;

  function emitSample({ trueHeading, accuracy }: LocationHeadingObject): void {
    const sample = { trueHeadingDeg: trueHeading, accuracyLevel: accuracy };
    latestSample = sample;
    listeners.forEach((listener) => listener(sample));
  }

  function startWatcher(): void {
    latestSample = null;
    // Without the permission iOS rejects, whereas Android resolves and never emits.
    watcher = watchHeadingAsync(emitSample).catch(() => null);
  }

  function stopWatcher(): void {
    void watcher?.then((subscription) => subscription?.remove());
    watcher = null;
  }

  return {
    hasMagnetometer: () => Magnetometer.isAvailableAsync().catch(() => false),

    subscribeToHeading(listener) {
      if (!watcher) startWatcher();
      listeners.add(listener);
      // A phone at rest emits nothing, so a later listener starts from the latest sample.
      if (latestSample) listener(latestSample);

      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) stopWatcher();
      };
    },
  };
}
