import type { LiveActivityService } from './LiveActivityService';

/** Implemented in the `.ios.ts` and `.android.ts` files, so that neither platform loads the other's native module. */
export function createLiveActivityService(): LiveActivityService;
