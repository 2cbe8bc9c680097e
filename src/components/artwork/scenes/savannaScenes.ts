import { drawClouds, drawGlitter, drawShape, drawWithReflection, fillPath } from '../layers';
import { traceBand, traceFoliage, traceGrass, traceHills, traceRock } from '../paths';
import { NO_SUN, type SceneFactory } from '../scene';
import { ACACIA, BIRD, GIRAFFE, PERSON } from '../shapes';

const BAOBAB_TRUNK =
  'M-5 0q1.5-20 1.5-32t1-16l-5-4-7-2 .3-1 7.2 1.6 4.5 2.4-2-8h1.3L0-51l3-8h1.3l-1.8 8 5-2.6 7-1.4.3 1-6.8 2-5.5 4q1 4 1 16T5 0z';

const ELEPHANT =
  'M-13 0l.5-8q-1.5-3-1.3-6L-15-8h-.6Q-15-20-8-20.5q5 1 9-.5 3-1.5 6-.5 5-.5 7 4.5 1 2.5 1.2 5.5l3.3.2-3.2 1.3q-.3 6 2 7l-.6 1q-3.2-1-3.4-6l-.7-3.5-2.1-.5q-1.5 1-3 .5L7-8l1.5 8H5L3.5-6.5 2.5 0H-1l.2-7.5Q-4-7-6-8.2L-4.5 0H-8l-1.3-5-.4 5z';

export const SAVANNA_SCENES = {
  'avenue-of-the-baobabs': () => {
    const baobab =
      BAOBAB_TRUNK +
      traceFoliage(-11, -56, 5, 1.2) +
      traceFoliage(11, -56, 5, 1.2) +
      traceFoliage(0, -60, 8, 1.5);
    return {
      sky: 'amber',
      horizonY: 80,
      sun: { x: 91, altitudeDeg: 1.5, radius: 7 },
      layers: [
        drawClouds('horizon', [96, 34, 50]),
        fillPath('haze', traceFoliage(90, 79, 94, 1.5)),
        fillPath(['far', 'ground'], traceBand(80)),
        fillPath(['horizon', 'clear'], 'M89 80h4l26 40H62z', 0.6),
        drawShape(['far', 'haze'], baobab, [79, 81, 0.4], [103, 81, -0.36]),
        drawShape(
          ['middle', 'far'],
          baobab,
          [71, 84, -0.62],
          [111, 84, 0.58],
          [28, 84, 0.6],
          [160, 85, -0.7],
        ),
        drawShape('ground', baobab, [56, 93, 1.15], [126, 91, -0.98]),
        fillPath('ground', 'M0 90q50-3 72 3-4 12-16 27H0zM180 88q-50-3-70 3 4 14 16 29h54z'),
        drawShape('near', PERSON, [93, 86, 0.4]),
      ],
    };
  },

  amboseli: () => ({
    sky: 'lagoon',
    horizonY: 78,
    sun: NO_SUN,
    layers: [
      fillPath(
        ['middle', 'lowerSky'],
        traceRock('0,76 28,60 36,53 44,57 60,50 78,34 88,31 104,32 114,37 140,58 180,74 180,82 0,82', 0.35),
      ),
      fillPath(
        'litWhite',
        traceRock(
          '78,34 88,31 104,32 114,37 118,42 109,39 107,44 101,38 96,44 92,38 85,43 83,38 72,41',
          0.35,
        ),
      ),
      drawClouds('horizon', [56, 58, 50], [134, 56, 54]),
      fillPath(['lowerSky', 'near'], traceBand(80, 100)),
      drawShape('far', ACACIA, [88, 81, 0.3], [24, 82, 0.4], [158, 82, 0.45]),
      fillPath('ground', traceHills([90, 88, 89, 90]) + traceGrass([0, 85, 180, 5])),
      drawShape('ground', ACACIA, [62, 90, 1.05]),
      drawShape('ground', GIRAFFE, [110, 90, -0.8], [126, 90, -0.52]),
    ],
  }),

  'chobe-river': () => ({
    sky: 'crimson',
    horizonY: 74,
    sun: { x: 94, altitudeDeg: 7, radius: 14 },
    layers: [
      drawClouds('lowerSky', [50, 28, 50], [140, 38, 44]),
      drawWithReflection(
        74,
        fillPath('haze', traceHills([68, 71, 72, 70, 67], 74)),
        fillPath(
          'ground',
          `M0 74v-2q90-2 180 0v2z${traceGrass([0, 66, 44, 6])}${traceGrass([140, 66, 40, 6])}`,
        ),
        drawShape('ground', ELEPHANT, [108, 71.5, 1.05], [80, 71.5, 0.52], [57, 71.5, 0.8]),
      ),
      drawGlitter(92, 78, 12),
      drawShape('ground', BIRD, [64, 38, 0.6], [73, 33, 0.45]),
    ],
  }),
} satisfies Record<string, SceneFactory>;
