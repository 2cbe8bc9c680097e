import { LISBON, REINE, TROMSO } from '../../../../dev/sample-data/locations';
import { getMonthStart } from '../calendarDates';
import { createLightMonth } from '../lightMonth';
import { buildMonthShareText, listMonthRows } from '../monthTable';

// Expected times are from astronomy-engine.

function createComputedMonth(location, firstIsoDate) {
  return createLightMonth(location, firstIsoDate, {}, { timeZone: location.timeZone, uses24HourClock: true });
}

function findRow(location, isoDate, half = 'evening') {
  return listMonthRows(createComputedMonth(location, getMonthStart(isoDate)), half).find(
    (row) => row.isoDate === isoDate,
  );
}

describe('listMonthRows', () => {
  it('has one row for each day of a leap February', () => {
    expect(listMonthRows(createComputedMonth(LISBON, '2028-02-01'), 'evening')).toHaveLength(29);
  });

  it.each([
    ['morning', 'Blue hour 07:16–07:26 · Golden hour 07:26–08:18 · Sunrise 07:42'],
    ['evening', 'Golden hour 18:27–19:19 · Sunset 19:03 · Blue hour 19:19–19:30'],
  ])('orders the %s columns by time', (half, expectedDescription) => {
    expect(findRow(LISBON, '2027-10-12', half).description).toBe(expectedDescription);
  });

  it('marks only the date of a clock change', () => {
    const rows = listMonthRows(createComputedMonth(LISBON, '2027-10-01'), 'evening');

    expect(rows.filter((row) => row.clockChange)).toMatchObject([
      { isoDate: '2027-10-31', clockChange: 'Clocks go back 1 h' },
    ]);
  });

  it('marks a sunset after midnight', () => {
    expect(findRow(TROMSO, '2027-05-17').description).toContain('Sunset 00:19 (+1 day)');
  });

  it('marks the first date without a sunset as polar day', () => {
    expect(findRow(TROMSO, '2027-05-18').description).toContain('Sunset None (polar day)');
  });

  it('keeps golden hour in a polar day', () => {
    expect(findRow(REINE, '2027-06-21').description).toBe(
      'Golden hour 22:29–03:50 (ends 22 Jun) · Sunset None (polar day) · Blue hour None',
    );
  });
});

describe('buildMonthShareText', () => {
  it('gives both offsets of a month with a clock change', () => {
    const text = buildMonthShareText(LISBON, createComputedMonth(LISBON, '2027-10-01'), 'evening');

    expect(text).toContain('Time zone: Europe/Lisbon (UTC+1, then UTC+0)');
  });
});
