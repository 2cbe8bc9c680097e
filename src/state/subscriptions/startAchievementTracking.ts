import noop from 'lodash/noop';

import { ARTICLE_IDS } from '@/content/articles';
import { listNewUnlocks } from '@/domain/achievements/achievements';
import type { AchievementUnlock } from '@/domain/achievements/progressRecords';

import type { AppRuntime } from '../createAppRuntime';
import { runOnEachOpen } from '../stores/deviceStore';
import { combineUnsubscribes, type Unsubscribe } from './unsubscribe';

/** Stores an unlock for each rule that the journal meets. A failed write is retried on each change and each app open. */
export function startAchievementTracking({ dependencies: { clock }, stores }: AppRuntime): Unsubscribe {
  // An unlock stays here until it is stored, so a retry keeps its date and does not depend on the rule still being met.
  const unsavedUnlocks = new Set<AchievementUnlock>();

  function saveEarnedUnlocks(): void {
    const spots = stores.spots.getState();
    const photos = stores.photos.getState();
    const progress = stores.progress.getState();
    if ([spots, photos, progress].some(({ loadStatus }) => loadStatus !== 'ready')) return;

    const newUnlocks = listNewUnlocks(
      {
        photos: photos.photos,
        spotCount: spots.spots.length,
        sunsetScores: stores.sunsetScores.getState().records,
        articleIds: ARTICLE_IDS,
        articleReads: progress.articleReads,
      },
      [...progress.unlocks, ...unsavedUnlocks],
      clock.getNowMs(),
    );
    for (const unlock of newUnlocks) unsavedUnlocks.add(unlock);
    for (const unlock of unsavedUnlocks) {
      if (progress.unlocks.some(({ id }) => id === unlock.id)) unsavedUnlocks.delete(unlock);
      else progress.saveUnlock(unlock).catch(noop);
    }
  }

  return combineUnsubscribes([
    runOnEachOpen(stores.device, saveEarnedUnlocks),
    stores.spots.subscribe(saveEarnedUnlocks),
    stores.photos.subscribe(saveEarnedUnlocks),
    stores.sunsetScores.subscribe(saveEarnedUnlocks),
    stores.progress.subscribe(saveEarnedUnlocks),
  ]);
}
