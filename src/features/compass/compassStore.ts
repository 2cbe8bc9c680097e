import { createStore, type StoreApi } from 'zustand';

import { getTrueHeadingDeg, type HeadingSample, isCalibrated } from '@/domain/compass/headingSample';
import type { HeadingService } from '@/services/heading/HeadingService';
import type { Unsubscribe } from '@/state/subscriptions/unsubscribe';

export type StaticDialReason = 'no-magnetometer' | 'no-permission' | 'no-true-heading';

export type CompassState =
  | { status: 'live'; headingDeg: number; needsCalibration: boolean }
  | { status: 'starting' | StaticDialReason };

export type CompassStore = StoreApi<CompassState>;

const FIRST_SAMPLE_TIMEOUT_MS = 4000;
/** Android reports the worst accuracy at first, even when the sensor is calibrated. */
const CALIBRATION_HINT_DELAY_MS = 3000;

export function createCompassStore(): CompassStore {
  return createStore<CompassState>(() => ({ status: 'starting' }));
}

/** Returns the heading in whole degrees, or null while the dial is static. */
export function selectRoundedHeadingDeg(state: CompassState): number | null {
  return state.status === 'live' ? Math.round(state.headingDeg) % 360 : null;
}

/** Writes the samples of `headingService` to `store`. */
export function startHeadingUpdates(headingService: HeadingService, store: CompassStore): Unsubscribe {
  let headingDeg: number | null = null;
  let needsCalibration = false;
  let calibrationTimeoutId: ReturnType<typeof setTimeout> | undefined;

  function publishState(): void {
    store.setState(
      headingDeg === null ? { status: 'no-true-heading' } : { status: 'live', headingDeg, needsCalibration },
      true,
    );
  }

  function showCalibrationHint(): void {
    needsCalibration = true;
    publishState();
  }

  function handleSample(sample: HeadingSample): void {
    clearTimeout(firstSampleTimeoutId);
    headingDeg = getTrueHeadingDeg(sample);
    if (isCalibrated(sample)) {
      clearTimeout(calibrationTimeoutId);
      calibrationTimeoutId = undefined;
      needsCalibration = false;
    } else {
      calibrationTimeoutId ??= setTimeout(showCalibrationHint, CALIBRATION_HINT_DELAY_MS);
    }
    publishState();
  }

  const firstSampleTimeoutId = setTimeout(publishState, FIRST_SAMPLE_TIMEOUT_MS);
  const unsubscribe = headingService.subscribeToHeading(handleSample);
  return () => {
    clearTimeout(firstSampleTimeoutId);
    clearTimeout(calibrationTimeoutId);
    unsubscribe();
  };
}
