import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { playTapHaptic } from '@/services/haptics/haptics';
import { MIN_TOUCH_SIZE } from '@/theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** The base of every control: a button role, the minimum touch size, a pressed state and a light haptic. */
export function Touchable({ style, onPress, disabled, ...pressableProps }: TouchableProps): ReactElement {
  const isDimmed = disabled && !pressableProps['aria-busy'];

  function handlePress(): void {
    playTapHaptic();
    onPress();
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, isDimmed && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
