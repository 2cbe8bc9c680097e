import { drawClouds, drawGuide, drawShape, drawWithReflection, fillPath, strokePath } from '../layers';
import { traceBand, traceForest, traceHills, traceRidge, traceRock } from '../paths';
import { NIGHT_SUN, NO_SUN, type SceneFactory } from '../scene';
import { BIRD, CABIN, CABIN_WINDOWS, CUMULUS, OAK, PERSON, PINE, TRIPOD } from '../shapes';

/** From the outside of the bow inwards. */
const RAINBOW_COLORS = ['vermilion', 'ochre', 'lamp', 'aurora', 'cobalt'] as const;

export const MOOD_SCENES = {
  reflection: () => ({
    sky: 'pastel',
    horizonY: 60,
    sun: NO_SUN,
    layers: [
      drawWithReflection(
        60,
        drawClouds('horizon', [146, 20, 44]),
        fillPath('haze', traceRidge([44, 36, 48, 50, 40, 46], 60)),
        fillPath(['middle', 'far'], traceRock('24,60 56,34 66,38 86,14 106,36 116,32 152,60')),
        fillPath(['litWhite', 'haze'], traceRock('86,14 106,36 116,32 152,60 104,60 90,38')),
        fillPath('near', traceForest([0, 46, 48, 14]) + traceForest([142, 48, 42, 12])),
      ),
      drawGuide('M0 60h180'),
    ],
  }),

  'haze-layers': () => ({
    sky: 'ember',
    horizonY: 34,
    sun: { x: 126, altitudeDeg: 9, radius: 5 },
    layers: [
      fillPath(['lowerSky', 'horizon'], traceRidge([30, 22, 31, 26, 32, 24], 52)),
      fillPath(['haze', 'horizon'], traceRidge([36, 44, 34, 42, 46, 36, 41], 74)),
      fillPath(['far', 'lowerSky'], traceRidge([58, 48, 56, 62, 50, 56], 84)),
      fillPath(['middle', 'haze'], traceRidge([62, 70, 78, 68, 74], 104)),
      fillPath(['near', 'far'], traceRidge([94, 84, 90, 96, 82])),
      fillPath('ground', traceRidge([100, 110, 112, 104])),
    ],
  }),

  'warm-windows': () => ({
    sky: 'blue',
    horizonY: 76,
    sun: NIGHT_SUN,
    layers: [
      fillPath(['shadedWhite', 'far'], traceRidge([58, 40, 60, 52, 70, 62, 54], 90)),
      fillPath('middle', traceForest([0, 72, 184, 14])),
      fillPath(['lowerSky', 'middle'], traceHills([85, 82, 85, 83])),
      fillPath(['lamp', 'clear'], 'M106 94h24l14 22H90z', 0.45),
      drawShape('ground', CABIN, [118, 94, 1.7]),
      drawShape('shadedWhite', 'M-11-7.8l5.3-6.5H5.7L11-7.8z', [118, 94, 1.7]),
      drawShape('lamp', CABIN_WINDOWS, [118, 94, 1.7]),
      drawShape('ground', PINE, [150, 96, 1.5], [166, 100, 1.1], [22, 108, 1.3]),
    ],
  }),

  'morning-mist': () => ({
    sky: 'pastel',
    horizonY: 52,
    sun: { x: 48, altitudeDeg: 3, radius: 6 },
    layers: [
      fillPath('litWhite', traceBand(52)),
      fillPath(['haze', 'litWhite'], traceHills([48, 47, 42, 36, 44], 60)),
      fillPath(['far', 'litWhite'], traceForest([96, 52, 70, 18])),
      fillPath(['middle', 'litWhite'], traceForest([10, 60, 66, 26])),
      drawClouds('white', [120, 70, 80], [40, 86, 70]),
      fillPath(['clear', 'shadedWhite'], traceBand(84)),
      drawShape(['near', 'shadedWhite'], PINE, [126, 112, 1.3], [144, 116, 1.7], [162, 114, 1.2]),
      drawClouds('litWhite', [136, 110, 90]),
      fillPath('near', 'M0 102q44 0 84 18H0z'),
      drawShape('middle', BIRD, [92, 24, 0.7], [102, 19, 0.5]),
    ],
  }),

  'storm-light': () => ({
    sky: 'storm',
    horizonY: 120,
    sun: NO_SUN,
    layers: [
      fillPath(['clear', 'upperSky'], traceBand(30, 94)),
      drawShape(['zenith', 'middle'], CUMULUS, [30, 34, 1.5], [156, 22, -1.2]),
      ...RAINBOW_COLORS.map((color, index) => {
        const radius = 70 - index * 1.6;
        return strokePath(color, `M${100 - radius} 94a${radius} ${radius} 0 0 1 ${2 * radius} 0`, 1.8, 0.6);
      }),
      strokePath('shadedWhite', 'M14 34l-7 30M24 36l-9 40M34 34l-6 26M44 36l-5 20M54 34l-3 12', 0.4, 0.5),
      fillPath(['glow', 'ochre'], traceHills([90, 86, 92, 88], 106)),
      drawShape(['lamp', 'rust'], OAK, [104, 96, 1.05]),
      fillPath(['ochre', 'rust'], traceHills([102, 97, 95, 101])),
    ],
  }),

  afterglow: () => ({
    sky: 'crimson',
    horizonY: 98,
    sun: { x: 80, altitudeDeg: -2, radius: 16 },
    layers: [
      drawClouds('lowerSky', [40, 16, 90], [134, 26, 100], [60, 36, 110]),
      drawClouds('horizon', [128, 48, 90], [44, 58, 84], [70, 38, 60]),
      drawClouds('glow', [108, 70, 64], [50, 80, 50]),
      fillPath('middle', traceRidge([90, 94, 97, 96, 91])),
      fillPath('ground', traceHills([112, 110, 103, 104])),
      drawShape('ground', TRIPOD, [132, 104, -1.1]),
      drawShape('ground', PERSON, [144, 104, 1.1]),
    ],
  }),
} satisfies Record<string, SceneFactory>;
