import { LISBON, REINE, TROMSO } from '../../../../dev/sample-data/locations';
import { createLightTimeline } from '../../light-times/lightTimeline';
import { resolveSunDays } from '../../solar';
import { addDays } from '../../time/isoDate';
import { countDaysInMonth, getMonthStart } from '../calendarDates';
import { buildMonthShareText, listMonthRows } from '../monthTable';

// Expected times are from astronomy-engine.

function createLightMonth(location, firstIsoDate) {
  const sunDays = resolveSunDays(location, addDays(firstIsoDate, -1), countDaysInMonth(firstIsoDate) + 2, {});
  const clockFormat = { timeZone: location.timeZone, uses24HourClock: true };
  return { firstIsoDate, timeline: createLightTimeline(location, sunDays), clockFormat };
}

function findRow(location, isoDate, half = 'evening') {
  return listMonthRows(createLightMonth(location, getMonthStart(isoDate)), half).find(
    (row) => row.isoDate === isoDate,
  );
}

describe('listMonthRows', () => {
  it('has one row for each day of a leap February', () => {
    expect(listMonthRows(createLightMonth(LISBON, '2028-02-01'), 'evening')).toHaveLength(29);
  });

  it.each([
    ['morning', 'Blue hour 07:16–07:26 · Golden hour 07:26–08:18 · Sunrise 07:42'],
    ['evening', 'Golden hour 18:27–19:19 · Sunset 19:03 · Blue hour 19:19–19:30'],
  ])('orders the %s columns by time', (half, expectedDescription) => {
    expect(findRow(LISBON, '2027-10-12', half).description).toBe(expectedDescription);
  });

  it('marks only the date of a clock change', () => {
    const rows = listMonthRows(createLightMonth(LISBON, '2027-10-01'), 'evening');

    expect(rows.filter((row) => row.clockChange)).toMatchObject([
      { isoDate: '2027-10-31', clockChange: 'Clocks go back 1 h' },
    ]);
  });

  it('marks a sunset after midnight', () => {
    expect(findRow(TROMSO, '2027-05-17').description).toContain('Sunset 00:19 (+1 day)');
  });

  it('keeps golden hour in a polar day', () => {
    expect(findRow(REINE, '2027-06-21').description).toBe(
      'Golden hour 22:29–03:50 (ends +1 day) · Sunset None (polar day) · Blue hour None',
    );
  });
});

describe('buildMonthShareText', () => {
  it('gives both offsets of a month with a clock change', () => {
    const text = buildMonthShareText(LISBON, createLightMonth(LISBON, '2027-10-01'), 'evening');

    expect(text).toContain('Time zone: Europe/Lisbon (UTC+1, then UTC+0)');
  });
});
