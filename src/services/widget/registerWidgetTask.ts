import type { KeyValueStore } from '@/data/storage/keyValueStore';

import type { Clock } from '../clock/Clock';

/** iOS advances the timeline itself, so it has no task. See `registerWidgetTask.android.ts`. */
export function registerWidgetTask(_keyValueStore: KeyValueStore, _clock: Clock): void {}
