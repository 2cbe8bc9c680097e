import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/sheet/Sheet';
import { Text } from '@/components/Text';
import type { AchievementId, AchievementState } from '@/domain/achievements/achievements';
import { describeAchievementProgress } from '@/domain/achievements/describeAchievement';
import { attachLastWord, attachUnits } from '@/domain/text/lineBreaks';
import { useAppStore } from '@/state/AppContext';
import { SPACING } from '@/theme';

import { AchievementRing } from './AchievementRing';

interface NextStep {
  hint: string;
  link?: { label: string; route: Href };
}

const GALLERY_LINK = { label: 'Open Gallery', route: '/gallery' };

const NEXT_STEPS: Record<AchievementId, NextStep> = {
  'first-light': { hint: 'Any photo in your gallery that is marked Sunrise counts.', link: GALLERY_LINK },
  'first-dusk': { hint: 'Any photo in your gallery that is marked Sunset counts.', link: GALLERY_LINK },
  collector: { hint: 'Take them here, or bring them in from your library.', link: GALLERY_LINK },
  scout: {
    hint: 'Famous viewpoints count too.',
    link: { label: 'Browse famous sunsets', route: '/famous-locations' },
  },
  'vivid-chaser': {
    hint: 'Check the sunset score on the day, for somewhere near where you shoot. Longlight only knows the scores it has seen.',
    link: { label: 'See this week’s scores', route: '/atmosphere' },
  },
  'polar-scholar': { hint: 'An article counts as read when you reach its end.' },
};

export function AchievementSheet({
  state,
  onClose,
}: {
  state: AchievementState;
  onClose(): void;
}): ReactElement {
  const phoneTimeZone = useAppStore('device', (device) => device.timeZone);
  const { id, title, rule, unlockedText } = state.achievement;
  const { hint, link } = NEXT_STEPS[id];
  const isUnlocked = state.status === 'unlocked';
  const progressText = describeAchievementProgress(state, phoneTimeZone);

  function openRoute(route: Href): void {
    onClose();
    router.navigate(route);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.summary}>
        <AchievementRing state={state} size={105} />
        <Badge
          label={isUnlocked ? `Unlocked ${progressText}` : progressText}
          tone={isUnlocked ? 'success' : 'neutral'}
        />
        <Text variant="heading" align="center">
          {attachUnits(attachLastWord(isUnlocked ? unlockedText : rule))}
        </Text>
        <Text color="textSecondary" align="center">
          {isUnlocked ? 'It’s yours to keep.' : attachLastWord(hint)}
        </Text>
      </View>
      {!isUnlocked && link && (
        <Button label={link.label} variant="tonal" onPress={() => openRoute(link.route)} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.sm, paddingBottom: SPACING.sm },
});
