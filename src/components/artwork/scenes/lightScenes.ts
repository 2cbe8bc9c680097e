import { drawArrow, drawClouds, drawSea, drawShape, fillPath, strokePath } from '../layers';
import {
  traceBand,
  traceEllipse,
  traceFoliage,
  traceForest,
  traceGrass,
  traceHills,
  traceRidge,
  traceRipples,
} from '../paths';
import { NO_SUN, type SceneFactory } from '../scene';
import { BIRD, CUMULUS, OAK, PERSON, TRIPOD } from '../shapes';

const TRUNK = 'M-3 0q1.2-4 1.2-14L-1.4-90h2.8l.4 76Q1.8-4 3 0z';
const HARE =
  'M-12 0q-4-1-3.5-4 .5-2 2.5-2-1-11 9-14 4-1 5-4Q-5-32-4-40q5 4 7 13 0-9 3-14 3 7 0 14 5 1 7 6 0 3-6 3.5Q9-10 6-6v4q3 0 3 2z';

export const LIGHT_SCENES = {
  silhouette: () => ({
    sky: 'ember',
    horizonY: 100,
    sun: { x: 96, altitudeDeg: 0.4, radius: 9 },
    layers: [
      drawClouds('horizon', [130, 40, 56]),
      fillPath('ground', traceHills([100, 95, 98, 97, 100]) + traceGrass([0, 93, 180, 6])),
      drawShape('ground', OAK, [48, 97, 2.1]),
      drawShape('ground', TRIPOD, [128, 98, -1.6]),
      drawShape('ground', PERSON, [145, 98, 1.6]),
      drawShape('ground', BIRD, [104, 26, 0.9], [116, 19, 0.6]),
    ],
  }),

  'turn-around': () => ({
    sky: 'alpenglow',
    horizonY: 80,
    sun: NO_SUN,
    layers: [
      fillPath(['clear', 'upperSky'], traceBand(66, 80)),
      fillPath(['upperSky', 'zenith'], traceBand(79.5, 110)),
      fillPath('white', traceEllipse(134, 58, 6), 0.9),
      fillPath(
        'shadedWhite',
        traceEllipse(132, 56, 1.8) + traceEllipse(136, 57, 1.2) + traceEllipse(133.5, 60.5, 1.4),
        0.45,
      ),
      fillPath(['shadedWhite', 'middle'], traceRidge([92, 82, 93, 88, 96, 91, 86, 94])),
      fillPath('near', traceForest([0, 98, 184, 14]) + traceBand(111.5)),
      fillPath('ground', traceHills([108, 104, 114, 120])),
      drawShape('ground', PERSON, [52, 105, 1.8]),
      drawShape('ground', TRIPOD, [67, 106, 1.8]),
      drawArrow('M44 83c-44 10 36 19 44 3', 'M82.5 87.5L88 86l.5 5.5'),
    ],
  }),

  'long-shadows': () => ({
    sky: 'amber',
    horizonY: 56,
    sun: { x: 93, altitudeDeg: 3, radius: 7 },
    layers: [
      fillPath('haze', traceHills([50, 54, 55, 49], 58), 0.6),
      fillPath(['horizon', 'upperSky'], traceBand(56)),
      fillPath(
        ['near', 'middle'],
        'M85 66h6l-2 54H68zM57.5 63h5L6 120H0v-7zM117.5 64h5l57.5 52v4h-12zM27 67h7L0 85v-6zM147 66h6l27 10v5z',
        0.85,
      ),
      drawShape(
        'ground',
        TRUNK,
        [88, 66.5, 1],
        [60, 63.5, 0.8],
        [120, 64.5, 0.85],
        [30.5, 67.5, 1.15],
        [150, 66.5, 1],
      ),
      fillPath('ground', traceFoliage(90, 2, 96, 8) + traceBand(0, 3)),
    ],
  }),

  'sun-rays': () => ({
    sky: 'storm',
    horizonY: 92,
    sun: { x: 92, altitudeDeg: 70, radius: 9 },
    layers: [
      fillPath('far', traceHills([82, 90, 92, 92, 86], 93)),
      drawSea(92),
      fillPath(
        ['glow', 'clear'],
        'M92 24L8 112h26zM92 24L54 112h22zM92 24l-4 88h16zM92 24l28 88h26zM92 24l70 88h18z',
        0.8,
      ),
      fillPath('glow', traceRipples([46, 93, 92, 16], 22), 0.7),
      drawShape('glow', CUMULUS, [88, 42.5, 1.56]),
      drawShape(['middle', 'far'], CUMULUS, [88, 43, 1.5], [22, 28, -0.9], [160, 33, 0.85]),
    ],
  }),

  'rim-light': () => ({
    sky: 'ember',
    horizonY: 36,
    sun: { x: 186, altitudeDeg: 10, radius: 5 },
    layers: [
      fillPath(['middle', 'near'], traceHills([6, 14, 28, 34])),
      fillPath(['glow', 'clear'], 'M180 14L0 84v36h120l60-84z', 0.22),
      fillPath(['lamp', 'rust'], traceGrass([0, 84, 180, 24])),
      drawShape('lamp', HARE, [77.2, 102.2, 1.5], [75.6, 102.4, 1.5]),
      drawShape('ground', HARE, [76, 103, 1.5]),
      fillPath('ground', traceGrass([0, 94, 180, 14]) + traceHills([106, 102, 107])),
    ],
  }),

  'side-light': () => ({
    sky: 'lagoon',
    horizonY: 52,
    sun: { x: 10, altitudeDeg: 4, radius: 6 },
    layers: [
      fillPath(['glow', 'ochre'], 'M0 52q40-2 66-14 24 12 44 12 22-4 36-14 16 12 34 14v40H0z'),
      fillPath(
        ['rust', 'vermilion'],
        'M66 38q-4 10 6 14t2 16l36-18q-20 0-44-12zM146 36q-4 10 4 16t-2 22h32V50q-18-2-34-14z',
      ),
      fillPath(['ochre', 'vermilion'], 'M0 78q22-4 40-18 20 14 38 16 28-6 44-22 26 22 58 26v40H0z'),
      fillPath(
        ['rust', 'ground'],
        'M40 60q-6 12 2 18t-8 20q22-16 44-22-18-2-38-16zM122 54q-10 16 2 28t-26 38h82V80q-32-4-58-26z',
      ),
      strokePath(
        'rust',
        'M22 112q22-10 44-8t36-10M40 117q16-7 32-6t30-8M50 99q14-3 26-3t30-10M76 88q18 0 32-10',
        0.6,
        0.45,
      ),
      drawArrow('M22 26h40', 'M58.5 23l3.5 3-3.5 3'),
    ],
  }),
} satisfies Record<string, SceneFactory>;
