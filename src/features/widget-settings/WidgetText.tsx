import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text, type TextProps } from '@/components/Text';
import { FONT_FAMILIES } from '@/theme';

export type WidgetTextKind = keyof typeof styles;

interface WidgetTextProps extends Omit<TextProps, 'variant'> {
  kind: WidgetTextKind;
}

/** Text in a widget preview. As in a real widget, it has a fixed size. */
export function WidgetText({ kind, style, ...textProps }: WidgetTextProps): ReactElement {
  return (
    <Text
      color="onSky"
      isTabular
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles[kind], style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  largeTimer: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 32, lineHeight: 38 },
  timer: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 28, lineHeight: 34 },
  clockTime: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 24, lineHeight: 32 },
  headline: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 20, lineHeight: 24 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 14, lineHeight: 18 },
  value: { fontFamily: FONT_FAMILIES.bold, fontSize: 13, lineHeight: 17 },
  caption: { fontFamily: FONT_FAMILIES.medium, fontSize: 12, lineHeight: 16 },
  label: { fontFamily: FONT_FAMILIES.medium, fontSize: 11, lineHeight: 15 },
});
