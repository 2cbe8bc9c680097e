import { addDays, getLocalDayInterval, getLocalIsoDate } from '../isoDate';
import { HOUR_MS } from '../units';

describe('getLocalIsoDate', () => {
  it('is the previous date west of Greenwich after the UTC date has advanced', () => {
    expect(getLocalIsoDate(Date.parse('2019-05-04T00:20:00Z'), 'America/Chicago')).toBe('2019-05-03');
  });

  it('is the next date east of Greenwich before the UTC date has advanced', () => {
    expect(getLocalIsoDate(Date.parse('2020-10-08T21:41:00Z'), 'Europe/Moscow')).toBe('2020-10-09');
  });

  it('uses the system zone for a zone name that the platform rejects', () => {
    expect(getLocalIsoDate(new Date(2027, 9, 12, 23, 59).getTime(), 'Mars/Olympus')).toBe('2027-10-12');
  });
});

describe('addDays', () => {
  it('counts the leap day', () => {
    expect(addDays('2028-03-01', -1)).toBe('2028-02-29');
  });
});

describe('getLocalDayInterval', () => {
  it.each([
    ['2027-03-28', 23],
    ['2027-10-31', 25],
  ])('gives %s in London %d hours', (isoDate, expectedHours) => {
    const { startMs, endMs } = getLocalDayInterval(isoDate, 'Europe/London');

    expect(endMs - startMs).toBe(expectedHours * HOUR_MS);
  });
});
