import type { IconName } from '@/components/Icon';
import type { AchievementId, AchievementState } from '@/domain/achievements/achievements';

export const ACHIEVEMENT_ICONS: Record<AchievementId, Record<AchievementState['status'], IconName>> = {
  'first-light': { locked: 'sunny-outline', unlocked: 'sunny' },
  'first-dusk': { locked: 'moon-outline', unlocked: 'moon' },
  collector: { locked: 'albums-outline', unlocked: 'albums' },
  scout: { locked: 'map-outline', unlocked: 'map' },
  'vivid-chaser': { locked: 'flame-outline', unlocked: 'flame' },
  'polar-scholar': { locked: 'snow-outline', unlocked: 'snow' },
};
