import { drawClouds, drawGlitter, drawGuide, drawSea, drawShape, fillPath, strokePath } from '../layers';
import {
  traceBand,
  traceBoxes,
  traceEllipse,
  traceForest,
  traceHills,
  traceRidge,
  traceRock,
  traceSkyline,
  traceStarburst,
  traceStreak,
  traceWindows,
} from '../paths';
import { NIGHT_SUN, NO_SUN, type SceneFactory } from '../scene';
import { PERSON, PINE } from '../shapes';

const HEADLIGHT_TRAILS = 'M104 60Q58 66 92 78T30 120M105 60Q62 66 97 78T44 120';
const TAIL_LIGHT_TRAILS = 'M108 60Q70 66 107 78T76 120M109 60Q74 66 112 78T90 120';

export const TECHNIQUE_SCENES = {
  'telephoto-sun': () => ({
    sky: 'crimson',
    horizonY: 100,
    sun: { x: 96, altitudeDeg: 11, radius: 36 },
    layers: [
      drawClouds('lowerSky', [60, 42, 70], [140, 58, 60]),
      fillPath('far', traceHills([88, 96, 98, 86])),
      fillPath('ground', traceRock('0,108 44,100 82,87 108,87 140,99 180,104 180,120 0,120')),
      drawShape('ground', PERSON, [96, 87.5, 1.7]),
    ],
  }),

  'light-trails': () => ({
    sky: 'blue',
    horizonY: 58,
    sun: NIGHT_SUN,
    layers: [
      fillPath('middle', traceSkyline([84, 34, 66, 25]) + traceHills([44, 54, 58, 54], 60)),
      fillPath('lamp', traceWindows([86, 49, 64, 9], 44)),
      fillPath(['near', 'ground'], traceBand(58)),
      strokePath('lamp', HEADLIGHT_TRAILS, 4.5, 0.22),
      strokePath('sun', HEADLIGHT_TRAILS, 1.1),
      strokePath('vermilion', TAIL_LIGHT_TRAILS, 4.5, 0.28),
      strokePath('vermilion', TAIL_LIGHT_TRAILS, 1.1),
      drawShape('ground', PINE, [18, 92, 1.5], [36, 80, 1], [162, 96, 1.6]),
    ],
  }),

  'long-exposure': () => {
    const posts = [
      [46, 98, 1.5],
      [68, 88, 1.1],
      [84, 81, 0.82],
      [96, 76, 0.62],
      [105, 72.5, 0.47],
      [112, 70, 0.35],
    ] as const;
    return {
      sky: 'rose',
      horizonY: 62,
      sun: NO_SUN,
      layers: [
        fillPath(
          'horizon',
          'M-20 2Q60 12 170 44 60 20-20 2zM30-4Q110 8 200 38 110 15 30-4zM-30 20Q40 28 130 52 40 34-30 20zM96-4Q150 4 210 24 150 9 96-4z',
          0.3,
        ),
        fillPath('haze', traceHills([62, 62, 61, 56, 53], 62.5)),
        fillPath(['lowerSky', 'shadedWhite'], traceBand(62)),
        fillPath(['litWhite', 'clear'], traceBand(62, 84), 0.7),
        drawShape(['far', 'clear'], 'M-2.5 0h5v16h-5z', ...posts),
        drawShape(['ground', 'middle'], 'M-2.5 0v-27l2-1.2 3 .8V0z', ...posts),
        fillPath(['ground', 'haze'], traceRock('126,102 134,88 148,83 160,90 168,102')),
        fillPath(
          'litWhite',
          traceStreak(60, 99, 110, 5) + traceStreak(144, 103, 80, 6) + traceStreak(96, 82, 120, 4),
          0.3,
        ),
      ],
    };
  },

  panorama: () => {
    const frames = [
      traceBoxes([13, 22, 51, 76]),
      traceBoxes([47, 24, 51, 76]),
      traceBoxes([81, 22, 51, 76]),
      traceBoxes([115, 24, 51, 76]),
    ];
    return {
      sky: 'golden',
      horizonY: 76,
      sun: { x: 107, altitudeDeg: 2, radius: 5.5 },
      layers: [
        drawClouds('lowerSky', [50, 36, 64], [138, 42, 50]),
        fillPath(['far', 'lowerSky'], traceRidge([66, 52, 64, 56, 70, 71, 54, 63, 58], 92)),
        fillPath(['middle', 'far'], traceRidge([74, 82, 76, 86, 78, 72], 108)),
        fillPath('ground', traceForest([0, 92, 184, 14]) + traceBand(105.5)),
        ...frames.flatMap((frame) => [fillPath('white', frame, 0.09), strokePath('white', frame, 0.5, 0.85)]),
      ],
    };
  },

  sunstar: () => ({
    sky: 'golden',
    horizonY: 92,
    sun: { x: 87, altitudeDeg: 16, radius: 5 },
    layers: [
      fillPath(['haze', 'lowerSky'], traceRidge([80, 84, 86, 78, 85, 76], 106)),
      fillPath(
        ['near', 'ground'],
        traceRock('0,30 28,16 58,22 78,36 86,54 92,80 120,98 180,104 180,120 0,120', 0.8),
      ),
      drawShape('ground', PINE, [140, 103, 0.9], [156, 105, 1.25]),
      fillPath('glow', traceStarburst(87, 51, 46, 14), 0.4),
      fillPath('sun', traceStarburst(87, 51, 30, 14)),
    ],
  }),

  'protect-highlights': () => ({
    sky: 'sunset',
    horizonY: 62,
    sun: { x: 44, altitudeDeg: 1.5, radius: 8 },
    layers: [
      drawClouds('horizon', [70, 30, 60], [146, 40, 44]),
      drawSea(62),
      drawGlitter(44, 63, 34),
      fillPath('ground', 'M88 70h76q5 0 5 5v31q0 5-5 5H88q-5 0-5-5V75q0-5 5-5z', 0.85),
      fillPath(['lowerSky', 'vermilion'], 'M90 105q5-1 8-16t8-4 12 9 14-8 9 4 11 15z'),
      strokePath('white', 'M89 76v29.3h74V76', 0.5, 0.8),
      drawGuide(traceEllipse(156.5, 101, 8)),
    ],
  }),
} satisfies Record<string, SceneFactory>;
