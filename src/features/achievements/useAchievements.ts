import { useMemo } from 'react';

import { ARTICLE_IDS } from '@/content/articles';
import { type AchievementState, listAchievementStates } from '@/domain/achievements/achievements';
import { useAppStore } from '@/state/AppContext';
import type { LoadStatus } from '@/state/stores/loadStatus';

/** `states` is meaningful only when `loadStatus` is `ready`. */
export function useAchievements(): { loadStatus: LoadStatus; states: AchievementState[] } {
  const { photos, loadStatus: photosStatus } = useAppStore('photos', (state) => state);
  const { spots, loadStatus: spotsStatus } = useAppStore('spots', (state) => state);
  const { unlocks, articleReads, loadStatus: progressStatus } = useAppStore('progress', (state) => state);
  const sunsetScores = useAppStore('sunsetScores', (state) => state.records);

  const states = useMemo(
    () =>
      listAchievementStates(
        { photos, spotCount: spots.length, sunsetScores, articleIds: ARTICLE_IDS, articleReads },
        unlocks,
      ),
    [photos, spots, sunsetScores, articleReads, unlocks],
  );
  const loadStatus =
    [progressStatus, spotsStatus, photosStatus].find((status) => status !== 'ready') ?? 'ready';
  return { loadStatus, states };
}
