import {
  LISBON,
  LONDON,
  NORTH_POLE,
  REINE,
  REYKJAVIK,
  SVALBARD,
  TROMSO,
} from '../../../../dev/sample-data/locations';
import { createLightDay } from '../../../../test/support/createLightDay';
import { computeDirectSun } from '../../ridge/directSun';
import { MINUTE_MS } from '../../time/units';
import { describeLeadTime, listLightTimeRows } from '../lightTimeRows';
import { joinTimeText } from '../timeText';

// Expected times are from astronomy-engine.

function listRowTexts(location, isoDate, half) {
  const day = createLightDay(location, isoDate);
  return listLightTimeRows(day, half, computeDirectSun(location, day.sunDay)).map(
    ({ title, time, detail }) => `${title}: ${joinTimeText(time)}, ${detail}`,
  );
}

describe('listLightTimeRows', () => {
  it('lists an ordinary evening', () => {
    expect(listRowTexts(LISBON, '2027-10-12', 'evening')).toEqual([
      'Golden hour: 18:27–19:19, 52 min',
      'Sunset: 19:03, 261° W',
      'Civil twilight: 19:03–19:30, 27 min',
      'Blue hour: 19:19–19:30, 11 min',
      'Nautical twilight: 19:30–20:00, 30 min',
      'Astronomical twilight: 20:00–20:31, 31 min',
      'Night: 20:31–06:15 (ends 13 Oct), 9 h 44 min',
    ]);
  });

  it('lists an ordinary morning', () => {
    expect(listRowTexts(LISBON, '2027-10-12', 'morning')).toEqual([
      'Night: 20:33–06:14 (starts 11 Oct), 9 h 41 min',
      'Astronomical twilight: 06:14–06:45, 31 min',
      'Nautical twilight: 06:45–07:16, 31 min',
      'Blue hour: 07:16–07:26, 10 min',
      'Civil twilight: 07:16–07:42, 26 min',
      'Golden hour: 07:26–08:18, 52 min',
      'Sunrise: 07:42, 99° E',
    ]);
  });

  it.each(['morning', 'evening'])('lists a golden hour that spans noon in the %s', (half) => {
    expect(listRowTexts(REINE, '2027-12-21', half)).toContain('Golden hour: 10:06–14:05, 3 h 59 min');
  });

  it('runs civil twilight from sunset to sunrise in a white night', () => {
    expect(listRowTexts(REYKJAVIK, '2027-06-21', 'evening')).toContain(
      'Civil twilight: 00:04–02:55 (+1 day), 2 h 51 min',
    );
  });

  it.each([
    ['Night: None (next 22 Jul), Sun stays above −18°', LONDON, '2027-06-21', 'evening'],
    ['Blue hour: None (next 14 Jul), Sun stays above −4°', REYKJAVIK, '2027-06-21', 'evening'],
    ['Golden hour: None (next 3 Aug), Sun stays above 6°', SVALBARD, '2027-06-21', 'evening'],
    ['Golden hour: None (next 6 Feb), Sun stays below −4°', SVALBARD, '2027-12-21', 'morning'],
    ['Civil twilight: None (next 18 Jul), Sun stays up', REINE, '2027-06-21', 'evening'],
    ['Sunrise: None (next 18 Jul), Sun stays up', REINE, '2027-06-21', 'morning'],
    ['Sunset: None (next 3 Jan), Sun stays down', REINE, '2027-12-21', 'evening'],
    ['Sunset: None (next 27 Jul), Sun stays up', TROMSO, '2027-05-18', 'evening'],
  ])('gives the reason and the next date in "%s"', (expectedText, location, isoDate, half) => {
    expect(listRowTexts(location, isoDate, half)).toContain(expectedText);
  });

  // At the pole the altitude changes by 0.005° in 18 minutes, so the minute is not compared.
  it.each([
    ['2027-03-10', /^Golden hour: From 17:\d\d \(until 5 Apr\), 25 days$/],
    ['2027-03-25', /^Golden hour: All day \(until 5 Apr\), 25 days$/],
    ['2027-04-05', /^Golden hour: Until 06:\d\d \(since 10 Mar\), 25 days$/],
  ])('describes the part of a multi-day golden hour that is on %s', (isoDate, expectedPattern) => {
    const rowTexts = ['morning', 'evening'].flatMap((half) => listRowTexts(NORTH_POLE, isoDate, half));

    expect(rowTexts).toContainEqual(expect.stringMatching(expectedPattern));
  });

  it.each([
    [10, 0],
    [3, 1],
  ])('keeps time order with a %d° western ridge at index %d', (westRidgeDeg, expectedIndex) => {
    expect(listRowTexts({ ...LISBON, westRidgeDeg }, '2027-10-12', 'evening')[expectedIndex]).toMatch(
      /^Last direct sun/,
    );
  });
});

describe('describeLeadTime', () => {
  it.each([
    [121, null],
    [48, 'in 48 min'],
    [0, null],
  ])('describes an instant %d minutes ahead as %p', (leadMinutes, expectedText) => {
    expect(describeLeadTime({ kind: 'instant', timestampMs: leadMinutes * MINUTE_MS }, 0)).toBe(expectedText);
  });

  it.each([
    [9, null],
    [25.9, 'ends in 5 min'],
    [30, null],
  ])('describes a period from minute 10 to 30, at minute %d, as %p', (nowMinutes, expectedText) => {
    const interval = { startMs: 10 * MINUTE_MS, endMs: 30 * MINUTE_MS };

    expect(describeLeadTime({ kind: 'period', interval }, nowMinutes * MINUTE_MS)).toBe(expectedText);
  });
});
