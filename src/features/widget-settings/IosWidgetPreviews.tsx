import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import type { WidgetContent } from '@/domain/widgets/widgetTimeline';
import { SPACING } from '@/theme';

import { HomeWidgetPreview } from './HomeWidgetPreview';
import { LockScreenPreview } from './LockScreenPreview';

export function IosWidgetPreviews({ content }: { content: WidgetContent }): ReactElement {
  return (
    <>
      <View style={styles.section}>
        <SectionHeader title="Home Screen" />
        <HomeWidgetPreview content={content} layout="ios-medium" />
        <View style={styles.row}>
          <HomeWidgetPreview content={content} layout="ios-small" />
          <Text variant="caption" color="textSecondary" style={styles.caption}>
            The wide widget follows golden and blue hour. The small one follows sunrise and sunset.
          </Text>
        </View>
      </View>
      <View style={styles.section}>
        <SectionHeader title="Lock Screen" />
        <LockScreenPreview content={content} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, marginTop: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  caption: { flex: 1 },
});
