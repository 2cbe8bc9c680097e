import { type PropsWithChildren, type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { useMeasuredWidth } from '@/components/useMeasuredWidth';
import { createThemedStyles, RADII } from '@/theme';
import { buildSceneSvg } from '@/widgets/buildSceneSvg';
import { getWidgetScene, WIDGET_HEIGHT, type WidgetSize } from '@/widgets/widgetScene';

interface WidgetFrameProps extends PropsWithChildren {
  size: WidgetSize;
  sunAltitudeDeg: number;
}

/** The outline and landscape of a Home Screen widget. Its two `children` go to the top and the bottom. */
export function WidgetFrame({ size, sunAltitudeDeg, children }: WidgetFrameProps): ReactElement {
  const styles = useStyles();
  const idPrefix = useId();
  const { width, onLayout } = useMeasuredWidth(size === 'small' ? WIDGET_HEIGHT : undefined);
  const xml = buildSceneSvg(getWidgetScene(sunAltitudeDeg), {
    size,
    aspectRatio: width / WIDGET_HEIGHT,
    idPrefix,
  });
  return (
    <View
      accessible
      testID={`${size}-widget-preview`}
      onLayout={onLayout}
      style={[styles.frame, size === 'small' && styles.small]}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <SvgXml xml={xml} width="100%" height="100%" />
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    height: WIDGET_HEIGHT,
    justifyContent: 'space-between',
    padding: 14,
    paddingBottom: 11,
    borderRadius: RADII.card,
    backgroundColor: colors.ground,
    overflow: 'hidden',
    // The night sky is as dark as the dark theme's background.
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.outline,
  },
  small: { width: WIDGET_HEIGHT },
}));
