import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, TEXT_VARIANTS, type TextVariant, useTheme } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Uses digits of equal width, for clock times and values that change in position. */
  isTabular?: boolean;
}

export const MAX_FONT_SCALE = 1.6;
/** `display` is large already, and `micro` labels tabs and chart axes, whose space is fixed. */
const MAX_FIXED_LAYOUT_FONT_SCALE = 1.15;

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isTabular,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={
        variant === 'display' || variant === 'micro' ? MAX_FIXED_LAYOUT_FONT_SCALE : MAX_FONT_SCALE
      }
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
