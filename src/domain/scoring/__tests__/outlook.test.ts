import { LISBON, REYKJAVIK, SVALBARD, TROMSO } from '../../../../dev/sample-data/locations';
import { createForecast } from '../../../../test/support/weatherFixtures';
import { describeOutlookDay, formatOutlookDayName, formatOutlookTime } from '../describeOutlookDay';
import { findNextOutlookDay, getOutlookDay, isUncertainDay, listOutlookDays } from '../outlook';

function createSource(location, forecast = null, event = 'sunset') {
  return { location, event, forecast, remoteByKey: {} };
}

describe('listOutlookDays', () => {
  it('gives the days beyond the forecast no score', () => {
    const days = listOutlookDays(
      createSource(LISBON, createForecast('2027-10-12T00:00:00Z', 48)),
      '2027-10-12',
    );

    expect(days.map(({ status }) => status)).toEqual(['scored', 'scored', ...Array(5).fill('no-data')]);
  });

  it.each([
    ['2027-10-12T12:00:00Z', '2027-10-16'],
    ['2027-10-11T12:00:00Z', '2027-10-15'],
  ])('marks a forecast fetched at %s as less certain from %s', (fetchInstant, expectedIsoDate) => {
    const days = listOutlookDays(createSource(LISBON, createForecast(fetchInstant, 240)), '2027-10-12');

    expect(days.find(isUncertainDay).isoDate).toBe(expectedIsoDate);
  });

  it('gives polar day no score although the forecast covers it', () => {
    const days = listOutlookDays(
      createSource(SVALBARD, createForecast('2027-06-21T00:00:00Z', 240)),
      '2027-06-21',
    );

    expect(days).toEqual(
      Array(7).fill(expect.objectContaining({ status: 'no-event', polarState: 'polar-day' })),
    );
  });
});

describe('findNextOutlookDay', () => {
  it.each([
    ['today before sunset', LISBON, '2027-10-12T19:00:00+01:00', '2027-10-12'],
    ['tomorrow after sunset', LISBON, '2027-10-12T19:05:00+01:00', '2027-10-13'],
    ['yesterday before its sunset at 00:04', REYKJAVIK, '2014-06-22T00:01:00Z', '2014-06-21'],
    ['today after the sunset at 00:04', REYKJAVIK, '2014-06-22T00:06:00Z', '2014-06-22'],
    ['today in polar day', SVALBARD, '2027-06-21T12:00:00Z', '2027-06-21'],
  ])('returns %s', (_title, location, isoInstant, expectedIsoDate) => {
    expect(findNextOutlookDay(createSource(location), Date.parse(isoInstant)).isoDate).toBe(expectedIsoDate);
  });
});

describe('formatOutlookTime', () => {
  it('names the one day on which the sun rises and does not set', () => {
    const clockFormat = { timeZone: TROMSO.timeZone, uses24HourClock: true };

    const texts = listOutlookDays(createSource(TROMSO), '2027-05-15').map((day) =>
      formatOutlookTime(day, clockFormat),
    );

    expect(texts.join(', ')).toMatch(/00:\d\d \+1 day, Midnight sun, Polar day/);
  });
});

describe('formatOutlookDayName', () => {
  it.each([
    ['00:01', 'Tonight'],
    ['00:06', 'Yesterday'],
  ])('names, at %s, the day of the 00:04 sunset "%s"', (isoTime, expectedName) => {
    const day = getOutlookDay(createSource(REYKJAVIK), '2014-06-21');

    expect(formatOutlookDayName(day, REYKJAVIK.timeZone, Date.parse(`2014-06-22T${isoTime}Z`))).toBe(
      expectedName,
    );
  });
});

describe('describeOutlookDay', () => {
  it('gives the first sunset after the midnight sun south of the Arctic Circle', () => {
    const kuusamo = { latitude: 65.96, longitude: 29.19, timeZone: 'Europe/Helsinki' };
    const nowMs = Date.parse('2015-06-16T12:00:00Z');
    const day = findNextOutlookDay(createSource(kuusamo), nowMs);

    const { summary } = describeOutlookDay(
      day,
      kuusamo,
      { timeZone: kuusamo.timeZone, uses24HourClock: true },
      nowMs,
    );

    expect(summary).toMatch(/^The next sunset is on (Tue 30 Jun|Wed 1 Jul) at/);
  });
});
