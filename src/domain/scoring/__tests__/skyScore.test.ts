import * as fc from 'fast-check';
import clamp from 'lodash/clamp';
import keyBy from 'lodash/keyBy';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

import { PROPERTY_SEED } from '../../../../test/support/arbitraries';
import { createForecast, createWeatherSample } from '../../../../test/support/weatherFixtures';
import { computeSkyScore, computeSkyScoreAt, getScoreLabel } from '../skyScore';

const scoreWeather = (overrides) => computeSkyScore(createWeatherSample(overrides));
const getFactorsById = (overrides) => keyBy(scoreWeather(overrides).factors, 'id');

const percentArbitrary = fc.integer({ min: 0, max: 1000 }).map((permille) => permille / 10);
const skyScoreArbitrary = fc
  .record({
    cloudLowPercent: percentArbitrary,
    cloudMidPercent: percentArbitrary,
    cloudHighPercent: percentArbitrary,
    humidityPercent: fc.option(percentArbitrary),
    visibilityMeters: fc.option(fc.integer({ min: 0, max: 30_000 })),
  })
  .map(scoreWeather);

function assertForEveryScore(assertProperty) {
  fc.assert(fc.property(skyScoreArbitrary, assertProperty), { seed: PROPERTY_SEED, numRuns: 2000 });
}

describe('computeSkyScore', () => {
  it.each([
    [0, 52],
    [15, 65],
    [40, 80],
    [65, 65],
    [100, 50],
  ])('scores %d%% of high cloud in an otherwise clear sky as %d', (cloudHighPercent, expectedScore) => {
    expect(scoreWeather({ cloudLowPercent: 0, cloudMidPercent: 0, cloudHighPercent }).score).toBe(
      expectedScore,
    );
  });

  it('splits the bonus between mid and high cloud by their cover', () => {
    const { midCloud, highCloud } = getFactorsById({ cloudMidPercent: 10, cloudHighPercent: 30 });

    expect([midCloud.points, highCloud.points]).toEqual([7.5, 22.5]);
  });

  it.each([
    [80, 30],
    [90, 15],
    [100, 0],
  ])('leaves, under %d%% of low cloud, %d points of the bonus', (cloudLowPercent, expectedPoints) => {
    const { midCloud, highCloud } = getFactorsById({ cloudLowPercent });

    expect(midCloud.points + highCloud.points).toBe(expectedPoints);
  });

  it.each([
    [85, 76],
    [86, 61],
  ])('scores a humidity of %d%% as %d', (humidityPercent, expectedScore) => {
    expect(scoreWeather({ humidityPercent }).score).toBe(expectedScore);
  });

  it.each([
    [5000, 76],
    [4999, 66],
  ])('scores a visibility of %d m as %d', (visibilityMeters, expectedScore) => {
    expect(scoreWeather({ visibilityMeters }).score).toBe(expectedScore);
  });

  it.each([
    [12, 'neutral'],
    [12.5, 'hurts'],
  ])('marks %d%% of low cloud as "%s"', (cloudLowPercent, expectedEffect) => {
    expect(getFactorsById({ cloudLowPercent }).lowCloud.effect).toBe(expectedEffect);
  });

  it.each(['humidityPercent', 'visibilityMeters'])('gives a null %s no points', (field) => {
    expect(scoreWeather({ [field]: null }).score).toBe(76);
  });

  it.each(['cloudLowPercent', 'cloudMidPercent', 'cloudHighPercent'])(
    'returns null for a null %s',
    (field) => {
      expect(scoreWeather({ [field]: null })).toBeNull();
    },
  );

  it('rounds 79.6 before it chooses the label', () => {
    expect(scoreWeather({ cloudLowPercent: 1 })).toMatchObject({ score: 80, label: 'Vivid' });
  });

  it('is Poor with hurting low cloud at 90%, for every mid and high cover (acceptance check 5)', () => {
    const skyScores = range(101).flatMap((cloudMidPercent) =>
      range(101).map((cloudHighPercent) =>
        scoreWeather({ cloudLowPercent: 90, cloudMidPercent, cloudHighPercent }),
      ),
    );

    const violations = skyScores.filter(
      ({ score, label, factors }) =>
        score >= 30 || label !== 'Poor' || keyBy(factors, 'id').lowCloud.effect !== 'hurts',
    );
    expect(violations).toEqual([]);
  });

  it('always returns an integer from 0 to 100', () => {
    assertForEveryScore(({ score }) => Number.isInteger(score) && score >= 0 && score <= 100);
  });

  it('always equals 50 plus its listed contributions, clamped and rounded', () => {
    assertForEveryScore(
      ({ score, factors }) => Math.abs(score - clamp(50 + sumBy(factors, 'points'), 0, 100)) <= 0.5,
    );
  });

  it('always lists the five factors', () => {
    assertForEveryScore(({ factors }) => {
      expect(factors.map(({ id }) => id)).toEqual([
        'highCloud',
        'midCloud',
        'lowCloud',
        'humidity',
        'visibility',
      ]);
    });
  });

  it('always marks exactly the factors of 5 points or more', () => {
    assertForEveryScore(({ factors }) => {
      expect(factors.filter(({ effect }) => effect === 'helps')).toEqual(
        factors.filter(({ points }) => points >= 5),
      );
      expect(factors.filter(({ effect }) => effect === 'hurts')).toEqual(
        factors.filter(({ points }) => points <= -5),
      );
    });
  });
});

describe('getScoreLabel', () => {
  it.each([
    [29, 'Poor'],
    [30, 'Fair'],
    [59, 'Fair'],
    [60, 'Good'],
    [79, 'Good'],
    [80, 'Vivid'],
  ])('labels %d as %s', (score, expectedLabel) => {
    expect(getScoreLabel(score)).toBe(expectedLabel);
  });
});

describe('computeSkyScoreAt', () => {
  it('scores the weather interpolated to the instant', () => {
    const forecast = createForecast('2027-10-12T18:00:00Z', 2, (hourIndex) => ({
      cloudLowPercent: hourIndex * 100,
    }));

    expect(computeSkyScoreAt(forecast, Date.parse('2027-10-12T18:15:00Z')).score).toBe(70);
  });
});
