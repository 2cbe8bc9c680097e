import { drawClouds, drawGlitter, drawSea, drawShape, drawWithReflection, fillPath } from '../layers';
import {
  traceBand,
  traceFoliage,
  traceHills,
  traceRidge,
  traceRock,
  traceStreak,
  traceSymmetric,
} from '../paths';
import type { SceneFactory } from '../scene';
import { BIRD, PALM } from '../shapes';

const LOTUS_TOWER = traceSymmetric(
  '0,-38 1,-35 2.2,-34.5 2.2,-32.5 3.6,-32 3.5,-29.5 4.8,-29 4.6,-26 5.7,-25.5 5.3,-22 6.2,-21.5 5.6,-17 7,-16 7,-12 9,-11 9,0',
);
const TIERED_SHRINE = traceSymmetric(
  '0,-26 3,-22 1,-22 1,-21 4.5,-18 1.5,-18 1.5,-17 6,-13.5 2,-13.5 2,-12.5 7.5,-9 2.5,-9 2.5,-8 9,-4 4,-4 4,0',
);
const STUPA = traceSymmetric(
  '0,-42 .7,-33 1.8,-29 2.2,-27 4,-24.5 5,-21 5.3,-17 7,-15 7,-13 9.5,-13 9.5,-9 12.5,-9 12.5,-5 16,-5 16,0',
);
const TERRACED_TEMPLE = traceSymmetric(
  '0,-46 .6,-38 1.8,-35 3.2,-32 4.2,-27 4.4,-23 6.5,-23 6.5,-20 8,-20 8.7,-24 9.4,-20 9.4,-17 12,-17 12,-13 14,-13 15,-19 16,-13 16,-9 20,-9 20.8,-13 21.6,-9 21.6,0',
);
const MINARET = traceSymmetric(
  '0,-37 1.6,-34 1.2,-31 2.2,-31 1.2,-30 1.4,-21 2.4,-21 1.4,-20 1.6,-11 2.6,-11 1.6,-10 1.9,0',
);
const ONION_DOME = 'M-8 0v-4Q-14-14-3-20q2.5-1.2 2.7-3L0-28l.3 5q.2 1.8 2.7 3Q14-14 8-4v4z';
const POINTED_ARCH = 'M-2 0v-4q0-1.6 2-2.8Q2-5.6 2-4v4z';
const TORII =
  'M-27-40q27 5 54 0l-2 5-10 1v5h8v3h-7.7L17 0h-5.5l-.5-26h-22l-.5 26H-17l1.7-26H-23v-3h8v-5l-10-1zM-11-33.6V-29h9v-4.4zM2-33.4V-29h9v-4.6zM-23 0v-15h3v4h4v2h-4v9zM20 0v-9h-4v-2h4v-4h3V0z';
const TRILITHON =
  'M-11 0l.6-14 1-12-1.2-.4.3-5Q0-32.5 10.5-31l.3 4.6-1.4.4L11-12V0H3l.4-14-.8-12h-5l-.8 13L-3 0z';
const BALLOON = 'M-1.2-3Q-6-8-6-11a6 6 0 0 1 12 0q0 3-4.8 8zM-1-2h2v2h-2z';

