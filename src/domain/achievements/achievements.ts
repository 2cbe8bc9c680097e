import type { Photo, PhotoKind } from '../photos/photo';
import type { SunsetScoreRecord } from '../scoring/sunsetScoreRecord';
import { hasVividPhoto, type PhotoCapture } from './hasVividPhoto';
import type { AchievementUnlock, ArticleRead } from './progressRecords';

export type AchievementId =
  'first-light' | 'first-dusk' | 'collector' | 'scout' | 'vivid-chaser' | 'polar-scholar';

/** The stored data that the rules read. */
export interface AchievementInputs {
  photos: readonly (PhotoCapture & Pick<Photo, 'kind'>)[];
  spotCount: number;
  sunsetScores: readonly SunsetScoreRecord[];
  articleIds: readonly string[];
  articleReads: readonly ArticleRead[];
}

/** The rule is met when `count` reaches `targetCount`. */
interface RuleProgress {
  count: number;
  targetCount: number;
}

export interface Achievement {
  id: AchievementId;
  title: string;
  rule: string;
  /** Replaces `rule` once the achievement is unlocked. */
  unlockedText: string;
  measureProgress(inputs: AchievementInputs): RuleProgress;
}

export type AchievementState = { achievement: Achievement } & (
  { status: 'unlocked'; unlockedAtMs: number } | ({ status: 'locked' } & RuleProgress)
);

/** Ignores a read of an unknown article, which a backup from another version can contain. */
export function countReadArticles(
  articleIds: readonly string[],
  articleReads: readonly ArticleRead[],
): number {
  return articleReads.filter(({ id }) => articleIds.includes(id)).length;
}

function measureCondition(isMet: boolean): RuleProgress {
  return { count: isMet ? 1 : 0, targetCount: 1 };
}

function measurePhotoKind({ photos }: AchievementInputs, kind: PhotoKind): RuleProgress {
  return measureCondition(photos.some((photo) => photo.kind === kind));
}

/** In display order. */
export const ACHIEVEMENTS: readonly Achievement[] = [
  {
    id: 'first-light',
    title: 'First Light',
    rule: 'Add your first sunrise photo',
    unlockedText: 'You added a sunrise photo',
    measureProgress: (inputs) => measurePhotoKind(inputs, 'sunrise'),
  },
  {
    id: 'first-dusk',
    title: 'First Dusk',
    rule: 'Add your first sunset photo',
    unlockedText: 'You added a sunset photo',
    measureProgress: (inputs) => measurePhotoKind(inputs, 'sunset'),
  },
  {
    id: 'collector',
    title: 'Collector',
    rule: 'Collect 10 photos',
    unlockedText: 'You collected 10 photos',
    measureProgress: ({ photos }) => ({ count: photos.length, targetCount: 10 }),
  },
  {
    id: 'scout',
    title: 'Scout',
    rule: 'Save 5 spots',
    unlockedText: 'You saved 5 spots',
    measureProgress: ({ spotCount }) => ({ count: spotCount, targetCount: 5 }),
  },
  {
    id: 'vivid-chaser',
    title: 'Vivid Chaser',
    rule: 'Take a photo on a day that scores 80 or more',
    unlockedText: 'You took a photo on a day that scored 80 or more',
    measureProgress: ({ photos, sunsetScores }) => measureCondition(hasVividPhoto(photos, sunsetScores)),
  },
  {
    id: 'polar-scholar',
    title: 'Polar Scholar',
    rule: 'Read every polar article',
    unlockedText: 'You read every polar article',
    measureProgress: ({ articleIds, articleReads }) => ({
      count: countReadArticles(articleIds, articleReads),
      targetCount: articleIds.length,
    }),
  },
];

/** An unlock is permanent, so the rule of an achievement in `unlocks` is not evaluated. */
export function listAchievementStates(
  inputs: AchievementInputs,
  unlocks: readonly AchievementUnlock[],
): AchievementState[] {
  return ACHIEVEMENTS.map((achievement) => {
    const unlock = unlocks.find(({ id }) => id === achievement.id);
    if (unlock) return { achievement, status: 'unlocked', unlockedAtMs: unlock.unlockedAtMs };

    const { count, targetCount } = achievement.measureProgress(inputs);
    return { achievement, status: 'locked', count: Math.min(count, targetCount), targetCount };
  });
}

/** Returns an unlock dated `nowMs` for each achievement whose rule is met and that is not in `unlocks`. */
export function listNewUnlocks(
  inputs: AchievementInputs,
  unlocks: readonly AchievementUnlock[],
  nowMs: number,
): AchievementUnlock[] {
  return listAchievementStates(inputs, unlocks)
    .filter((state) => state.status === 'locked' && state.count === state.targetCount)
    .map(({ achievement }) => ({ id: achievement.id, unlockedAtMs: nowMs }));
}
