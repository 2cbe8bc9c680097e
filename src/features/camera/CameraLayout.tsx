import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import { useScreenBottomPadding } from '@/components/useScreenBottomPadding';
import { createThemedStyles, RADII, SCREEN_MARGIN, SPACING } from '@/theme';

/** The sensor's ratio. iOS crops the photo to the preview, so any other ratio would discard pixels. */
const FRAME_ASPECT_RATIO = 3 / 4;

/** The largest 3:4 frame that fits, with `children` inside it and `controls` below it. */
export function CameraLayout({
  controls,
  children,
}: PropsWithChildren<{ controls: ReactNode }>): ReactElement {
  const styles = useStyles();
  const marginBottom = useScreenBottomPadding();
  const [maxWidth, setMaxWidth] = useState<number>();
  const fitFrame = ({ nativeEvent }: LayoutChangeEvent): void =>
    setMaxWidth(nativeEvent.layout.height * FRAME_ASPECT_RATIO);

  return (
    <>
      <View onLayout={fitFrame} style={styles.area}>
        <View style={[styles.frame, { maxWidth }]}>{children}</View>
      </View>
      <View style={[styles.controls, { marginBottom }]}>{controls}</View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  area: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: SPACING.xs,
  },
  frame: {
    flex: 1,
    aspectRatio: FRAME_ASPECT_RATIO,
    borderRadius: RADII.hero,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: SPACING.sm,
    minHeight: 104,
    paddingHorizontal: SCREEN_MARGIN,
  },
}));
