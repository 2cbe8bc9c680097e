import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, RADII, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress(): void;
  /** `raised` is for the screen background or a map, `plain` for a card and `overlay` for the sky or a photo. */
  variant?: 'raised' | 'plain' | 'overlay';
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'raised',
  color,
  isDisabled,
}: IconButtonProps): ReactElement {
  const { colors, shadows } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        variant === 'raised' && { backgroundColor: colors.surface, boxShadow: shadows.card },
        variant === 'overlay' && { backgroundColor: colors.skyOverlay },
      ]}
    >
      <Icon name={icon} size={22} color={color ?? (variant === 'overlay' ? 'onSky' : 'text')} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
