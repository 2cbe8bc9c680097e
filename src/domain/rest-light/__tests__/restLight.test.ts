import { LISBON, REYKJAVIK, SVALBARD, TROMSO } from '../../../../dev/sample-data/locations';
import { describeRestLight } from '../describeRestLight';
import { resolveRestLightState } from '../restLightState';

/** On 2020-10-09, sunrise is at 07:00 and sunset at 17:54. */
const TVER_OBLAST = { latitude: 56, longitude: 35, timeZone: 'Europe/Moscow' };
/** Its nights last under an hour just before the midnight sun. */
const KUUSAMO = { latitude: 65.96, longitude: 29.19, timeZone: 'Europe/Helsinki' };
/** Its solar midnight is at about 22:40, so a short night ends on the date on which it began. */
const VORKUTA = { latitude: 67.5, longitude: 64.05, timeZone: 'Europe/Moscow' };

function summarizeAt(location, isoInstant) {
  const nowMs = Date.parse(isoInstant);
  return describeRestLight(resolveRestLightState(location, nowMs, {}), nowMs, {
    timeZone: location.timeZone,
    uses24HourClock: true,
  });
}

describe('Rest Light', () => {
  it('suggests night shift at sunset and warmer settings 60 minutes later', () => {
    expect(summarizeAt(LISBON, '2027-10-12T12:00+01:00').schedule).toMatchObject({
      nightShiftTime: '19:03',
      warmerTime: '20:03',
    });
  });

  it.each([
    ['19:02', 'before-sunset'],
    ['19:03', 'night-shift'],
    ['20:02', 'night-shift'],
    ['20:03', 'warmer'],
  ])('at %s, with sunset at 19:03, is in the %s stage', (clockTime, expectedStage) => {
    expect(summarizeAt(LISBON, `2027-10-12T${clockTime}+01:00`).schedule.stage).toBe(expectedStage);
  });

  describe('after midnight', () => {
    it('stays warmer until sunrise', () => {
      expect(summarizeAt(TVER_OBLAST, '2020-10-09T00:41+03:00')).toMatchObject({
        title: 'Time to go warmer',
        detail: 'Until sunrise at 07:00',
      });
    });

    it('lists the sunset of the new day', () => {
      expect(summarizeAt(TVER_OBLAST, '2020-10-09T00:41+03:00').schedule.nightShiftTime).toBe('17:54');
    });

    it('returns to the first stage at sunrise', () => {
      expect(summarizeAt(TVER_OBLAST, '2020-10-09T07:00+03:00').schedule.stage).toBe('before-sunset');
    });
  });

  describe('with a sunset at 00:04', () => {
    it('marks the time as the next day during the evening', () => {
      expect(summarizeAt(REYKJAVIK, '2014-06-21T22:00Z').schedule.nightShiftTime).toBe('00:04 (+1 day)');
    });

    it('still counts down to that sunset at 00:01', () => {
      expect(summarizeAt(REYKJAVIK, '2014-06-22T00:01Z').detail).toBe('Night shift in 3 min');
    });

    it('counts down to the warmer stage at 00:30', () => {
      expect(summarizeAt(REYKJAVIK, '2014-06-22T00:30Z').detail).toBe('Go warmer in 34 min');
    });
  });

  describe('at polar latitudes', () => {
    it('has no schedule in polar day, and names the next sunset', () => {
      expect(summarizeAt(SVALBARD, '2027-06-21T12:00Z')).toEqual({
        title: 'No sunset today (polar day)',
        detail: expect.stringMatching(/Sunsets return on 2\d Aug\.$/),
        schedule: null,
      });
    });

    it('has no schedule in polar night', () => {
      expect(summarizeAt(SVALBARD, '2027-12-21T12:00Z')).toMatchObject({
        title: 'No sunrise (polar night)',
        schedule: null,
      });
    });

    it('treats a day with a sunrise and no sunset as polar day', () => {
      expect(summarizeAt(TROMSO, '2027-05-18T12:00Z').title).toBe('No sunset today (polar day)');
    });

    it('does not count down to the warmer stage in a night shorter than 60 minutes', () => {
      expect(summarizeAt(TROMSO, '2027-05-18T00:41+02:00')).toMatchObject({
        title: 'Time for night shift',
        detail: expect.stringMatching(/^Until sunrise/),
      });
    });

    it('counts down to the next sunset once a night shorter than 60 minutes has ended', () => {
      expect(summarizeAt(KUUSAMO, '2027-06-12T01:30+03:00').detail).toMatch(/^Night shift in 23 h/);
    });

    it('counts down to the next sunset after a sunrise before midnight', () => {
      expect(summarizeAt(VORKUTA, '2027-05-27T23:50+03:00').detail).toMatch(/^Night shift in 22 h/);
    });
  });
});
