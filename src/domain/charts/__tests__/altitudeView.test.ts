import {
  LISBON,
  LISBON_EVENING,
  NORTH_POLE,
  REYKJAVIK,
  SVALBARD,
  TROMSO,
} from '../../../../dev/sample-data/locations';
import { createChartTimeline } from '../../../../test/support/createChartTimeline';
import { getSunTimesKey, SUN_EVENTS } from '../../solar';
import { HOUR_MS } from '../../time/units';
import { type AltitudeRange, createAltitudeView } from '../altitudeView';
import { type ChartTimeline, formatTimelineInstant, isOnChart } from '../chartTimeline';

function listEventTimes(timeline: ChartTimeline, range: AltitudeRange, spot = null) {
  const { eventTimesMs } = createAltitudeView(timeline, range, spot, null);
  return eventTimesMs.map((timestampMs) => formatTimelineInstant(timeline, timestampMs));
}

describe('createAltitudeView', () => {
  const timeline = createChartTimeline(LISBON, LISBON_EVENING);

  it('spans 24 hours from now today', () => {
    expect(createAltitudeView(timeline, 'full-day', null, null).interval).toEqual({
      startMs: Date.parse('2027-10-12T18:15+01:00'),
      endMs: Date.parse('2027-10-13T18:15+01:00'),
    });
  });

  it('spans the day of an anchor that is in the past', () => {
    const anchorMs = Date.parse('2027-10-12T09:00+01:00');

    const { interval } = createAltitudeView(timeline, 'full-day', null, anchorMs);

    expect(isOnChart(interval, anchorMs)).toBe(true);
  });

  it('lists the blue hour times before the other times of dusk', () => {
    expect(listEventTimes(timeline, 'dusk')).toEqual(['19:19', '19:30', '19:03', '18:27', '20:00']);
  });

  it('takes event times from the merged remote record', () => {
    const civilDusk = { ...SUN_EVENTS.civilDusk, timestampMs: Date.parse('2027-10-12T19:31+01:00') };
    const remote = { timeZone: LISBON.timeZone, solarNoonMs: null, events: [civilDusk], fetchedAtMs: 0 };

    const mergedTimeline = createChartTimeline(LISBON, LISBON_EVENING, {
      [getSunTimesKey(LISBON, '2027-10-12')]: remote,
    });

    expect(listEventTimes(mergedTimeline, 'dusk')).toContain('19:31');
  });

  it('shows tomorrow’s dawn once today’s is over', () => {
    expect(listEventTimes(timeline, 'dawn')[0]).toMatch(/^Wed 07:/);
  });

  it('shows the dawn of the selected date when that is not today', () => {
    expect(listEventTimes({ ...timeline, isToday: false }, 'dawn')[0]).toMatch(/^07:/);
  });

  it('keeps a dusk that is still in progress after midnight', () => {
    const midnightTimeline = createChartTimeline(REYKJAVIK, '2014-06-22T00:01Z');

    expect(listEventTimes(midnightTimeline, 'dusk')).toContain('00:04');
  });

  it('extends dusk to the last direct sun at a western ridge', () => {
    const spot = {
      latitude: 46.59,
      longitude: 7.91,
      timeZone: 'Europe/Zurich',
      eastRidgeDeg: null,
      westRidgeDeg: 10,
    };

    expect(listEventTimes(createChartTimeline(spot, '2027-10-15T10:00Z'), 'dusk', spot)).toContain('17:36');
  });

  it('spans noon to midnight where the sun never nears the horizon', () => {
    const { interval } = createAltitudeView(
      createChartTimeline(SVALBARD, '2027-06-21T08:00Z'),
      'dusk',
      null,
      null,
    );

    expect((interval.endMs - interval.startMs) / HOUR_MS).toBeCloseTo(12, 1);
  });

  it('has no note for an ordinary dusk', () => {
    expect(createAltitudeView(timeline, 'dusk', null, null).note).toBeUndefined();
  });

  // Each altitude is the solstice declination, 23.44°, combined with the location's distance from the pole.
  it.each([
    ['polar day', TROMSO, '2027-06-21', 'dusk', /^No sunset: .* lowest point is 3\.1°/],
    ['polar night', TROMSO, '2027-12-21', 'dawn', /^No sunrise: .* highest point is −3\.1°/],
    ['a white night', REYKJAVIK, '2027-06-21', 'dusk', /^No blue hour: .* −2\.4°/],
    ['the pole', NORTH_POLE, '2027-06-21', 'dawn', /^No dawn: .* 23\.4° all day/],
  ])('explains %s', (_, location, isoDate, range, expectedNote) => {
    const view = createAltitudeView(createChartTimeline(location, `${isoDate}T08:00Z`), range, null, null);

    expect(view.note).toMatch(expectedNote);
  });
});
