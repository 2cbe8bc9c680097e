import { LISBON, SVALBARD } from '../../../../dev/sample-data/locations';
import { MINUTE_MS } from '../../time/units';
import { computeSunDay, mergeSunDay, SUN_EVENTS } from '..';

const computed = computeSunDay(LISBON, '2027-10-12');

function createRemote(event, timestampMs) {
  return {
    timeZone: LISBON.timeZone,
    solarNoonMs: null,
    events: [{ ...event, timestampMs }],
    fetchedAtMs: 0,
  };
}

describe('mergeSunDay', () => {
  it('keeps the computed day without a remote record', () => {
    expect(mergeSunDay(LISBON, computed, undefined)).toBe(computed);
  });

  it('takes a remote time that is 2 minutes from the calculation', () => {
    const sunsetMs = computed.sunsetMs + 2 * MINUTE_MS;

    expect(mergeSunDay(LISBON, computed, createRemote(SUN_EVENTS.sunset, sunsetMs))).toMatchObject({
      sunsetMs,
      source: 'remote',
    });
  });

  it('ignores a record that is over 2 minutes from the calculation', () => {
    const remote = createRemote(SUN_EVENTS.sunset, computed.sunsetMs + 2 * MINUTE_MS + 1);

    expect(mergeSunDay(LISBON, computed, remote)).toBe(computed);
  });

  it('ignores a record that denies an event', () => {
    expect(mergeSunDay(LISBON, computed, createRemote(SUN_EVENTS.sunset, null))).toBe(computed);
  });

  it('ignores a placeholder sunset in polar day', () => {
    const polarDay = computeSunDay(SVALBARD, '2027-06-21');

    expect(mergeSunDay(SVALBARD, polarDay, createRemote(SUN_EVENTS.sunset, 1000))).toBe(polarDay);
  });
});
