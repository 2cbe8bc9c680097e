import {
  drawClouds,
  drawGlitter,
  drawSea,
  drawShape,
  drawWithReflection,
  fillPath,
  strokePath,
} from '../layers';
import { traceBand, traceHills, traceRock, traceSkyline, traceSymmetric, traceWindows } from '../paths';
import { NIGHT_SUN, type SceneFactory } from '../scene';
import { BIRD, PALM, PERSON } from '../shapes';

const CYPRESS = 'M0-34Q6-16 3 0h-6Q-6-16 0-34z';

export const CITY_SCENES = {
  manhattan: () => ({
    sky: 'golden',
    horizonY: 78,
    sun: { x: 92, altitudeDeg: 1.2, radius: 5.5 },
    layers: [
      drawClouds('lowerSky', [40, 24, 46], [140, 30, 50]),
      fillPath(['far', 'lowerSky'], traceSkyline([0, 40, 82, 38]) + traceSkyline([98, 42, 84, 36])),
      drawShape(
        'near',
        traceSymmetric('0,-62 .5,-53 1.4,-52 1.4,-48 3,-47 3,-44 4.4,-44 4.4,-30 6,-30 6,0'),
        [64, 78, 1],
      ),
      drawShape(
        'near',
        traceSymmetric('0,-56 .6,-47 2,-44 3.2,-40 3.8,-36 3.8,-22 5.5,-22 5.5,0'),
        [110, 78, 1],
      ),
      fillPath('near', traceSkyline([-1, 50, 84, 28]) + traceSkyline([99, 51, 84, 27])),
      fillPath(
        'lamp',
        traceWindows([2, 66, 82, 11], 60) +
          traceWindows([101, 66, 78, 11], 60) +
          traceWindows([61.5, 37, 6, 28], 14) +
          traceWindows([107.7, 44, 6, 22], 10),
        0.9,
      ),
      drawSea(78),
      drawGlitter(92, 79, 20),
    ],
  }),

  'sydney-harbour': () => ({
    sky: 'blue',
    horizonY: 74,
    sun: NIGHT_SUN,
    layers: [
      drawWithReflection(
        74,
        fillPath('far', traceSkyline([0, 44, 40, 30]) + traceSkyline([40, 67, 140, 7])),
        fillPath('lamp', traceWindows([1, 62, 38, 11], 30)),
        strokePath(
          'ground',
          'M84 56Q116 26 148 56M84 70Q116 22 148 70M70 62h110M92 50v12M100 45v17M108 42v20M116 41v21M124 42v20M132 45v17M140 50v12M84 56l8 3.5 8-14.5 8 2.5 8-6.5 8 6.5 8-2.5 8 14.5 8-3.5',
          0.8,
        ),
        fillPath('ground', 'M79 74l1-22h5l1 22zM146 74l1-22h5l1 22z'),
        fillPath(
          ['sun', 'shadedWhite'],
          'M56 70Q52 61 44 58q12-1 18 9-1-14-9-22 14 2 19 20zM68 70q3-17 20-22-4 10-4 22zM82 70q4-12 16-14-3 6-4 14zM93 70q4-7 13-8-3 4-4 8z',
        ),
        fillPath('near', 'M42 74v-4h64l3 4z'),
        strokePath('lamp', 'M45 71.5h59', 0.5),
      ),
    ],
  }),

  'rio-de-janeiro': () => ({
    sky: 'rose',
    horizonY: 70,
    sun: { x: 58, altitudeDeg: 1, radius: 6.5 },
    layers: [
      drawClouds('horizon', [56, 34, 48], [140, 22, 40]),
      fillPath(['haze', 'lowerSky'], traceRock('64,71 74,58 77,48 87,48 92,58 140,50 160,42 180,46 180,71')),
      fillPath(['near', 'far'], 'M70 71q14-6 20-22 4-14 9-13t7 14q3-8 7-6t7 12q20 8 60 4v11z'),
      drawSea(70),
      drawGlitter(58, 71, 20),
      fillPath('near', traceSkyline([112, 62, 70, 9])),
      fillPath('lamp', traceWindows([84, 62, 24, 8], 22) + traceWindows([114, 67, 66, 4], 26)),
      fillPath(['haze', 'near'], 'M106 70.5q34 6 30 20t-16 30h60V70.5z'),
      strokePath('litWhite', 'M106 71q33 6 29 20t-16 29', 0.9, 0.6),
      fillPath('ground', traceRock('0,96 30,90 62,89 84,88 104,98 130,106 180,104 180,120 0,120')),
      drawShape('ground', PERSON, [76, 90, 0.55], [81, 90, 0.5]),
      drawShape('ground', PALM, [166, 108, -1.2]),
    ],
  }),

  florence: () => ({
    sky: 'sunset',
    horizonY: 68,
    sun: { x: 50, altitudeDeg: 2, radius: 6 },
    layers: [
      drawClouds('lowerSky', [60, 22, 50], [144, 36, 44]),
      fillPath(['haze', 'lowerSky'], traceHills([63, 61, 65, 58, 54], 84)),
      drawShape(
        'middle',
        traceSymmetric('0,-46 1.6,-41 1.6,-37 3,-37 3,-32 1.8,-31 1.8,-18 8,-18 8,0'),
        [63, 80, 1],
      ),
      fillPath('near', 'M78 80V44h-.7v-2h7.4v2H84v19h15v-7h24v9q6 1 7 7v8z'),
      fillPath(['vermilion', 'rust'], 'M99 56q0-14 10.5-19h3Q123 42 123 56z'),
      strokePath('litWhite', 'M110 37.5q-5 7-5 18M112 37.5q5 7 5 18M99 56h24', 0.5, 0.7),
      fillPath('near', 'M109.3 37.5v-4l1.7-4 1.7 4v4z'),
      strokePath('lamp', 'M80 47v3M82 47v3M81 55v2M104 60h.1M111 60h.1M118 60h.1', 1),
      fillPath('middle', traceSkyline([0, 70, 180, 10]) + traceBand(79.5)),
      fillPath('lamp', traceWindows([2, 76, 176, 5], 44)),
      fillPath(['horizon', 'upperSky'], 'M40 83h44l26 37H0v-14z'),
      fillPath('ground', 'M20 92V81h14v-1.5h14V81h18v-2h12v2h18v11h-8q-8-9-17 0h-3q-9-9-18 0h-3q-8-9-17 0z'),
      fillPath('ground', traceHills([108, 106, 98, 90, 92])),
      drawShape('ground', CYPRESS, [134, 96, 1.1], [143, 96, 0.85]),
      drawShape('near', BIRD, [90, 30, 0.5]),
    ],
  }),
} satisfies Record<string, SceneFactory>;
