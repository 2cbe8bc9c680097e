import { LISBON, NORTH_POLE } from '../../../../dev/sample-data/locations';
import { createLightDay } from '../../../../test/support/createLightDay';
import { buildDayShareText } from '../shareText';

function listSharedLines(location, options?) {
  const day = createLightDay(location, '2027-10-12', options);
  return buildDayShareText(location, day, { first: null, last: null }).split('\n');
}

describe('buildDayShareText', () => {
  it('starts with the date, location and zone', () => {
    expect(listSharedLines(LISBON).slice(0, 4)).toEqual([
      'Light times for Tuesday 12 October 2027',
      'Miradouro da Graça',
      '38.7160° N, 9.1310° W',
      'Time zone: Europe/Lisbon (UTC+1)',
    ]);
  });

  it('gives the position of the phone to 2 decimals only', () => {
    const [, locationLine, nextLine] = listSharedLines({ ...LISBON, source: 'position' });

    expect([locationLine, nextLine]).toEqual(['Near 38.72° N, 9.13° W', 'Time zone: Europe/Lisbon (UTC+1)']);
  });

  it('lists both halves of the day', () => {
    expect(listSharedLines(LISBON).filter((line) => /^(Morning|Evening|Golden)/.test(line))).toEqual([
      'Morning',
      'Golden hour: 07:26–08:18 · 52 min',
      'Evening',
      'Golden hour: 18:27–19:19 · 52 min',
    ]);
  });

  it('follows a 12-hour clock', () => {
    expect(listSharedLines(LISBON, { uses24HourClock: false })).toContain('Blue hour: 7:19–7:30 PM · 11 min');
  });

  it('does not repeat coordinates that are also the name', () => {
    const name = '38.7160° N, 9.1310° W';

    expect(listSharedLines({ ...LISBON, name }).filter((line) => line === name)).toHaveLength(1);
  });

  it('gives only the offset of a nautical zone', () => {
    expect(listSharedLines({ ...NORTH_POLE, timeZone: 'Etc/GMT+2' })).toContain('Time zone: UTC-2');
  });
});
