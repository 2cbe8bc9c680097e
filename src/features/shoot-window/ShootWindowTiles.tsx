import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import {
  describePhaseTiming,
  findBestShootWindow,
  hasSoftLight,
  type ShootWindow,
} from '@/domain/scoring/shootWindows';
import { formatClockTime } from '@/domain/time/formatClockTime';
import { useClockFormat } from '@/state/hooks/usePreferences';
import { SPACING } from '@/theme';

import { ShootWindowTile } from './ShootWindowTile';

interface ShootWindowTilesProps {
  shootWindows: readonly ShootWindow[];
  timeZone: string;
  nowMs: number;
}

export function ShootWindowTiles({ shootWindows, timeZone, nowMs }: ShootWindowTilesProps): ReactElement {
  const clockFormat = useClockFormat(timeZone);
  if (shootWindows.every(({ score }) => score === null)) {
    return (
      <Notice
        icon="cloud-outline"
        title="No score"
        message="The forecast has no cloud data for these hours. Check again later."
      />
    );
  }

  const bestWindow = findBestShootWindow(shootWindows);
  return (
    <>
      <View style={[styles.tiles, bestWindow && styles.tilesWithBestMark]}>
        {shootWindows.map((shootWindow, index) => (
          <ShootWindowTile
            key={index}
            shootWindow={shootWindow}
            startText={
              shootWindow.startMs === nowMs ? 'Now' : formatClockTime(shootWindow.startMs, clockFormat)
            }
            timingText={describePhaseTiming(shootWindow, clockFormat)}
            isBest={shootWindow === bestWindow}
          />
        ))}
      </View>
      {!shootWindows.some(hasSoftLight) && (
        <Text variant="caption" color="textSecondary">
          Scores rise in golden and blue hour.
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: 6 },
  tilesWithBestMark: { marginTop: SPACING.xs },
});
