import { LISBON, NORTH_POLE, REINE, SVALBARD } from '../../../../dev/sample-data/locations';
import { createLightDay } from '../../../../test/support/createLightDay';
import { computeReferencePosition } from '../../../../test/support/referenceSun';
import { getLocalIsoDate } from '../../time/isoDate';
import { findTrackableGoldenHour, getTrackingAvailableMs } from '../trackableGoldenHour';

function findGoldenHour(location, isoInstant) {
  const nowMs = Date.parse(isoInstant);
  const { timeline } = createLightDay(location, getLocalIsoDate(nowMs, location.timeZone));
  return findTrackableGoldenHour(timeline, nowMs);
}

describe('trackable golden hours', () => {
  it.each([
    ['18:41', 'sunset'],
    ['19:25', 'sunrise'],
  ])('at %s lead to the golden hour around %s', (localTime, eventName) => {
    expect(findGoldenHour(LISBON, `2027-10-12T${localTime}+01:00`).sunEvent.name).toBe(eventName);
  });

  it('have no sunrise or sunset in polar day', () => {
    expect(findGoldenHour(REINE, '2027-06-21T22:00Z').sunEvent).toBeNull();
  });

  it.each([
    ['spans midnight', REINE, '2027-06-21T21:30Z', 6],
    ['is weeks away', SVALBARD, '2027-06-21T12:00Z', 6],
    ['lasts for weeks', NORTH_POLE, '2027-09-12T12:00Z', -4],
  ])('end at a real crossing when the golden hour %s', (_, location, isoInstant, expectedAltitudeDeg) => {
    const { endMs } = findGoldenHour(location, isoInstant);

    expect(computeReferencePosition(location, endMs).altitudeDeg).toBeCloseTo(expectedAltitudeDeg, 1);
  });

  it('become available at the first whole minute within 8 hours of their end', () => {
    const goldenHour = { startMs: 0, endMs: Date.parse('2027-10-12T18:19:24Z') };

    expect(getTrackingAvailableMs(goldenHour)).toBe(Date.parse('2027-10-12T10:20Z'));
  });
});
