import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/Icon';
import { IconDisc } from '@/components/IconDisc';
import { SkyScene } from '@/components/sky/SkyScene';
import { RADII, useTheme } from '@/theme';

/** A round sunset with `icon` as a badge, for an empty state on the screen background. */
export function ViewpointIllustration({ icon }: { icon: IconName }): ReactElement {
  const { colors } = useTheme();
  return (
    <View>
      <View style={styles.scene}>
        <SkyScene sunAltitudeDeg={2} sunX={0.5} groundHeight={24} hasClouds />
      </View>
      <View style={[styles.badge, { backgroundColor: colors.background }]}>
        <IconDisc name={icon} size={48} color="onPrimary" backgroundColor="primary" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { width: 184, height: 184, borderRadius: RADII.pill, overflow: 'hidden' },
  badge: { position: 'absolute', right: -4, bottom: -4, padding: 5, borderRadius: RADII.pill },
});
