import type { HeadingSample } from '@/domain/compass/headingSample';
import type { HeadingListener, HeadingService } from '@/services/heading/HeadingService';

export interface HeadingStandIn extends HeadingService {
  isMagnetometerPresent: boolean;
  /** Each new listener receives it at once. Null simulates a watcher that never emits. */
  sample: HeadingSample | null;
  listeners: ReadonlySet<HeadingListener>;
  emitHeading(trueHeadingDeg: number, accuracyLevel?: number): void;
}

const BEST_ACCURACY_LEVEL = 3;

export function createHeadingStandIn(): HeadingStandIn {
  const listeners = new Set<HeadingListener>();
  const standIn: HeadingStandIn = {
    isMagnetometerPresent: true,
    sample: { trueHeadingDeg: 232, accuracyLevel: BEST_ACCURACY_LEVEL },
    listeners,
    hasMagnetometer: async () => standIn.isMagnetometerPresent,
    subscribeToHeading(listener) {
      listeners.add(listener);
      if (standIn.sample) listener(standIn.sample);
      return () => listeners.delete(listener);
    },
    emitHeading(trueHeadingDeg, accuracyLevel = BEST_ACCURACY_LEVEL) {
      const sample = { trueHeadingDeg, accuracyLevel };
      standIn.sample = sample;
      listeners.forEach((listener) => listener(sample));
    },
  };
  return standIn;
}
