import { LISBON, LISBON_EVENING } from '../../../../dev/sample-data/locations';
import { describeLocationTime } from '../describeLocationTime';

const PHONE_CLOCK = { timeZone: 'Europe/Lisbon', uses24HourClock: true };

function describeCaption(fields, positionStatus = 'idle') {
  const location = { ...LISBON, source: 'place', spotId: null, ...fields };
  return describeLocationTime(location, positionStatus, PHONE_CLOCK, Date.parse(LISBON_EVENING));
}

describe('describeLocationTime', () => {
  it('names the source when the UTC offset equals the phone’s', () => {
    expect(describeCaption({ source: 'spot', timeZone: 'Europe/London' })).toBe('Saved spot · London time');
  });

  it('gives a difference that is not a whole number of hours', () => {
    expect(describeCaption({ timeZone: 'Asia/Kathmandu' })).toBe('23:00 Kathmandu time · 4 h 45 min ahead');
  });

  it('names a nautical zone by its UTC offset', () => {
    expect(describeCaption({ timeZone: 'Etc/GMT+2' })).toBe('15:15 UTC-2 time · 3 h behind');
  });

  it('ignores a failed position request while another source is active', () => {
    expect(describeCaption({ source: 'place' }, 'failed')).toBe('Chosen place · Lisbon time');
  });
});
