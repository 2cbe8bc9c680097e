import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme';
import { type Tone, TONE_COLORS } from '@/theme/tones';

import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = 'neutral' }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { container, content } = TONE_COLORS[tone];
  // The night sky is as dark as the container.
  const borderColor = tone === 'sky' ? colors.skyTrack : colors[container];
  return (
    <View style={[styles.badge, { backgroundColor: colors[container], borderColor }]}>
      <Text variant="captionBold" color={content}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 9, paddingVertical: 3, borderWidth: 1, borderRadius: 16 },
});
