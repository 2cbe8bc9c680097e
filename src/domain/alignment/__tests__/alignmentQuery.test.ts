import { createPointTarget, relocateQuery, resolveTarget } from '../alignmentQuery';

const VIEWPOINT = { latitude: 0, longitude: 0 };
const POINT_TO_THE_WEST = { latitude: 0, longitude: -0.01 };
const QUERY = { viewpoint: VIEWPOINT, bearingDeg: 270, point: POINT_TO_THE_WEST, sunAltitudeDeg: null };

describe('createPointTarget', () => {
  it('takes the shorter way across the antimeridian', () => {
    const target = createPointTarget({ latitude: 0, longitude: 179.99 }, { latitude: 0, longitude: -179.99 });

    expect(target.bearingDeg).toBeCloseTo(90);
  });
});

describe('relocateQuery', () => {
  it('recomputes the bearing of a point from a nearby viewpoint', () => {
    expect(relocateQuery(QUERY, { latitude: 0.01, longitude: 0 }).bearingDeg).toBeCloseTo(225);
  });

  it('keeps a typed bearing at a nearby viewpoint', () => {
    expect(relocateQuery({ ...QUERY, point: null }, { latitude: 0.01, longitude: 0 }).bearingDeg).toBe(270);
  });

  it('does not apply at a distant viewpoint', () => {
    expect(relocateQuery(QUERY, { latitude: 1, longitude: 0 })).toBeNull();
  });
});

describe('resolveTarget', () => {
  const chosenTarget = { bearingDeg: 270.04, point: POINT_TO_THE_WEST };

  it('keeps the chosen point while its rounded bearing is unchanged', () => {
    expect(resolveTarget(270, chosenTarget)).toBe(chosenTarget);
  });

  it('drops the chosen point when another bearing is typed', () => {
    expect(resolveTarget(271, chosenTarget)).toEqual({ bearingDeg: 271, point: null });
  });
});
