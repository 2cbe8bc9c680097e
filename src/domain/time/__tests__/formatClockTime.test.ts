import { formatClockRange, formatClockTime, formatDayOffset } from '../formatClockTime';

const CLOCK_24_HOUR = { timeZone: 'Asia/Kathmandu', uses24HourClock: true };
const CLOCK_12_HOUR = { ...CLOCK_24_HOUR, uses24HourClock: false };

function parseLocalTime(isoTime) {
  return Date.parse(`2027-10-12T${isoTime}+05:45`);
}

describe('formatClockTime', () => {
  it.each([
    ['18:27:29', '18:27'],
    ['18:27:30', '18:28'],
    ['23:59:45', '00:00'],
  ])('rounds %s to %s', (isoTime, expectedText) => {
    expect(formatClockTime(parseLocalTime(isoTime), CLOCK_24_HOUR)).toBe(expectedText);
  });

  it('follows a 12-hour clock', () => {
    expect(formatClockTime(parseLocalTime('00:04:00'), CLOCK_12_HOUR)).toBe('12:04 AM');
  });
});

describe('formatClockRange', () => {
  it.each([
    ['18:27:00', '19:19:00', '6:27–7:19 PM'],
    ['09:33:00', '13:38:00', '9:33 AM–1:38 PM'],
  ])('writes %s to %s as %s', (startTime, endTime, expectedText) => {
    expect(
      formatClockRange({ startMs: parseLocalTime(startTime), endMs: parseLocalTime(endTime) }, CLOCK_12_HOUR),
    ).toBe(expectedText);
  });
});

describe('formatDayOffset', () => {
  it.each([
    ['23:59:29', '2027-10-12', null],
    ['23:59:30', '2027-10-12', '+1 day'],
    ['23:10:00', '2027-10-13', '−1 day'],
  ])('marks %s on 12 October, shown under %s, as %s', (isoTime, isoDate, expectedText) => {
    expect(formatDayOffset(parseLocalTime(isoTime), isoDate, CLOCK_24_HOUR.timeZone)).toBe(expectedText);
  });
});
