import { drawClouds, drawShape, drawWithReflection, fillPath } from '../layers';
import { traceBand, traceEllipse, traceFoliage, traceGrass, traceHills, traceRock } from '../paths';
import { NO_SUN, type SceneFactory } from '../scene';
import { ACACIA, CAMEL, OAK, PERSON, TRIPOD } from '../shapes';

export const DESERT_SCENES = {
  uluru: () => ({
    sky: 'alpenglow',
    horizonY: 74,
    sun: NO_SUN,
    layers: [
      fillPath('sun', traceEllipse(62, 28, 3.5), 0.9),
      fillPath(['ochre', 'vermilion'], 'M42 75q4-4 6-14 2-9 12-11 12-3 26-2 12-2 26 1 12 1 17 8 4 8 9 18z'),
      fillPath(['clear', 'rust'], 'M42 75q4-4 6-14l3-6h76q5 6 11 20z', 0.7),
      fillPath(
        'rust',
        'M60 52q-5 10-5 23h3q-1-12 2-23zM73 50q-3 12-2 25h3q-2-12-1-25zM84 52q0 12 2 23h2q-3-12-4-23zM98 49q2 14 6 26h4q-7-12-10-26zM112 51q5 10 7 24h3q-3-15-10-24z',
        0.6,
      ),
      fillPath(['rust', 'ground'], traceBand(74)),
      fillPath('near', traceFoliage(90, 75, 94, 0.6)),
      drawShape('ground', OAK, [126, 88, 0.55], [24, 86, 0.45]),
      fillPath('ground', traceGrass([0, 96, 180, 10]) + traceBand(105.5)),
    ],
  }),

  'salar-de-uyuni': () => ({
    sky: 'pastel',
    horizonY: 62,
    sun: { x: 72, altitudeDeg: -0.8, radius: 6 },
    layers: [
      drawWithReflection(
        62,
        drawClouds('horizon', [58, 36, 56], [132, 44, 44]),
        drawClouds('lowerSky', [108, 20, 70], [20, 24, 40]),
        fillPath(
          'haze',
          traceRock('0,62 16,58 30,55 52,62') + traceRock('116,62 134,57 144,53 156,58 180,62'),
        ),
        drawShape('near', PERSON, [104, 62, 0.85]),
        drawShape('near', TRIPOD, [95, 62, -0.85]),
      ),
      fillPath('sun', 'M66.2 62a5.8 5.8 0 0 0 11.6 0z', 0.7),
    ],
  }),

  giza: () => ({
    sky: 'amber',
    horizonY: 76,
    sun: { x: 104, altitudeDeg: 14, radius: 9 },
    layers: [
      fillPath(['far', 'haze'], 'M98 76l32-35 36 35zM34 76l16-17 17 17z'),
      fillPath(['middle', 'far'], 'M130 41l36 35h-26zM50 59l-16 17h11z'),
      fillPath(['middle', 'far'], 'M48 78l38-44 40 44z'),
      fillPath(['near', 'middle'], 'M48 78l38-44-11 44z'),
      fillPath(['lowerSky', 'far'], traceHills([73, 75, 75.5, 74], 96)),
      fillPath(['middle', 'ground'], traceHills([94, 88, 86, 92])),
      drawShape('ground', CAMEL, [92, 87.6, 0.55], [108, 86.8, 0.55], [124, 86.6, 0.55]),
      drawShape('ground', PERSON, [135, 87.4, 0.42]),
      fillPath('ground', traceHills([100, 108, 104])),
    ],
  }),

  'hopi-point': () => ({
    sky: 'ember',
    horizonY: 50,
    sun: { x: 104, altitudeDeg: 0.8, radius: 6 },
    layers: [
      drawClouds('horizon', [64, 24, 46], [142, 30, 40]),
      fillPath(['haze', 'lowerSky'], 'M0 47h52l3 2h66l3-2h56v30H0z'),
      fillPath(
        ['far', 'lowerSky'],
        traceRock(
          '0,54 30,54 33,58 44,62 58,60 61,54 72,54 74,59 90,66 104,64 112,60 114,56 140,56 143,52 180,52 180,90 0,90',
          0.4,
        ),
      ),
      fillPath(
        ['middle', 'haze'],
        traceRock(
          '0,60 46,60 48,66 58,70 66,70 68,75 88,84 102,78 110,73 112,67 124,67 126,62 134,62 137,68 180,70 180,110 0,110',
          0.4,
        ),
      ),
      fillPath(['sun', 'lowerSky'], 'M88 84q9 3 2 7t4 14h7q-14-9-7-13t-5-8z'),
      fillPath(
        ['near', 'ground'],
        traceRock(
          '0,70 44,70 46,79 58,84 64,84 66,92 92,104 116,92 118,84 130,84 133,77 180,77 180,120 0,120',
          0.5,
        ),
      ),
      drawShape('ground', OAK, [152, 80, 0.7]),
    ],
  }),

  'dune-45': () => ({
    sky: 'day',
    horizonY: 84,
    sun: NO_SUN,
    layers: [
      fillPath(['ochre', 'litWhite'], traceHills([66, 74, 70, 60], 86), 0.9),
      fillPath(['ochre', 'vermilion'], 'M0 86Q56 70 104 28q30 22 76 36v22z'),
      fillPath(['rust', 'ground'], 'M104 28q-12 16-2 26t-18 32h96V64q-46-14-76-36z'),
      fillPath(['glow', 'rust'], traceBand(85, 104)),
      drawShape('ground', ACACIA, [64, 87, 0.6]),
      fillPath('rust', 'M64 87l34 1.5-12 1z', 0.6),
      fillPath(['rust', 'ground'], traceHills([96, 94, 98, 95])),
    ],
  }),

  'monument-valley': () => ({
    sky: 'pastel',
    horizonY: 76,
    sun: NO_SUN,
    layers: [
      drawClouds('horizon', [100, 26, 52], [30, 36, 40]),
      fillPath('haze', 'M0 71h20l3 3h60l2-3h22l3 3h40l2-4h28v14H0z'),
      fillPath(
        ['vermilion', 'far'],
        traceRock('92,78 105,68 106,56 107.5,56 108,64 110,63 111,51 121,50 123,66 140,78', 0.4) +
          traceRock('138,80 150,67 152,48 160,45 172,48 174,66 180,71 180,80', 0.4),
      ),
      fillPath(
        ['ochre', 'rust'],
        traceRock('30,84 53,66 55,40 62,38 72,40 74,58 76,59 77,43 79.5,43 81,66 104,84', 0.4),
      ),
      fillPath('rust', 'M55 40l4-1-1 27-12 18H30l23-18zM64 42h1l1 22h-2zM69 44h.8l1 18h-1.5z', 0.55),
      fillPath(['rust', 'ground'], traceHills([79, 82, 78, 79])),
      fillPath(['ochre', 'clear'], 'M112 80q-16 4-4 9t-20 24h20q22-20 6-25-10-4-1-8z', 0.6),
      fillPath('ground', traceRock('0,98 30,96 52,108 130,112 156,102 180,100 180,120 0,120')),
    ],
  }),
} satisfies Record<string, SceneFactory>;
