import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { AchievementState } from '@/domain/achievements/achievements';
import { describeAchievementProgress } from '@/domain/achievements/describeAchievement';
import { useAppStore } from '@/state/AppContext';
import { SPACING } from '@/theme';

import { AchievementRing } from './AchievementRing';

export function AchievementTile({
  state,
  onPress,
}: {
  state: AchievementState;
  onPress(): void;
}): ReactElement {
  const phoneTimeZone = useAppStore('device', (device) => device.timeZone);
  const { title } = state.achievement;
  const progressText = describeAchievementProgress(state, phoneTimeZone);

  return (
    <Touchable
      aria-label={`${title}, ${state.status === 'unlocked' ? 'unlocked ' : ''}${progressText}`}
      onPress={onPress}
      style={styles.tile}
    >
      <AchievementRing state={state} size={60} />
      <Text variant="captionBold" align="center" style={styles.title}>
        {title}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {progressText}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { width: '33.33%', alignItems: 'center', paddingHorizontal: SPACING.xs },
  title: { marginTop: SPACING.sm },
});
