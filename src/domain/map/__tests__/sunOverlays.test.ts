import * as fc from 'fast-check';
import { getDistance, getGreatCircleBearing } from 'geolib';

import { LISBON, LISBON_EVENING, QUITO, SVALBARD } from '../../../../dev/sample-data/locations';
import { coordinatesArbitrary, PROPERTY_SEED } from '../../../../test/support/arbitraries';
import { computeReferencePosition } from '../../../../test/support/referenceSun';
import { addTimeZone, coordinatesSchema } from '../../location/location';
import { computeSunDay } from '../../solar';
import { createCamera, MAX_ZOOM, MIN_ZOOM, projectToScreen } from '../mapCamera';
import { createOverlayFrame } from '../overlayFrame';
import { buildDayOverlays, buildSunOverlays } from '../sunOverlays';
import { computeSunPath } from '../sunPath';

const VIEWPORT = { width: 358, height: 296 };
/** 100 m west of the antimeridian. */
const TAVEUNI = { latitude: -16.8, longitude: 179.999, timeZone: 'Pacific/Fiji' };
/** 5 h 45 min ahead of UTC. */
const KATHMANDU = { latitude: 27.72, longitude: 85.32, timeZone: 'Asia/Kathmandu' };

function buildOverlays(
  location,
  { isoDate = '2027-10-12', zoom = 14, uses24HourClock = true, viewport = VIEWPORT } = {},
) {
  const sunDay = computeSunDay(location, isoDate);
  const sunPath = computeSunPath(location, sunDay, { timeZone: location.timeZone, uses24HourClock });
  return buildDayOverlays(createOverlayFrame(location, zoom, viewport), sunDay, sunPath);
}

function listVertices({ cones, lines, markers }) {
  return [
    ...cones.flatMap((cone) => cone.outline),
    ...lines.flatMap((line) => line.path),
    ...markers.map((marker) => marker.coordinates),
  ];
}

function listInvalidVertices(overlays) {
  return listVertices(overlays).filter((vertex) => !coordinatesSchema.safeParse(vertex).success);
}

function getLabelSet({ markers }) {
  return new Set(markers.flatMap((marker) => marker.label ?? []));
}

describe('buildDayOverlays', () => {
  it.each([
    ['sunrise', 99],
    ['sunset', 261],
  ])('spreads the %s cone 5° to either side of %d°', (kind, bearingDeg) => {
    const { outline } = buildOverlays(LISBON).cones.find((cone) => cone.kind === kind);

    const edgeBearingsDeg = outline
      .slice(1, -1)
      .map((vertex) => Math.round(getGreatCircleBearing(LISBON, vertex)));

    expect(new Set(edgeBearingsDeg)).toEqual(new Set([bearingDeg - 5, bearingDeg + 5]));
  });

  it('keeps the sun path the same size on screen at each zoom', () => {
    const projectSunrise = (zoom) =>
      projectToScreen(createCamera(LISBON, zoom), buildOverlays(LISBON, { zoom }).lines[0].path[0]);

    expect(projectSunrise(18).x).toBeCloseTo(projectSunrise(10).x, 0);
  });

  it.each([
    [true, ['09:00', '12:00', '15:00', '18:00']],
    [false, ['9 AM', '12 PM', '3 PM', '6 PM']],
  ])('labels every third hour of daylight when uses24HourClock is %s', (uses24HourClock, expectedLabels) => {
    expect(getLabelSet(buildOverlays(LISBON, { uses24HourClock }))).toEqual(new Set(expectedLabels));
  });

  it('omits the 18:00 label on a small map, where it would overlap the 15:00 label', () => {
    const overlays = buildOverlays(QUITO, { isoDate: '2027-03-20', viewport: { width: 288, height: 238 } });

    expect(getLabelSet(overlays)).toEqual(new Set(['09:00', '12:00', '15:00']));
  });

  it('puts hour marks on the local hour in a zone with a fractional offset', () => {
    const { coordinates } = buildOverlays(KATHMANDU).markers.find(({ id }) => id === 'hour-9');
    const { azimuthDeg } = computeReferencePosition(KATHMANDU, Date.parse('2027-10-12T09:00:00+05:45'));

    expect(getGreatCircleBearing(KATHMANDU, coordinates)).toBeCloseTo(azimuthDeg, 1);
  });

  it('has no cones and a path through all 24 hours in polar day', () => {
    const { cones, markers } = buildOverlays(SVALBARD, { isoDate: '2027-06-21' });

    expect(cones).toEqual([]);
    expect(markers.filter(({ kind }) => kind === 'hour')).toHaveLength(24);
  });

  it('has only the viewpoint in polar night', () => {
    expect(buildOverlays(SVALBARD, { isoDate: '2027-12-21' })).toMatchObject({
      cones: [],
      lines: [],
      markers: [{ kind: 'viewpoint' }],
    });
  });

  it('wraps the longitudes of a cone that crosses the antimeridian', () => {
    const { outline } = buildOverlays(TAVEUNI).cones.find(({ kind }) => kind === 'sunrise');

    expect(outline.slice(1, -1).every(({ longitude }) => longitude > -180 && longitude < -179.9)).toBe(true);
  });

  it('keeps a sun path that crosses the antimeridian within the view', () => {
    const { path } = buildOverlays(TAVEUNI).lines[0];

    const distancesFromCenter = path.map((vertex) =>
      Math.abs(projectToScreen(createCamera(TAVEUNI, 14), vertex).x),
    );

    expect(Math.max(...distancesFromCenter)).toBeLessThan(VIEWPORT.width / 2);
  });

  it('ends the cones before the pole at the lowest zoom', () => {
    const { cones } = buildOverlays(SVALBARD, { isoDate: '2027-04-17', zoom: MIN_ZOOM });

    const distancesMeters = cones.flatMap(({ outline }) =>
      outline.map((vertex) => getDistance(SVALBARD, vertex)),
    );

    expect(cones).toHaveLength(2);
    expect(Math.max(...distancesMeters)).toBeLessThan(getDistance(SVALBARD, { latitude: 90, longitude: 0 }));
  });

  it.each([
    [90, '2027-06-21'],
    [-90, '2027-12-21'],
  ])('gives valid coordinates at latitude %d', (latitude, isoDate) => {
    expect(
      listInvalidVertices(buildOverlays({ latitude, longitude: 0, timeZone: 'Etc/GMT' }, { isoDate })),
    ).toEqual([]);
  });

  it('gives valid coordinates at any location and zoom', () => {
    fc.assert(
      fc.property(coordinatesArbitrary, fc.integer({ min: MIN_ZOOM, max: MAX_ZOOM }), (coordinates, zoom) => {
        expect(listInvalidVertices(buildOverlays(addTimeZone(coordinates), { zoom }))).toEqual([]);
      }),
      { seed: PROPERTY_SEED },
    );
  });
});

describe('buildSunOverlays', () => {
  const frame = createOverlayFrame(LISBON, 14, VIEWPORT);

  it('puts the sun on its azimuth', () => {
    const sunPosition = computeReferencePosition(LISBON, Date.parse(LISBON_EVENING));

    const [{ coordinates }] = buildSunOverlays(frame, sunPosition).markers;

    expect(getGreatCircleBearing(LISBON, coordinates)).toBeCloseTo(253, 0);
  });

  it('marks a sun that has set', () => {
    const [{ kind }] = buildSunOverlays(frame, { altitudeDeg: -5, azimuthDeg: 265 }).markers;

    expect(kind).toBe('sun-below-horizon');
  });
});
