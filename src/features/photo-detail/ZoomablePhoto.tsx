import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { IconButton } from '@/components/IconButton';
import { clampNumber } from '@/domain/math/interpolation';
import type { Photo } from '@/domain/photos/photo';
import { createThemedStyles, RADII, SPACING } from '@/theme';

import { PhotoImage } from '../gallery/PhotoImage';
import { PhotoPlaceholder } from '../gallery/PhotoPlaceholder';
import { useStoredImage } from '../gallery/useStoredImage';
import { usePhotoZoom } from './usePhotoZoom';

/** The image is decoded at the size of its view, so the view is this much larger than the frame to keep a zoom sharp. */
const OVERSAMPLING = 2;
const MIN_CARD_ASPECT_RATIO = 2 / 3;
const MAX_CARD_ASPECT_RATIO = 2.4;

interface ZoomablePhotoProps extends PropsWithChildren {
  photo: Photo;
  /** `card` takes the photo's aspect ratio; `fill` takes the free space. */
  layout: 'card' | 'fill';
}

/** `children` are icon buttons, shown beside the zoom button. */
export function ZoomablePhoto({ photo, layout, children }: ZoomablePhotoProps): ReactElement {
  const styles = useStyles();
  const { uri, onError } = useStoredImage(photo.filePath);
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  const { transform, gesture, isZoomed, toggleZoom } = usePhotoZoom(frame, aspectRatio ?? 1);
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale / OVERSAMPLING }] };
  });

  if (!uri) return <PhotoPlaceholder filePath={photo.filePath} />;
  const cardAspectRatio = clampNumber(aspectRatio ?? 1, MIN_CARD_ASPECT_RATIO, MAX_CARD_ASPECT_RATIO);

  return (
    <View style={layout === 'card' ? [styles.card, { aspectRatio: cardAspectRatio }] : styles.fill}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={photo.title}
          onLayout={({ nativeEvent }) =>
            setFrame({ width: nativeEvent.layout.width, height: nativeEvent.layout.height })
          }
          style={styles.frame}
        >
          <Animated.View testID="zoomed-photo" style={[styles.image, zoomStyle]}>
            <PhotoImage
              uri={uri}
              contentFit="contain"
              onError={onError}
              // A resized view decodes again, with different rounding. Only the first ratio counts, so the layout settles.
              onLoad={({ source }) => setAspectRatio((ratio) => ratio ?? source.width / source.height)}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.buttons}>
        <IconButton
          icon={isZoomed ? 'remove' : 'search'}
          label={isZoomed ? 'Zoom out' : 'Zoom in'}
          variant="overlay"
          onPress={toggleZoom}
        />
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { borderRadius: RADII.hero, backgroundColor: colors.ground, overflow: 'hidden' },
  fill: { flex: 1 },
  frame: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  image: { width: `${OVERSAMPLING * 100}%`, height: `${OVERSAMPLING * 100}%` },
  buttons: {
    position: 'absolute',
    right: SPACING.md,
    bottom: SPACING.md,
    flexDirection: 'row',
    gap: SPACING.sm,
  },
}));
