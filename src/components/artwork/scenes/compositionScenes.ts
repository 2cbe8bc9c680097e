import {
  drawArrow,
  drawClouds,
  drawGlitter,
  drawGuide,
  drawSea,
  drawShape,
  fillPath,
  strokePath,
} from '../layers';
import {
  traceBand,
  traceEllipse,
  traceGrass,
  traceHills,
  traceRidge,
  traceRock,
  traceStreak,
} from '../paths';
import { NO_SUN, type SceneFactory } from '../scene';
import { LIGHTHOUSE, LIGHTHOUSE_LAMP, PERSON, SAILBOAT } from '../shapes';

const JETTY_POSTS = 'M-52 4v-24h3.5V4zM48.5 4v-24H52V4z';
const FLOWER_PETALS =
  traceEllipse(0, -3.4, 2.4) +
  traceEllipse(3.2, -1, 2.4) +
  traceEllipse(2, 2.8, 2.4) +
  traceEllipse(-2, 2.8, 2.4) +
  traceEllipse(-3.2, -1, 2.4);

export const COMPOSITION_SCENES = {
  thirds: () => ({
    sky: 'golden',
    horizonY: 80,
    sun: { x: 60, altitudeDeg: -0.8, radius: 8 },
    layers: [
      drawClouds('lowerSky', [44, 26, 64], [150, 18, 44], [84, 52, 40]),
      drawSea(80),
      drawGlitter(60, 81, 26),
      drawShape('ground', LIGHTHOUSE, [120, 85, 1.4]),
      drawShape('lamp', LIGHTHOUSE_LAMP, [120, 85, 1.4]),
      fillPath('ground', traceRock('88,120 98,96 108,84 134,83 156,90 180,88 180,120')),
      drawGuide(`M60 0v120M120 0v120M0 40h180M0 80h180${traceEllipse(120, 40, 11)}`),
    ],
  }),

  'leading-lines': () => ({
    sky: 'sunset',
    horizonY: 52,
    sun: { x: 90, altitudeDeg: 1.5, radius: 7 },
    layers: [
      drawClouds('lowerSky', [40, 20, 50], [142, 28, 46]),
      drawSea(52),
      drawGlitter(90, 53, 10),
      fillPath(['lowerSky', 'ground'], 'M86 62h8l54 58H32z'),
      strokePath('ground', 'M82 66h16M78 71h24M72 77h36M65 85h50M55 95h70M43 108h94', 0.5, 0.6),
      drawShape(
        'ground',
        JETTY_POSTS,
        [90, 64, 0.13],
        [90, 70, 0.24],
        [90, 79, 0.4],
        [90, 92, 0.64],
        [90, 112, 1],
      ),
      drawArrow('M6 116l68-58', 'M68.5 58.5L74 58l-1.5 5.3'),
      drawArrow('M174 116l-68-58', 'M111.5 58.5L106 58l1.5 5.3'),
    ],
  }),

  'natural-frame': () => ({
    sky: 'ember',
    horizonY: 76,
    sun: { x: 104, altitudeDeg: 1.5, radius: 7 },
    layers: [
      drawClouds('horizon', [80, 42, 44]),
      drawSea(76),
      drawGlitter(104, 77, 24),
      drawShape('ground', SAILBOAT, [76, 81, 0.9]),
      fillPath(['middle', 'far'], 'M0 0h180v120H0zM50 100h80V58q0-28-40-44-40 16-40 44z'),
      fillPath('ground', 'M0 0h180v120H0zM42 107h96V57q0-33-48-51-48 18-48 51z'),
      strokePath(
        'near',
        'M42 88H22M42 70H28M43 50l-18-4M53 30L40 19M70 15L62 3M138 88h20M138 70h14M137 50l18-4M127 30l13-11M110 15l8-12M20 107h140',
        0.6,
      ),
    ],
  }),

  foreground: () => {
    const flowers = [
      [44, 80, 2],
      [74, 96, 1.5],
      [22, 101, 1.3],
      [100, 88, 0.8],
      [126, 99, 0.9],
      [152, 86, 0.55],
    ] as const;
    return {
      sky: 'lagoon',
      horizonY: 46,
      sun: { x: 130, altitudeDeg: 3.5, radius: 5.5 },
      layers: [
        drawClouds('horizon', [60, 16, 50]),
        fillPath(['far', 'lowerSky'], traceRidge([34, 26, 36, 32, 43, 38, 33], 62)),
        fillPath(['middle', 'far'], traceHills([50, 55, 58, 50], 76)),
        fillPath(['near', 'ground'], traceHills([68, 64, 70])),
        fillPath('middle', traceGrass([0, 92, 180, 28])),
        drawShape('far', 'M-.4 0Q2 16-1 44H0Q3 16 .4 0z', ...flowers),
        drawShape(['sun', 'lowerSky'], FLOWER_PETALS, ...flowers),
        drawShape('vermilion', traceEllipse(0, 0, 1.6), ...flowers),
        drawGuide(traceEllipse(44, 80, 17)),
      ],
    };
  },

  'negative-space': () => ({
    sky: 'rose',
    horizonY: 102,
    sun: NO_SUN,
    layers: [
      fillPath(['lowerSky', 'upperSky'], traceBand(102)),
      fillPath('horizon', traceStreak(20, 107.5, 30, 0.8), 0.7),
      drawShape('near', SAILBOAT, [34, 107, -0.95]),
      drawArrow('M48 96h44', 'M88.5 93l3.5 3-3.5 3', 'near'),
    ],
  }),

  'human-scale': () => ({
    sky: 'pastel',
    horizonY: 84,
    sun: NO_SUN,
    layers: [
      fillPath(['haze', 'lowerSky'], traceRidge([52, 36, 56, 60, 50, 30, 46], 96)),
      fillPath(
        ['zenith', 'lowerSky'],
        traceRock('0,96 30,62 48,50 74,10 90,26 100,22 126,60 180,94 180,104 0,104', 0.9),
      ),
      fillPath(['litWhite', 'clear'], traceRock('74,10 90,26 100,22 126,60 104,76 84,52 82,32', 0.9), 0.85),
      fillPath(['clear', 'litWhite'], traceBand(70, 104)),
      fillPath('litWhite', traceBand(103.5)),
      drawClouds('litWhite', [44, 72, 70], [144, 64, 50]),
      fillPath('ground', traceRock('0,116 50,113 96,106 116,96 132,96 150,102 180,100 180,120 0,120')),
      drawShape('ground', PERSON, [123, 96.3, 0.45]),
      drawGuide(traceEllipse(123, 91, 9), 'near'),
    ],
  }),
} satisfies Record<string, SceneFactory>;
