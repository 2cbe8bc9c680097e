import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, useTheme } from '@/theme';
import { type Tone, TONE_COLORS } from '@/theme/tones';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';

interface NoticeProps {
  icon: IconName;
  title?: string;
  message: string;
  tone?: Exclude<Tone, 'sky'>;
  action?: { label: string; onPress(): void };
}

/** An inline message that says what happened and offers the next step. */
export function Notice({ icon, title, message, tone = 'neutral', action }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { container, content } = TONE_COLORS[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[container] }]}
    >
      <Icon name={icon} color={content} />
      <View style={styles.content}>
        {title !== undefined && <Text variant="label">{title}</Text>}
        <Text variant="caption">{message}</Text>
        {action && (
          <View style={styles.action}>
            <TextButton {...action} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.tile,
  },
  content: { flex: 1, gap: 2, paddingTop: 1 },
  action: { alignSelf: 'flex-start', marginTop: -SPACING.xs, marginBottom: -SPACING.sm },
});
