import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HeroCard } from '@/components/HeroCard';
import { IconDisc } from '@/components/IconDisc';
import { SkyScene } from '@/components/sky/SkyScene';
import { Text } from '@/components/Text';
import { REMINDER_SETTING_KEYS } from '@/domain/reminders/reminder';
import { attachUnits } from '@/domain/text/lineBreaks';
import { useAppStore } from '@/state/AppContext';
import { createThemedStyles, RADII, SPACING } from '@/theme';

import type { NextReminder } from './useNextReminders';

/** Shows the next reminder as it will arrive. While none is pending, it shows the first one that could be. */
export function ReminderPreview({
  nextReminders,
}: {
  nextReminders: readonly NextReminder[];
}): ReactElement | null {
  const styles = useStyles();
  const settings = useAppStore('settings', (state) => state.settings);
  const canDeliver = useAppStore(
    'reminders',
    (state) => state.access === 'granted' && !state.hasSchedulingFailed,
  );
  const pendingReminder = nextReminders.find(
    ({ kind }) => canDeliver && settings[REMINDER_SETTING_KEYS[kind]],
  );
  const reminder = pendingReminder ?? nextReminders[0];
  if (!reminder) return null;

  return (
    <HeroCard accessible style={styles.hero}>
      <SkyScene sunAltitudeDeg={0.3} sunRadius={16} ridgeHeight={36} textExtent={0.6} />
      <Text variant="overline" color="onSky">
        {pendingReminder ? `Arrives at ${reminder.triggerText}` : 'A reminder looks like this'}
      </Text>
      <View style={styles.notification}>
        <IconDisc name="sunny" size={36} color="skyAccent" backgroundColor="skyTrack" />
        <View style={styles.texts}>
          <Text variant="label" color="onSky">
            {attachUnits(reminder.title)}
          </Text>
          <Text variant="caption" color="onSky">
            {attachUnits(reminder.body)}
          </Text>
        </View>
      </View>
    </HeroCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hero: { gap: SPACING.sm, padding: SPACING.lg, paddingBottom: 68 },
  notification: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.skyOverlay,
  },
  // Room for a body of two lines, so that the controls below do not move when the reminder changes.
  texts: { flex: 1, justifyContent: 'center', minHeight: 57 },
}));
