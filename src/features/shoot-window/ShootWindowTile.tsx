import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RingGauge } from '@/components/RingGauge';
import { Text } from '@/components/Text';
import type { ShootWindow } from '@/domain/scoring/shootWindows';
import { LIGHT_PHASE_LABELS } from '@/domain/solar';
import { attachUnits } from '@/domain/text/lineBreaks';
import { createThemedStyles, RADII, SPACING, useTheme } from '@/theme';

interface ShootWindowTileProps {
  shootWindow: ShootWindow;
  /** "Now", or the clock time at which the window opens. */
  startText: string;
  /** When the phase starts or ends, unless it lasts for the whole window. */
  timingText: string | null;
  isBest: boolean;
}

/** "Astronomical" is wider than a tile on a small phone. */
const PHASE_LABELS = { ...LIGHT_PHASE_LABELS, astronomical: 'Astro twilight' };

export function ShootWindowTile({
  shootWindow,
  startText,
  timingText,
  isBest,
}: ShootWindowTileProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { score, phase } = shootWindow;
  const spokenParts = [
    startText,
    score === null ? 'no score' : `score ${score}`,
    LIGHT_PHASE_LABELS[phase],
    timingText,
    isBest && 'Best',
  ];

  return (
    <View
      accessible
      role="group"
      aria-label={spokenParts.filter(Boolean).join(', ')}
      style={[styles.tile, isBest && styles.bestTile]}
    >
      {isBest && (
        <View style={styles.bestMark}>
          <Text variant="micro" color="onPrimary">
            Best
          </Text>
        </View>
      )}
      <RingGauge
        fraction={(score ?? 0) / 100}
        size={60}
        strokeWidth={6}
        color={isBest ? colors.primary : colors.textSecondary}
        trackColor={colors.surface}
      >
        <Text variant="heading">{score ?? '–'}</Text>
      </RingGauge>
      <View>
        <Text variant="captionBold" color={isBest ? 'primary' : 'text'} align="center">
          {startText}
        </Text>
        <Text variant="caption" color="textSecondary" align="center" style={styles.phase}>
          {PHASE_LABELS[phase]}
        </Text>
        {timingText !== null && (
          <Text variant="caption" color="textSecondary" align="center">
            {attachUnits(timingText)}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 2,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.md,
    borderRadius: RADII.tile,
    backgroundColor: colors.surfaceVariant,
  },
  phase: { paddingHorizontal: 3 },
  bestMark: {
    position: 'absolute',
    top: -SPACING.sm,
    paddingHorizontal: 10,
    paddingVertical: 1,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
  bestTile: { backgroundColor: colors.primaryContainer },
}));
