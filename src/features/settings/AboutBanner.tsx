import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SkyScene } from '@/components/sky/SkyScene';
import { Text } from '@/components/Text';
import { RADII, SPACING } from '@/theme';

export function AboutBanner(): ReactElement {
  return (
    <View accessible style={styles.banner}>
      <SkyScene sunAltitudeDeg={1} sunRadius={16} ridgeHeight={28} textExtent={0.62} />
      <Text variant="heading" color="onSky">
        Longlight {Constants.expoConfig?.version}
      </Text>
      <Text variant="caption" color="onSky">
        Be there when the light is right.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACING.lg, paddingBottom: 56, borderRadius: RADII.card, overflow: 'hidden' },
});
