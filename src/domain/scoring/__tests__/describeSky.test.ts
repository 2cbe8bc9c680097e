import { createWeatherSample } from '../../../../test/support/weatherFixtures';
import { explainFactor, formatFactorPoints, summarizeSky } from '../describeSky';
import { computeSkyScore } from '../skyScore';

describe('summarizeSky', () => {
  it.each([
    ['High cloud over an open horizon.', {}],
    ['Mid cloud over an open horizon.', { cloudMidPercent: 35, cloudHighPercent: 5 }],
    ['High cloud adds colour, but low cloud may hide the sun.', { cloudLowPercent: 30 }],
    ['High cloud adds colour, but damp air dulls the glow.', { cloudLowPercent: 30, humidityPercent: 90 }],
    ['Low cloud shuts out the sun.', { cloudLowPercent: 90 }],
    ['Mist veils the horizon.', { cloudHighPercent: 100, visibilityMeters: 2000 }],
    ['A sheet of cloud leaves little room for colour.', { cloudHighPercent: 100 }],
    ['A clear sky, with little cloud to catch the colour.', { cloudMidPercent: 0, cloudHighPercent: 0 }],
  ])('returns "%s"', (expectedSentence, overrides) => {
    expect(summarizeSky(computeSkyScore(createWeatherSample(overrides)), 'sunset')).toBe(expectedSentence);
  });
});

describe('explainFactor', () => {
  it.each([
    ['catches the first colour', {}],
    ['nothing to light up', { cloudHighPercent: 0 }],
    ['too little to add much', { cloudMidPercent: 35, cloudHighPercent: 5 }],
    ['sky too covered to glow', { cloudHighPercent: 95 }],
    ['may glow in the gaps', { cloudLowPercent: 90 }],
    ['hidden by low cloud', { cloudLowPercent: 100 }],
  ])('explains high cloud at sunrise as "%s"', (expectedText, overrides) => {
    const { factors, weather } = computeSkyScore(createWeatherSample(overrides));

    expect(explainFactor(factors[0], weather, 'sunrise')).toBe(expectedText);
  });
});

describe('formatFactorPoints', () => {
  it.each([
    [18.75, 'helps', 'Helps +19'],
    [-5, 'hurts', 'Hurts −5'],
    [-4.96, 'neutral', '−4.9'],
    [-4, 'neutral', '−4'],
    [-0.4, 'neutral', 'No effect'],
  ])('formats %d points with the effect "%s" as "%s"', (points, effect, expectedText) => {
    expect(formatFactorPoints({ points, effect })).toBe(expectedText);
  });
});
