import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, RADII, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';

interface IconDiscProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  backgroundColor?: ColorName;
}

export function IconDisc({
  name,
  size = 40,
  color = 'text',
  backgroundColor = 'surfaceVariant',
}: IconDiscProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: colors[backgroundColor] }]}>
      <Icon name={name} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
