import type { ReactElement } from 'react';

import { IconDisc } from '@/components/IconDisc';
import { RingGauge } from '@/components/RingGauge';
import type { AchievementState } from '@/domain/achievements/achievements';
import { getAchievementFraction } from '@/domain/achievements/describeAchievement';
import { useTheme } from '@/theme';

import { ACHIEVEMENT_ICONS } from './achievementIcons';

export function AchievementRing({ state, size }: { state: AchievementState; size: number }): ReactElement {
  const { colors } = useTheme();
  const isUnlocked = state.status === 'unlocked';
  const strokeWidth = size / 15;

  return (
    <RingGauge
      fraction={getAchievementFraction(state)}
      size={size}
      strokeWidth={strokeWidth}
      color={colors.primary}
      trackColor={colors.outline}
    >
      <IconDisc
        name={ACHIEVEMENT_ICONS[state.achievement.id][state.status]}
        size={size - 2 * strokeWidth}
        color={isUnlocked ? 'primary' : 'textSecondary'}
        backgroundColor={isUnlocked ? 'primaryContainer' : 'surface'}
      />
    </RingGauge>
  );
}
