import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ARTWORK_SKIES } from '@/theme/artworkColors';

import { Sky } from '../sky/Sky';
import { CANVAS_HEIGHT, CANVAS_WIDTH, type SceneFactory } from './scene';
import { SceneLayers } from './SceneLayers';

interface ArtworkProps {
  createScene: SceneFactory;
  height: number;
}

/** Extends the sky under the terrain, so that no seam shows between them. */
const SKY_OVERLAP = 1;

/** A decorative scene as wide as its parent, which must not be wider than 3:2. A narrower parent crops both sides. */
export const Artwork = memo(function Artwork({ createScene, height }: ArtworkProps): ReactElement {
  const { sky, horizonY, sun, layers } = useMemo(() => createScene(), [createScene]);
  const scale = height / CANVAS_HEIGHT;

  return (
    <View aria-hidden style={styles.viewport}>
      <View style={{ width: CANVAS_WIDTH * scale, height }}>
        <View style={{ height: horizonY * scale + SKY_OVERLAP }}>
          <Sky
            skyColors={ARTWORK_SKIES[sky]}
            sunAltitudeDeg={sun.altitudeDeg}
            sunX={sun.x / CANVAS_WIDTH}
            sunRadius={sun.radius * scale}
          />
        </View>
        <View style={StyleSheet.absoluteFill}>
          <SceneLayers sky={sky} layers={layers} />
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  viewport: { alignItems: 'center', overflow: 'hidden', pointerEvents: 'none' },
});
