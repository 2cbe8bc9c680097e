import { LISBON } from '../../../../dev/sample-data/locations';
import { createForecast } from '../../../../test/support/weatherFixtures';
import { formatClockTime } from '../../time/formatClockTime';
import { DAY_MS } from '../../time/units';
import { describeComingUvPeak } from '../describeUv';
import { getUvCategory, listUvHours, selectComingUvHours, selectMiddayUvHours } from '../uvIndex';

const CLOCK_FORMAT = { timeZone: LISBON.timeZone, uses24HourClock: true };
const parseLisbonTime = (isoTime) => Date.parse(`2027-10-12T${isoTime}:00+01:00`);
const listStartTimes = (hours) => hours.map(({ startMs }) => formatClockTime(startMs, CLOCK_FORMAT));

/** The sun is up from 07:42 to 19:03. Each day's index is highest in the 14:00 row and falls by 1.5 an hour. */
function listHoursFrom(isoTime, dailyPeaks = [5, 7]) {
  const forecast = createForecast('2027-10-12T00:00:00+01:00', 48, (hourIndex) => ({
    uvIndex: Math.max(0, dailyPeaks[Math.floor(hourIndex / 24)] - 1.5 * Math.abs((hourIndex % 24) - 14)),
  }));
  const startMs = parseLisbonTime(isoTime);
  return listUvHours(forecast, LISBON, { startMs, endMs: startMs + DAY_MS });
}

describe('getUvCategory', () => {
  it.each([
    [2.4, 'Low'],
    [2.5, 'Moderate'],
    [5, 'Moderate'],
    [6, 'High'],
    [7, 'High'],
    [8, 'Very high'],
    [10, 'Very high'],
    [11, 'Extreme'],
  ])('puts %d in the WHO category %s', (uvIndex, expectedCategory) => {
    expect(getUvCategory(uvIndex)).toBe(expectedCategory);
  });
});

describe('listUvHours', () => {
  it.each(['13:00', '13:45'])('reads the index at %s from the 14:00 row', (isoTime) => {
    expect(listHoursFrom(isoTime)[0]).toMatchObject({ startMs: parseLisbonTime('13:00'), uvIndex: 5 });
  });
});

describe('selectComingUvHours', () => {
  it('reduces the night to one hour', () => {
    expect(listStartTimes(selectComingUvHours(listHoursFrom('17:15'), 5))).toEqual([
      '17:00',
      '18:00',
      '19:00',
      '08:00',
      '09:00',
    ]);
  });

  it('keeps the current hour at night', () => {
    expect(listStartTimes(selectComingUvHours(listHoursFrom('22:30'), 3))).toEqual([
      '22:00',
      '23:00',
      '08:00',
    ]);
  });
});

describe('selectMiddayUvHours', () => {
  it('centres the hours on solar noon', () => {
    const hours = selectMiddayUvHours(listHoursFrom('00:00'), parseLisbonTime('13:23'), 3);

    expect(listStartTimes(hours)).toEqual(['12:00', '13:00', '14:00']);
  });
});

describe('describeComingUvPeak', () => {
  it.each([
    ['03:00', 'Peaks at 5 (moderate) today, 13:00–14:00.'],
    ['12:30', 'Peaks at 5 (moderate) today, 13:00–14:00.'],
    ['14:30', 'It won’t get stronger today.'],
    ['18:15', 'Peaks at 7 (high) tomorrow, 13:00–14:00.'],
    ['22:30', 'Peaks at 7 (high) tomorrow, 13:00–14:00.'],
  ])('says at %s: "%s"', (isoTime, expectedText) => {
    expect(describeComingUvPeak(listHoursFrom(isoTime), '2027-10-12', CLOCK_FORMAT)).toBe(expectedText);
  });

  it('names no peak when every index rounds to 0', () => {
    expect(describeComingUvPeak(listHoursFrom('12:00', [0.4, 0.4]), '2027-10-12', CLOCK_FORMAT)).toBe(
      'It stays at 0 for the next 24 hours.',
    );
  });
});
