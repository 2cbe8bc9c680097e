import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, useTheme } from '@/theme';
import { type Tone, TONE_COLORS } from '@/theme/tones';

import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = 'neutral' }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { container, content } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[container] }]}>
      <Text variant="captionBold" color={content}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: SPACING.xs, borderRadius: RADII.pill },
});
