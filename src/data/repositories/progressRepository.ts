import type { AchievementUnlock, ArticleRead } from '@/domain/achievements/progressRecords';

import { createTable } from '../database/createTable';
import type { DatabaseProvider } from '../database/database';

/** Unlocks and reads are permanent: an insert keeps a stored row and resolves to the count of new rows. */
export interface ProgressRepository {
  listUnlocks(): Promise<AchievementUnlock[]>;
  insertMissingUnlocks(unlocks: readonly AchievementUnlock[]): Promise<number>;
  listArticleReads(): Promise<ArticleRead[]>;
  insertMissingArticleReads(reads: readonly ArticleRead[]): Promise<number>;
}

export function createProgressRepository(getDatabase: DatabaseProvider): ProgressRepository {
  const unlockTable = createTable<AchievementUnlock>(getDatabase, 'achievementUnlocks', [
    'id',
    'unlockedAtMs',
  ]);
  const readTable = createTable<ArticleRead>(getDatabase, 'articleReads', ['id', 'readAtMs']);

  return {
    listUnlocks: () => unlockTable.selectRows(),
    insertMissingUnlocks: (unlocks) => unlockTable.insertRows(unlocks, 'skip'),
    listArticleReads: () => readTable.selectRows(),
    insertMissingArticleReads: (reads) => readTable.insertRows(reads, 'skip'),
  };
}
