import {
  drawClouds,
  drawGlitter,
  drawSea,
  drawShape,
  drawWithReflection,
  fillPath,
  strokePath,
} from '../layers';
import { traceBand, traceBoxes, traceEllipse, traceRipples, traceRock, traceStreak } from '../paths';
import type { SceneFactory } from '../scene';
import { BIRD, LIGHTHOUSE, LIGHTHOUSE_LAMP, PERSON, SAILBOAT } from '../shapes';

export const SEA_SCENES = {
  oia: () => ({
    sky: 'sunset',
    horizonY: 62,
    sun: { x: 116, altitudeDeg: 0.6, radius: 7 },
    layers: [
      drawClouds('lowerSky', [96, 26, 50], [152, 38, 40], [24, 18, 36]),
      fillPath('far', traceRock('134,63 148,56 164,54 180,57 180,63')),
      drawSea(62),
      drawGlitter(116, 63, 26),
      drawShape('ground', SAILBOAT, [131, 73, 0.5]),
      fillPath(['near', 'ground'], traceRock('0,48 44,51 66,56 86,70 101,83 112,104 128,120 0,120')),
      fillPath(
        ['shadedWhite', 'middle'],
        traceBoxes(
          [4, 43, 15, 10],
          [23, 46, 13, 10],
          [38, 50, 12, 9],
          [14, 57, 16, 9],
          [62, 54, 11, 9],
          [34, 62, 15, 10],
          [52, 61, 14, 9],
          [44, 73, 14, 9],
          [62, 72, 16, 10],
          [84, 74, 12, 9],
        ),
      ),
      fillPath(
        ['litWhite', 'shadedWhite'],
        `M51 57l1-15h8l1 15zM71 74V61h14v13z${traceBoxes([15, 43, 4, 9], [32, 46, 4, 9], [45, 62, 4, 9], [62, 61, 4, 8], [69, 54, 4, 7], [54, 73, 4, 8], [92, 74, 4, 8])}`,
      ),
      fillPath(['cobalt', 'zenith'], 'M71.5 61a6.5 7 0 0 1 13 0z'),
      strokePath('litWhite', 'M78 54v-4m-1.3 1.4h2.6', 0.6),
      fillPath('ground', 'M51 42l5-5.5 5 5.5z'),
      strokePath('ground', 'M50 38l20 6M57 51l6-20M55 32l10 18M51 46l18-10', 0.45),
      fillPath(
        'lamp',
        traceBoxes(
          [8, 46, 1.6, 2.4],
          [26, 49, 1.6, 2.4],
          [42, 53, 1.6, 2.4],
          [20, 60, 1.6, 2.4],
          [39, 65, 1.6, 2.4],
          [56, 64, 1.6, 2.4],
          [48, 76, 1.6, 2.4],
          [66, 76, 1.6, 2.4],
          [87, 77, 1.6, 2.4],
        ),
      ),
      fillPath('middle', 'M74 68v-3a1 1 0 0 1 2 0v3zM80 68v-3a1 1 0 0 1 2 0v3zM55 56v-3a1 1 0 0 1 2 0v3z'),
    ],
  }),

  'peggys-cove': () => ({
    sky: 'storm',
    horizonY: 72,
    sun: { x: 62, altitudeDeg: 0.2, radius: 6 },
    layers: [
      drawClouds('lowerSky', [56, 12, 60], [146, 32, 60]),
      drawClouds('horizon', [48, 52, 44], [138, 58, 40]),
      drawSea(72),
      drawGlitter(62, 73, 14),
      fillPath('lamp', 'M100 32L0 20v24z', 0.16),
      drawShape(['litWhite', 'shadedWhite'], LIGHTHOUSE, [100, 72, 1.25]),
      drawShape('vermilion', 'M0-39.3l4 4.8h-.9v5h-6.2v-5H-4z', [100, 72, 1.25]),
      drawShape('lamp', LIGHTHOUSE_LAMP, [100, 72, 1.25]),
      fillPath('near', traceBoxes([99.2, 43, 1.6, 2.6], [99.2, 52, 1.6, 2.6], [99.2, 61, 1.6, 2.6])),
      fillPath(['haze', 'near'], 'M66 88q4-10 16-11 4-7 18-7t22 4q14-2 24 4 20-3 34 3v20H66z'),
      fillPath(['far', 'ground'], 'M0 98q14-10 38-8 10-7 30-4 14-7 34-2 20-6 38 2 22-3 40 4v30H0z'),
      fillPath('ground', 'M0 108q30-12 62-6 30-10 60-3 30-4 58 4v17H0z'),
      fillPath('horizon', traceStreak(104, 88, 26, 1.6), 0.7),
    ],
  }),

  'cliffs-of-moher': () => ({
    sky: 'golden',
    horizonY: 62,
    sun: { x: 126, altitudeDeg: 1, radius: 6 },
    layers: [
      drawClouds('lowerSky', [104, 26, 52], [156, 38, 36]),
      drawSea(62),
      drawGlitter(126, 63, 26),
      fillPath(['haze', 'far'], traceRock('60,48 96,51 111,53 112,60 116,66 60,66')),
      fillPath(['far', 'middle'], traceRock('40,43 80,45 96,48 97,62 102,73 40,73')),
      fillPath(['middle', 'near'], traceRock('20,38 62,39 80,42 81,62 87,83 20,83')),
      fillPath(
        'litWhite',
        traceStreak(110, 66.5, 18, 1) +
          traceStreak(96, 73.5, 24, 1.2) +
          traceStreak(82, 83.5, 30, 1.5) +
          traceStreak(105, 85, 18, 1.3),
        0.6,
      ),
      fillPath('near', traceRock('100,85 102,72 104,65 107,71 109,85')),
      fillPath(['near', 'ground'], traceRock('0,33 44,34 62,36 64,62 69,92 84,120 0,120')),
      fillPath('near', 'M49 35V24h1.3v1.2h1.2V24h1.3v1.2H54V24h1.3v5H58v7z'),
      strokePath('lowerSky', 'M48 46l13 1M40 55l22 1M50 66l13 1M68 52l11 .5M70 61l9 .5M85 56h10', 0.4, 0.3),
      drawShape('near', BIRD, [98, 36, 0.6], [108, 41, 0.4]),
    ],
  }),

  'twelve-apostles': () => ({
    sky: 'lagoon',
    horizonY: 62,
    sun: { x: 76, altitudeDeg: 1.2, radius: 6 },
    layers: [
      drawClouds('horizon', [64, 30, 50], [128, 22, 44]),
      drawSea(62),
      drawGlitter(76, 63, 20),
      fillPath(
        'haze',
        traceRock('106,66 108,52 130,50 180,49 180,66') +
          traceRock('96,65 98,54 101,53 103,65') +
          traceRock('48,66 50,58 53,57 55,66'),
      ),
      fillPath(
        ['far', 'middle'],
        traceRock('116,75 120,47 140,44 180,43 180,75') + traceRock('58,74 60,56 63,48 67,54 69,74'),
      ),
      fillPath(['haze', 'near'], 'M180 73h-62q10 7-4 12t-6 13-26 22h98z'),
      fillPath(
        'litWhite',
        traceStreak(114, 79, 22, 1.6) + traceStreak(100, 92, 30, 2.2) + traceStreak(98, 104, 36, 2.6),
        0.55,
      ),
      fillPath('litWhite', traceStreak(63, 74.5, 22, 1.3) + traceStreak(91, 85, 32, 2), 0.7),
      fillPath(
        ['middle', 'ground'],
        traceRock('82,85 85,64 86,48 91,39 96,45 97,62 101,85', 0.9) +
          traceRock('124,120 130,80 133,42 152,37 180,36 180,120', 0.9),
      ),
    ],
  }),

  bloubergstrand: () => ({
    sky: 'rose',
    horizonY: 68,
    sun: { x: 156, altitudeDeg: 0.6, radius: 7 },
    layers: [
      drawClouds('horizon', [70, 24, 54], [134, 34, 40]),
      drawWithReflection(
        68,
        fillPath('haze', traceRock('0,68 14,61 34,58 70,60 124,57 146,68')),
        fillPath(
          ['near', 'far'],
          traceRock(
            '24,68 44,57 56,43 63,49 68,47 71,41 106,41 109,47 118,58 123,55 127,48 130,55 144,68',
            0.45,
          ),
        ),
      ),
      fillPath('litWhite', traceStreak(86, 42, 44, 3.6) + traceStreak(70, 46, 26, 2), 0.9),
      fillPath('lamp', traceRipples([60, 65.5, 60, 2], 5), 0.7),
      fillPath('middle', traceBand(68, 72), 0.7),
      strokePath('litWhite', 'M0 76q20-4 44-1t46 0 44 1 46-2', 1, 0.7),
      fillPath(['near', 'ground'], 'M0 92q40 10 84 8t96 6v14H0z'),
      strokePath('litWhite', 'M0 92q40 10 84 8t96 6', 0.8, 0.35),
    ],
  }),

  'north-cape': () => ({
    sky: 'lagoon',
    horizonY: 76,
    sun: { x: 118, altitudeDeg: 2, radius: 6.5 },
    layers: [
      drawClouds('horizon', [126, 46, 46], [40, 28, 44]),
      drawSea(76),
      drawGlitter(118, 77, 24),
      fillPath(['near', 'ground'], traceRock('0,61 52,64 94,64 98,74 97,86 104,102 108,120 0,120', 0.8)),
      fillPath('near', 'M62 64.5V62h4v-2h5l2-8h2l2 8h5v2h4v2.5z'),
      strokePath(
        'ground',
        `${traceEllipse(74, 41, 12)}M79.5 27.5l-11 27M78.5 30Q66 37 69.5 52M78.5 30Q82 45 69.5 52M63 36.5l22 9M67.5 31l18.3 7.5M62.3 43.5l18.2 7.5`,
        0.8,
      ),
      drawShape('ground', PERSON, [90, 64.2, 0.4], [55, 64.2, 0.4]),
    ],
  }),
} satisfies Record<string, SceneFactory>;
