import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp, FadeOutUp, ZoomIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import { traceStarburst } from '@/components/artwork/paths';
import { IconDisc } from '@/components/IconDisc';
import { Text } from '@/components/Text';
import { ACHIEVEMENTS } from '@/domain/achievements/achievements';
import { attachLastWord } from '@/domain/text/lineBreaks';
import { playSuccessHaptic } from '@/services/haptics/haptics';
import { useAppStore } from '@/state/AppContext';
import { createThemedStyles, RADII, SCREEN_MARGIN, SPACING, SUN_COLORS } from '@/theme';

import { ACHIEVEMENT_ICONS } from './achievementIcons';

const DISPLAY_DURATION_MS = 4000;
const MEDAL_DELAY_MS = 150;
const MEDAL_SIZE = 48;
const MEDAL_TEXT_GAP = SPACING.xl;
/** The longest rays end where the text starts. */
const RAY_RADIUS = MEDAL_SIZE / 2 + MEDAL_TEXT_GAP;
const RAYS_PATH = traceStarburst(RAY_RADIUS, RAY_RADIUS, RAY_RADIUS, 24);

/** Shows new unlocks together in one banner. Touches pass through it, and a timeout dismisses it. */
export function UnlockBanner(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const celebratedIds = useAppStore('progress', (state) => state.celebratedIds);
  const dismissCelebration = useAppStore('progress', (state) => state.dismissCelebration);

  const achievements = ACHIEVEMENTS.filter(({ id }) => celebratedIds.includes(id));
  const soleAchievement = achievements.length === 1 ? achievements[0] : undefined;
  const headline = soleAchievement ? 'Achievement unlocked' : `${achievements.length} achievements unlocked`;
  const titles = achievements.map(({ title }) => attachLastWord(title)).join(', ');
  const isVisible = achievements.length > 0;

  useEffect(() => {
    if (!isVisible) return undefined;
    playSuccessHaptic();
    AccessibilityInfo.announceForAccessibility(`${headline}: ${titles}`);
    const timeoutId = setTimeout(dismissCelebration, DISPLAY_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isVisible, headline, titles, dismissCelebration]);

  if (!isVisible) return null;
  return (
    <Animated.View
      role="status"
      entering={FadeInUp}
      exiting={FadeOutUp}
      style={[styles.banner, { top: insets.top + SPACING.sm }]}
    >
      <Animated.View aria-hidden entering={ZoomIn.delay(MEDAL_DELAY_MS)} style={styles.medal}>
        <View style={styles.rays}>
          <Svg width={2 * RAY_RADIUS} height={2 * RAY_RADIUS}>
            <Path d={RAYS_PATH} fill={SUN_COLORS.glow} />
          </Svg>
        </View>
        <IconDisc
          name={soleAchievement ? ACHIEVEMENT_ICONS[soleAchievement.id].unlocked : 'trophy'}
          size={MEDAL_SIZE}
          color="ground"
          backgroundColor="skyAccent"
        />
      </Animated.View>
      <View style={styles.texts}>
        <Text variant="overline" color="skyAccent">
          {headline}
        </Text>
        <Text variant="heading" color="onSky">
          {titles}
        </Text>
        {soleAchievement && (
          <Text variant="caption" color="onSkySecondary">
            {soleAchievement.unlockedText}
          </Text>
        )}
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  banner: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: MEDAL_TEXT_GAP,
    padding: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADII.card,
    borderColor: colors.skyAccent,
    overflow: 'hidden',
    backgroundColor: colors.ground,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  medal: { alignItems: 'center', justifyContent: 'center' },
  rays: { position: 'absolute' },
  texts: { flex: 1 },
}));
