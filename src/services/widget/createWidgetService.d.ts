import type { KeyValueStore } from '@/data/storage/keyValueStore';

import type { Clock } from '../clock/Clock';
import type { WidgetService } from './WidgetService';

/** Implemented in the `.ios.ts` and `.android.ts` files, so that neither platform loads the other's library. */
export function createWidgetService(keyValueStore: KeyValueStore, clock: Clock): WidgetService;
