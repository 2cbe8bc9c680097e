import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { StatTile } from '@/components/StatTile';
import { Touchable } from '@/components/Touchable';

interface ExposureTileProps {
  value: string;
  onPress(): void;
}

export function ExposureTile({ value, onPress }: ExposureTileProps): ReactElement {
  return (
    <Touchable
      aria-label={`Starting exposure: ${value}. Choose aperture and ISO`}
      onPress={onPress}
      style={styles.fill}
    >
      <View aria-hidden style={styles.fill}>
        <StatTile label="Starting exposure" value={value} isHighlighted />
        <View style={styles.icon}>
          <Icon name="options-outline" size={16} color="primary" />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  icon: { position: 'absolute', top: 10, right: 10 },
});
