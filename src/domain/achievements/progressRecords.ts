export interface AchievementUnlock {
  id: string;
  unlockedAtMs: number;
}

export interface ArticleRead {
  id: string;
  readAtMs: number;
}
