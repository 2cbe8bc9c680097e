import { createForecast } from '../../../../test/support/weatherFixtures';
import { interpolateWeather } from '../interpolateWeather';

/** Interpolates between samples at 18:00 and 19:00 in a zone whose hours do not fall on UTC hours. */
function interpolateSamples(samples, isoTime) {
  const forecast = createForecast('2027-10-12T18:00:00+05:30', 2, (hourIndex) => samples[hourIndex]);
  return interpolateWeather(forecast, Date.parse(`2027-10-12T${isoTime}:00+05:30`));
}

describe('interpolateWeather', () => {
  it('interpolates an instantaneous value linearly', () => {
    expect(interpolateSamples([{ windSpeedKmh: 20 }, { windSpeedKmh: 60 }], '18:15').windSpeedKmh).toBe(30);
  });

  it.each(['uvIndex', 'precipitationProbabilityPercent'])(
    'takes %s from the sample that ends the hour',
    (field) => {
      expect(interpolateSamples([{ [field]: 2 }, { [field]: 6 }], '18:15')[field]).toBe(6);
    },
  );

  it('returns a null value beside a null sample', () => {
    expect(interpolateSamples([{}, { visibilityMeters: null }], '18:15').visibilityMeters).toBeNull();
  });

  it('returns a sample unchanged at its own time', () => {
    expect(interpolateSamples([{ windSpeedKmh: 20 }, { windSpeedKmh: null }], '18:00').windSpeedKmh).toBe(20);
  });

  it.each(['17:59', '19:01'])('returns null at %s, outside the forecast', (isoTime) => {
    expect(interpolateSamples([{}, {}], isoTime)).toBeNull();
  });
});