export const TEMPLE_SCENES = {
  'angkor-wat': () => ({
    sky: 'crimson',
    horizonY: 72,
    sun: { x: 90, altitudeDeg: -0.9, radius: 16 },
    layers: [
      drawClouds('lowerSky', [56, 22, 56], [134, 32, 48]),
      drawWithReflection(
        72,
        drawShape('middle', LOTUS_TOWER, [77, 72, 0.98], [103, 72, 0.98]),
        drawShape('near', LOTUS_TOWER, [90, 72, 1.25], [62, 72, 0.84], [118, 72, 0.84]),
        fillPath(['near', 'ground'], 'M14 72v-6l4-2h30v-3l3-2h78l3 2v3h30l4 2v6z'),
        drawShape('ground', PALM, [42, 72, 0.7], [26, 72, -0.56], [140, 72, -0.66], [158, 72, 0.76]),
        fillPath('ground', traceBand(70, 72)),
      ),
    ],
  }),

  'tanah-lot': () => ({
    sky: 'ember',
    horizonY: 70,
    sun: { x: 56, altitudeDeg: 1, radius: 7 },
    layers: [
      drawClouds('horizon', [52, 36, 46], [146, 26, 44]),
      drawSea(70),
      drawGlitter(56, 71, 22),
      drawShape('near', TIERED_SHRINE, [92, 57, 1.15], [78, 59, 0.72]),
      fillPath('near', traceFoliage(114, 50, 13, 6) + traceFoliage(126, 56, 8, 4)),
      fillPath(
        ['near', 'ground'],
        traceRock('72,84 77,72 68,63 70,58 96,55 124,54 131,62 127,72 138,84', 0.9),
      ),
      fillPath('litWhite', traceStreak(78, 84.5, 28, 2) + traceStreak(124, 85, 40, 2), 0.6),
      fillPath('ground', traceRock('0,100 30,96 60,104 110,106 150,97 180,99 180,120 0,120')),
      drawShape('near', BIRD, [66, 26, 0.55], [74, 21, 0.4]),
    ],
  }),

  'taj-mahal': () => ({
    sky: 'pastel',
    horizonY: 76,
    sun: { x: 158, altitudeDeg: 2, radius: 7 },
    layers: [
      drawClouds('lowerSky', [48, 24, 48], [136, 30, 40]),
      drawWithReflection(
        76,
        fillPath('far', traceFoliage(18, 72, 26, 2.5) + traceFoliage(162, 72, 26, 2.5)),
        drawShape(['sun', 'shadedWhite'], ONION_DOME, [90, 49, 1.05], [75, 53, 0.42], [105, 53, 0.42]),
        drawShape(['sun', 'shadedWhite'], MINARET, [52, 72, 1], [128, 72, 1]),
        fillPath(['litWhite', 'shadedWhite'], 'M48 73v-3h20V53h13v-5h18v5h13v17h20v3z'),
        drawShape(
          'far',
          POINTED_ARCH,
          [90, 70, 2.7],
          [75, 70, 1],
          [75, 61.5, 1],
          [105, 70, 1],
          [105, 61.5, 1],
        ),
        fillPath('middle', traceBand(73, 76)),
      ),
      drawShape('middle', BIRD, [62, 28, 0.5], [69, 23, 0.4]),
    ],
  }),

  bagan: () => ({
    sky: 'amber',
    horizonY: 66,
    sun: { x: 112, altitudeDeg: 5, radius: 7 },
    layers: [
      fillPath(['haze', 'horizon'], traceRidge([56, 52, 57, 59, 54, 57], 72)),
      drawShape(['far', 'lowerSky'], STUPA, [102, 71, 0.42], [48, 71, 0.48], [150, 71, 0.4], [16, 71, 0.35]),
      fillPath(['haze', 'lowerSky'], traceFoliage(90, 70, 94, 1.2) + traceBand(70, 84)),
      drawShape(['middle', 'far'], STUPA, [124, 82, 0.78], [28, 82, 0.6]),
      fillPath(['far', 'haze'], traceFoliage(91, 81, 94, 1.6) + traceBand(81, 96)),
      drawShape(['ground', 'near'], TERRACED_TEMPLE, [76, 91, 1.3]),
      fillPath(['near', 'ground'], traceFoliage(89, 91, 94, 2) + traceBand(91)),
      drawShape('middle', BALLOON, [54, 34, 0.8], [98, 28, 0.5]),
    ],
  }),

  stonehenge: () => ({
    sky: 'golden',
    horizonY: 78,
    sun: { x: 90, altitudeDeg: 0.8, radius: 5 },
    layers: [
      drawClouds('lowerSky', [58, 22, 54], [136, 32, 46]),
      fillPath(['middle', 'ground'], traceHills([77, 78, 77])),
      drawShape('middle', TRILITHON, [70, 79, 0.62], [111, 79, -0.62], [26, 79, 0.6]),
      fillPath(['horizon', 'clear'], 'M86 80h8l14 36H72z', 0.55),
      drawShape(['near', 'ground'], TRILITHON, [90, 83, 1.38], [54, 82, -1], [126, 82, 1.02]),
      fillPath(
        'ground',
        traceRock('146,82 147,62 154,61 156,82') +
          traceRock('8,82 10,66 15,65 17,82') +
          traceRock('106,86 109,81 120,82 122,86'),
      ),
    ],
  }),

  itsukushima: () => ({
    sky: 'sunset',
    horizonY: 70,
    sun: { x: 90, altitudeDeg: 2.2, radius: 6 },
    layers: [
      drawClouds('lowerSky', [52, 20, 50], [140, 28, 44]),
      fillPath('haze', traceRidge([48, 54, 60, 62, 57, 50], 71)),
      fillPath('middle', traceRidge([60, 63, 68, 68, 65, 60], 71)),
      drawSea(70),
      drawGlitter(90, 71, 22),
      fillPath(
        ['vermilion', 'clear'],
        'M69 83h7l1 24h-7zM104 83h7l-1 24h-7zM61 83h4v12h-4zM115 83h4v12h-4z',
        0.45,
      ),
      drawShape(['ochre', 'vermilion'], TORII, [90, 82, 1.25]),
      drawShape('ground', 'M-29-42q29 5.5 58 0l-1.5 2.8q-27.5 4.6-55 0z', [90, 82, 1.25]),
    ],
  }),
} satisfies Record<string, SceneFactory>;
