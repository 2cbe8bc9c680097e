import { LISBON, LISBON_EVENING, NORTH_POLE } from '../../../../dev/sample-data/locations';
import { computeReferencePosition, findReferenceCrossings } from '../../../../test/support/referenceSun';
import { RADIANS_PER_DEGREE } from '../../math/angles';
import { HOUR_MS, MINUTE_MS } from '../../time/units';
import { estimateLight, estimateLightAt, findOneStopChange } from '../lightEstimate';

const POLAR_NOON_MS = Date.parse('2027-06-21T12:00Z');

/** Returns a forecast with one of `cloudPercents` an hour from `POLAR_NOON_MS`. */
function createCloudForecast(...cloudPercents: (number | null)[]) {
  return {
    hourly: cloudPercents.map((cloudTotalPercent, index) => ({
      timestampMs: POLAR_NOON_MS + index * HOUR_MS,
      cloudTotalPercent,
    })),
  };
}

describe('estimateLight', () => {
  it('is 128,000 × sin(altitude) under a clear sky', () => {
    expect(estimateLight(30, 0).lux).toBeCloseTo(64_000);
  });

  it('multiplies sunlight by 1 − 0.75 × cloud³', () => {
    expect(estimateLight(30, 50).lux).toBeCloseTo(58_000);
  });

  it('applies the same cloud factor to twilight', () => {
    expect(estimateLight(-6, 100).lux).toBeCloseTo(3.41 / 4);
  });

  it('has no sunlight below the horizon', () => {
    expect(estimateLight(-0.1, 0).sunlightLux).toBe(0);
  });

  it('interpolates twilight logarithmically', () => {
    expect(estimateLight(-5.5, 0).lux).toBeCloseTo(Math.sqrt(3.41 * 10.4));
  });

  it('is constant below −18°', () => {
    expect(estimateLight(-60, 0).lux).toBe(0.000645);
  });

  it.each([
    [0.5, 'sunlight'],
    [0.3, 'twilight'],
    [-18, 'twilight'],
    [-18.1, 'night'],
  ])('names the light at %d° "%s"', (altitudeDeg, expectedSource) => {
    expect(estimateLight(altitudeDeg, 0).source).toBe(expectedSource);
  });
});

describe('estimateLightAt', () => {
  const instantMs = POLAR_NOON_MS + 30 * MINUTE_MS;

  it('interpolates the cloud cover to the instant', () => {
    expect(estimateLightAt(NORTH_POLE, createCloudForecast(0, 100), instantMs).cloudLoss).toBeCloseTo(
      0.75 / 8,
    );
  });

  it.each([
    ['without a forecast', null],
    ['beyond the forecast', createCloudForecast(100)],
    ['where the forecast has no cloud value', createCloudForecast(100, null)],
  ])('has no cloud loss %s', (_, forecast) => {
    expect(estimateLightAt(NORTH_POLE, forecast, instantMs).cloudLoss).toBeNull();
  });
});

describe('findOneStopChange', () => {
  it('finds the first whole minute at which the evening light has halved', () => {
    const startMs = Date.parse(LISBON_EVENING);
    const sinAltitude = Math.sin(computeReferencePosition(LISBON, startMs).altitudeDeg * RADIANS_PER_DEGREE);
    const halfLightDeg = Math.asin(sinAltitude / 2) / RADIANS_PER_DEGREE;
    const [crossing] = findReferenceCrossings(LISBON, { startMs, endMs: startMs + HOUR_MS }, [halfLightDeg]);
    const expectedDelayMs = Math.ceil((crossing.timestampMs - startMs) / MINUTE_MS) * MINUTE_MS;

    expect(findOneStopChange(LISBON, null, startMs)).toEqual({
      direction: 'darker',
      delayMs: expectedDelayMs,
    });
  });

  it('finds when the morning light has doubled', () => {
    // In blue hour the light doubles every 0.63°, which takes between three and four minutes.
    expect(findOneStopChange(LISBON, null, Date.parse('2027-10-13T07:18+01:00'))).toEqual({
      direction: 'brighter',
      delayMs: 4 * MINUTE_MS,
    });
  });

  it('counts a change in the cloud', () => {
    // Half the light is lost at 87.4% cover, 52.4 minutes into the hour.
    expect(findOneStopChange(NORTH_POLE, createCloudForecast(0, 100), POLAR_NOON_MS)).toEqual({
      direction: 'darker',
      delayMs: 53 * MINUTE_MS,
    });
  });

  it('returns null in steady light', () => {
    expect(findOneStopChange(NORTH_POLE, null, POLAR_NOON_MS)).toBeNull();
  });

  it('does not count the end of an overcast forecast as a change', () => {
    expect(findOneStopChange(NORTH_POLE, createCloudForecast(100, 100), POLAR_NOON_MS)).toBeNull();
  });
});
