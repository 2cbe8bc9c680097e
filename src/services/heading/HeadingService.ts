import type { HeadingSample } from '@/domain/compass/headingSample';

export type HeadingListener = (sample: HeadingSample) => void;

export interface HeadingService {
  hasMagnetometer(): Promise<boolean>;
  /**
   * Needs the location permission. A watcher that fails emits nothing, so the caller applies a timeout.
   * Returns the unsubscribe function.
   */
  subscribeToHeading(listener: HeadingListener): () => void;
}
