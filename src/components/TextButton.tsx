import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress(): void;
  accessibilityLabel?: string;
}

/** A secondary action without a container, such as "See all". */
export function TextButton({ label, onPress, accessibilityLabel }: TextButtonProps): ReactElement {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.button}>
      <Text variant="label" color="primary">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
