import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useMeasuredWidth } from '../useMeasuredWidth';
import { Artwork } from './Artwork';
import { CANVAS_HEIGHT, CANVAS_WIDTH, type SceneFactory } from './scene';

interface FullWidthArtworkProps {
  createScene: SceneFactory;
  borderRadius?: number;
}

const ASPECT_RATIO = CANVAS_WIDTH / CANVAS_HEIGHT;
/** Covers a card on a 440 pt screen, so that the first frame is cropped instead of leaving a gap. */
const INITIAL_WIDTH = 408;

/** The whole of a scene, at the width of its parent. */
export function FullWidthArtwork({ createScene, borderRadius }: FullWidthArtworkProps): ReactElement {
  const { width, onLayout } = useMeasuredWidth(INITIAL_WIDTH);
  return (
    <View onLayout={onLayout} style={{ aspectRatio: ASPECT_RATIO, borderRadius, overflow: 'hidden' }}>
      <Artwork createScene={createScene} height={Math.ceil(width / ASPECT_RATIO)} />
    </View>
  );
}
