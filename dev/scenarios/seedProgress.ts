import { ARTICLE_IDS } from '@/content/articles';
import { createRepositories } from '@/data/repositories/createRepositories';
import { listNewUnlocks } from '@/domain/achievements/achievements';
import { DAY_MS } from '@/domain/time/units';

import type { StandIns } from '../stand-ins/createStandIns';

const UNLOCK_SPACING_MS = 5 * DAY_MS;

/** Marks the first `articleCount` articles as read. */
export async function seedArticleReads({ clock, storage }: StandIns, articleCount: number): Promise<void> {
  const reads = ARTICLE_IDS.slice(0, articleCount).map((id) => ({ id, readAtMs: clock.getNowMs() - DAY_MS }));
  await createRepositories(storage.openDatabase).progress.insertMissingArticleReads(reads);
}

/** Stores one article read and, with past dates, the unlocks that the seeded journal has earned, so that no banner shows. */
export async function seedEarnedProgress(standIns: StandIns): Promise<void> {
  const { photos, progress, spots, sunsetScores } = createRepositories(standIns.storage.openDatabase);
  await seedArticleReads(standIns, 1);

  const earnedUnlocks = listNewUnlocks(
    {
      photos: await photos.listPhotos(),
      spotCount: (await spots.listSpots()).length,
      sunsetScores: await sunsetScores.listScores(),
      articleIds: ARTICLE_IDS,
      articleReads: await progress.listArticleReads(),
    },
    await progress.listUnlocks(),
    standIns.clock.getNowMs(),
  );
  await progress.insertMissingUnlocks(
    earnedUnlocks.map(({ id, unlockedAtMs }, index) => ({
      id,
      unlockedAtMs: unlockedAtMs - (index + 1) * UNLOCK_SPACING_MS,
    })),
  );
}
