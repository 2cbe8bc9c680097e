import type { ArticleId } from '@/content/articles';

import { drawClouds, drawGlitter, drawSea, drawShape, drawWithReflection, fillPath } from '../layers';
import { traceEllipse, traceForest, traceHills, traceRidge, traceRock } from '../paths';
import { NIGHT_SUN, NO_SUN, type SceneFactory } from '../scene';
import { CABIN, CABIN_WINDOWS, PERSON, SAILBOAT, TRIPOD } from '../shapes';

export const ARTICLE_SCENES: Record<ArticleId, SceneFactory> = {
  'midnight-sun': () => ({
    sky: 'pastel',
    horizonY: 80,
    sun: { x: 90, altitudeDeg: 1.5, radius: 7.5 },
    layers: [
      drawShape(
        'glow',
        traceEllipse(0, 0, 4.5),
        [18, 39, 0.8],
        [42, 55, 0.9],
        [66, 65, 1],
        [114, 65, 1],
        [138, 55, 0.9],
        [162, 39, 0.8],
      ),
      drawSea(80),
      drawGlitter(90, 81, 30),
      fillPath(
        ['middle', 'near'],
        traceRock('0,58 12,64 20,60 36,76 54,83 0,83') +
          traceRock('132,83 150,74 162,60 170,66 180,62 180,83'),
      ),
    ],
  }),

  'polar-night': () => ({
    sky: 'night',
    horizonY: 84,
    sun: NIGHT_SUN,
    layers: [
      fillPath(['clear', 'aurora'], 'M0 30Q40 66 84 42t96-8V0H0z', 0.5),
      fillPath(['clear', 'aurora'], 'M20 4q20 66 70 52t90-10V4z', 0.4),
      fillPath(['shadedWhite', 'lowerSky'], traceRidge([72, 60, 76, 66, 78, 62, 74], 98)),
      fillPath(['horizon', 'ground'], traceHills([94, 91, 95])),
      drawShape('ground', CABIN, [66, 99, 1.05], [94, 96, 0.8], [120, 101, 1.2]),
      drawShape('lamp', CABIN_WINDOWS, [66, 99, 1.05], [94, 96, 0.8], [120, 101, 1.2]),
    ],
  }),

  'polar-twilights': () => ({
    sky: 'alpenglow',
    horizonY: 76,
    sun: NO_SUN,
    layers: [
      drawWithReflection(
        76,
        fillPath(
          ['far', 'middle'],
          traceRock('0,56 20,46 36,58 60,30 86,70 98,73 126,40 146,58 162,50 180,60 180,76 0,76'),
        ),
        fillPath(
          ['litWhite', 'haze'],
          traceRock('60,30 86,70 72,62 62,50') +
            traceRock('126,40 146,58 140,68 128,56') +
            traceRock('20,46 36,58 30,66'),
        ),
      ),
      fillPath('shadedWhite', 'M30 104l14-4 24 2 6 4-28 3zM104 96l12-3 18 2-6 4zM126 111l16-4 26 3-12 5z'),
    ],
  }),

  'white-nights': () => ({
    sky: 'lagoon',
    horizonY: 78,
    sun: { x: 90, altitudeDeg: -1.5, radius: 14 },
    layers: [
      drawWithReflection(
        78,
        drawClouds('shadedWhite', [64, 22, 70], [122, 34, 60]),
        fillPath('haze', traceHills([70, 75, 76, 71], 78)),
        fillPath('near', traceForest([0, 56, 60, 22]) + traceForest([132, 60, 54, 18])),
        drawShape('ground', SAILBOAT, [98, 78, 1.4]),
      ),
    ],
  }),

  'polar-photography': () => ({
    sky: 'golden',
    horizonY: 76,
    sun: { x: 118, altitudeDeg: 1, radius: 6.5 },
    layers: [
      drawClouds('lowerSky', [128, 30, 54]),
      drawSea(76),
      drawGlitter(118, 77, 20),
      fillPath(['far', 'middle'], traceRock('0,50 16,38 30,52 48,22 60,34 72,64 94,77 0,77')),
      fillPath(['litWhite', 'lowerSky'], traceRock('48,22 60,34 72,64 94,77 62,77 52,50')),
      fillPath(['shadedWhite', 'middle'], traceHills([94, 98, 104, 116])),
      drawShape('vermilion', CABIN, [16, 78, 0.45], [30, 78, 0.5], [44, 78, 0.4]),
      drawShape('lamp', CABIN_WINDOWS, [16, 78, 0.45], [30, 78, 0.5], [44, 78, 0.4]),
      drawShape('ground', PERSON, [76, 105, 1.8]),
      drawShape('ground', TRIPOD, [93, 106, 1.8]),
    ],
  }),
};
