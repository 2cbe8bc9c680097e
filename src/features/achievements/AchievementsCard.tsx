import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Skeleton } from '@/components/Skeleton';
import type { AchievementId } from '@/domain/achievements/achievements';
import { RADII, SPACING } from '@/theme';

import { JournalUnavailable } from '../shell/JournalUnavailable';
import { AchievementSheet } from './AchievementSheet';
import { AchievementTile } from './AchievementTile';
import { useAchievements } from './useAchievements';

export function AchievementsCard(): ReactElement {
  const { loadStatus, states } = useAchievements();
  const [openedId, setOpenedId] = useState<AchievementId | null>(null);
  const openedState = states.find(({ achievement }) => achievement.id === openedId);

  if (loadStatus === 'loading') {
    return (
      <View accessible role="progressbar" aria-label="Loading achievements">
        <Skeleton height={256} borderRadius={RADII.card} />
      </View>
    );
  }
  if (loadStatus !== 'ready') {
    return (
      <Card>
        <JournalUnavailable failure={loadStatus} />
      </Card>
    );
  }
  return (
    <Card style={styles.grid}>
      {states.map((state) => (
        <AchievementTile
          key={state.achievement.id}
          state={state}
          onPress={() => setOpenedId(state.achievement.id)}
        />
      ))}
      {openedState && <AchievementSheet state={openedState} onClose={() => setOpenedId(null)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 0,
    rowGap: SPACING.lg,
    paddingHorizontal: SPACING.xs,
  },
});
