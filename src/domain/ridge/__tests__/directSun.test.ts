import { SVALBARD } from '../../../../dev/sample-data/locations';
import { computeReferencePosition } from '../../../../test/support/referenceSun';
import { computeSunDay } from '../../solar';
import { MINUTE_MS } from '../../time/units';
import { computeDirectSun } from '../directSun';

const VALLEY = { latitude: 46.59, longitude: 7.91, timeZone: 'Europe/Zurich' };
const OCTOBER_DAY = computeSunDay(VALLEY, '2027-10-15');

function computeValleySun(eastRidgeDeg: number | null, westRidgeDeg: number | null) {
  return computeDirectSun({ ...VALLEY, eastRidgeDeg, westRidgeDeg }, OCTOBER_DAY);
}

describe('computeDirectSun', () => {
  it('ends direct sun at about 17:36 behind a 10° western ridge at 46.59, 7.91 on 15 October 2027', () => {
    const { last } = computeValleySun(null, 10);

    expect(Math.abs(last.timestampMs - Date.parse('2027-10-15T17:36:00+02:00'))).toBeLessThan(MINUTE_MS);
  });

  it('ends direct sun 66 minutes before sunset behind that ridge', () => {
    const { last } = computeValleySun(null, 10);

    expect(Math.round((OCTOBER_DAY.sunsetMs - last.timestampMs) / MINUTE_MS)).toBe(66);
  });

  it('starts direct sun when the morning sun reaches the angle of the eastern ridge', () => {
    const { first } = computeValleySun(24, null);

    const { altitudeDeg, azimuthDeg } = computeReferencePosition(VALLEY, first.timestampMs);
    expect(altitudeDeg).toBeCloseTo(24, 2);
    expect(azimuthDeg).toBeLessThan(180);
  });

  it('treats a 0° ridge as a flat horizon', () => {
    expect(computeValleySun(0, null)).toEqual({ first: null, last: null });
  });

  it('reports a ridge that is higher than the noon sun', () => {
    expect(computeValleySun(40, null).first).toEqual({ status: 'never-clears', ridgeDeg: 40 });
  });

  it('reports a ridge that is lower than the midnight sun', () => {
    const spot = { ...SVALBARD, eastRidgeDeg: null, westRidgeDeg: 5 };

    const { last } = computeDirectSun(spot, computeSunDay(SVALBARD, '2027-06-21'));

    expect(last).toEqual({ status: 'stays-above', ridgeDeg: 5 });
  });
});
