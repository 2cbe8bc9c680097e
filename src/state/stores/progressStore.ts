import { createStore, type StoreApi } from 'zustand';

import type { Repositories } from '@/data/repositories/createRepositories';
import type { AchievementUnlock, ArticleRead } from '@/domain/achievements/progressRecords';

import type { AppDependencies } from '../AppDependencies';
import { type LoadStatus, toLoadFailure } from './loadStatus';

/** A write changes the state only after the database has accepted it, and rejects otherwise. */
export interface ProgressState {
  unlocks: readonly AchievementUnlock[];
  articleReads: readonly ArticleRead[];
  /** Ids of the achievements that the banner is celebrating. */
  celebratedIds: readonly string[];
  loadStatus: LoadStatus;
  loadProgress(): Promise<void>;
  /** An unlock that is already stored, by a restore for example, keeps its date and is not celebrated. */
  saveUnlock(unlock: AchievementUnlock): Promise<void>;
  markArticleRead(articleId: string): Promise<void>;
  dismissCelebration(): void;
}

export function createProgressStore(
  { clock }: AppDependencies,
  { progress: repository }: Repositories,
): StoreApi<ProgressState> {
  return createStore<ProgressState>((set, get) => ({
    unlocks: [],
    articleReads: [],
    celebratedIds: [],
    loadStatus: 'loading',

    async loadProgress() {
      try {
        const [unlocks, articleReads] = await Promise.all([
          repository.listUnlocks(),
          repository.listArticleReads(),
        ]);
        set({ unlocks, articleReads, loadStatus: 'ready' });
      } catch (error) {
        set({ loadStatus: toLoadFailure(error) });
      }
    },

    async saveUnlock(unlock) {
      const insertedCount = await repository.insertMissingUnlocks([unlock]);
      const unlocks = await repository.listUnlocks();
      const { celebratedIds } = get();
      set({
        unlocks,
        celebratedIds: insertedCount > 0 ? [...celebratedIds, unlock.id] : celebratedIds,
      });
    },

    async markArticleRead(articleId) {
      await repository.insertMissingArticleReads([{ id: articleId, readAtMs: clock.getNowMs() }]);
      set({ articleReads: await repository.listArticleReads() });
    },

    dismissCelebration: () => set({ celebratedIds: [] }),
  }));
}
