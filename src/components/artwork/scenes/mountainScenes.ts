import { drawClouds, drawShape, drawWithReflection, fillPath, mirrorLayer, strokePath } from '../layers';
import {
  traceFoliage,
  traceForest,
  traceHills,
  traceRidge,
  traceRock,
  traceStarburst,
  traceStreak,
} from '../paths';
import { NO_SUN, type SceneFactory } from '../scene';
import { BIRD, PINE } from '../shapes';

const WILLOW_TRUNK =
  'M1 0Q-1-3-7-3.5T-17-10l.6-.3Q-13-5.5-7-5T2-3Q5-8 1-13l-5-5 .5-.5L1-14.5Q0-20 3-26l.7.3Q1.5-19 3.5-13l7-6 .5.5-6.5 7.5Q6.5-5 4 0z';

export const MOUNTAIN_SCENES = {
  'mount-fuji': () => ({
    sky: 'rose',
    horizonY: 74,
    sun: { x: 90, altitudeDeg: 32, radius: 4.5 },
    layers: [
      drawClouds('horizon', [44, 44, 44], [140, 50, 44]),
      drawWithReflection(
        74,
        fillPath(['middle', 'haze'], 'M14 74Q62 60 83 36l4 .8 5-.6 5 .3Q118 60 166 74z'),
        fillPath(
          ['litWhite', 'shadedWhite'],
          'M83 36l4 .8 5-.6 5 .3q6 7 14 13l-7-2 1 5-6-5-2 7-4-7-4 8-2-8-6 6 1-6-7 4 2-4-8 2q8-6 14-13.5z',
        ),
        fillPath('middle', traceHills([64, 70, 73, 71, 66], 74)),
        fillPath('near', traceForest([0, 66, 62, 8]) + traceForest([124, 67, 58, 7])),
      ),
      fillPath('sun', traceStarburst(90, 34, 17, 12), 0.85),
    ],
  }),

  matterhorn: () => ({
    sky: 'alpenglow',
    horizonY: 72,
    sun: NO_SUN,
    layers: [
      drawWithReflection(
        72,
        fillPath(['litWhite', 'upperSky'], traceRidge([52, 46, 57, 60, 62, 58, 49, 55], 72)),
        fillPath(
          ['middle', 'far'],
          traceRock('48,72 68,56 79,38 85,23 90,16 95,19 97,32 106,50 120,60 138,72'),
        ),
        fillPath(['ochre', 'far'], traceRock('48,72 68,56 79,38 85,23 90,16 90,30 94,46 90,60 96,72')),
        fillPath(
          'shadedWhite',
          traceRock('96,42 104,54 116,62 104,60 99,53') + traceRock('62,64 74,54 84,57 76,61'),
          0.8,
        ),
        fillPath('near', traceHills([60, 66, 70, 69, 62], 72)),
      ),
      drawClouds('litWhite', [111, 26, 30]),
      fillPath(
        'ground',
        traceRock('0,98 24,96 44,108 70,113 120,112 150,101 180,97 180,120 0,120') +
          traceRock('116,84 121,79 128,80 132,84'),
      ),
    ],
  }),

  'lake-wanaka': () => {
    const leaves =
      traceFoliage(-16, -12, 4, 2.5) +
      traceFoliage(-5, -20, 5, 3) +
      traceFoliage(4, -27, 6, 4) +
      traceFoliage(11, -20, 5, 3);
    return {
      sky: 'lagoon',
      horizonY: 68,
      sun: { x: 70, altitudeDeg: -1, radius: 12 },
      layers: [
        drawClouds('lowerSky', [60, 24, 54], [134, 32, 44]),
        drawWithReflection(
          68,
          fillPath(['far', 'haze'], traceRidge([56, 52, 59, 54, 62, 59, 53, 58, 54], 68)),
          fillPath(
            ['near', 'far'],
            traceRock('0,40 22,46 44,57 72,68 0,68') + traceRock('112,68 140,58 162,50 180,48 180,68'),
          ),
        ),
        mirrorLayer(79, drawShape(['clear', 'middle'], WILLOW_TRUNK + leaves, [92, 79, 1.6])),
        drawShape('ground', WILLOW_TRUNK, [92, 79, 1.6]),
        drawShape(['lamp', 'vermilion'], leaves, [92, 79, 1.6]),
        fillPath('horizon', traceStreak(95, 79.5, 22, 0.8), 0.8),
      ],
    };
  },

  'half-dome': () => ({
    sky: 'alpenglow',
    horizonY: 74,
    sun: NO_SUN,
    layers: [
      drawClouds('lowerSky', [56, 26, 44], [146, 36, 36]),
      fillPath(['shadedWhite', 'upperSky'], traceRidge([62, 57, 63, 60, 64, 57, 62, 58], 100)),
      fillPath(['ochre', 'middle'], 'M52 96Q70 80 76 64l3-27-2-2q8-5 20-3 20 3 28 24 5 12 20 20l22 20z'),
      fillPath(['vermilion', 'near'], 'M52 96Q70 80 76 64l3-27-2-2q4-3 9-2 7 12 7 32l-3 31z', 0.55),
      strokePath('rust', 'M82 39l-1 22M86 42v24M89 50v12', 0.5, 0.35),
      fillPath(['middle', 'far'], traceRock('0,60 26,64 46,72 64,94 70,110 0,110')),
      fillPath(['near', 'ground'], traceRidge([92, 96, 94, 86, 80, 76])),
      drawShape('ground', PINE, [50, 100, 1.2], [34, 102, 1.8], [135, 88, 0.8], [150, 90, 1.4]),
    ],
  }),

  'fitz-roy': () => ({
    sky: 'crimson',
    horizonY: 76,
    sun: { x: 100, altitudeDeg: -1, radius: 14 },
    layers: [
      fillPath(
        ['lowerSky', 'horizon'],
        traceStreak(66, 22, 50, 4) + traceStreak(68, 26, 34, 2.4) + traceStreak(130, 34, 44, 3.4),
        0.75,
      ),
      fillPath(
        ['far', 'lowerSky'],
        traceRock('0,68 20,60 38,64 46,56 49,39 52,54 56,48 60,62 130,64 150,56 180,66 180,90 0,90'),
      ),
      fillPath(
        ['near', 'far'],
        traceRock(
          '36,90 58,66 64,56 67,60 74,38 79,54 83,48 86,32 92,25 97,30 101,48 105,43 109,54 114,50 120,63 148,90',
          0.5,
        ),
      ),
      fillPath(
        ['lowerSky', 'clear'],
        traceRock('92,25 97,30 101,48 98,70 93,46', 0.5) + traceRock('74,38 79,54 76,68', 0.5),
        0.6,
      ),
      fillPath(['middle', 'near'], traceRidge([70, 76, 82, 84, 77, 72])),
      fillPath(['horizon', 'clear'], 'M98 85q-16 3-6 7t-22 14h12q30-10 16-15-7-3 1-6z', 0.8),
      fillPath('ground', traceRidge([92, 100, 106, 100, 90])),
      drawShape('ground', BIRD, [120, 40, 0.9]),
    ],
  }),
} satisfies Record<string, SceneFactory>;
