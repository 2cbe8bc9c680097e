import { computeDestinationPoint, getDistance, getGreatCircleBearing } from 'geolib';
import sortBy from 'lodash/sortBy';

import { CONE_HALF_ANGLE_DEG, listHorizonEvents } from '../horizon/horizonEvents';
import { isSunUp } from '../horizon/isSunUp';
import type { Coordinates } from '../location/coordinates';
import { RADIANS_PER_DEGREE } from '../math/angles';
import type { SunDay, SunPosition } from '../solar';
import {
  HOUR_LABEL_WIDTH,
  type MapCone,
  type MapMarker,
  type MapOverlays,
  SUN_MARKER_ID,
} from './mapOverlays';
import { type OverlayFrame, projectSunPosition, traceRay } from './overlayFrame';
import type { HourMark, SunPath } from './sunPath';

/** Points from an hour mark to the centre of its label. A label is wider than it is tall. */
const LABEL_DISTANCE = { vertical: 15, horizontal: 29 };

function buildCones({ viewpoint, rayLengthMeters }: OverlayFrame, sunDay: SunDay): MapCone[] {
  return listHorizonEvents(sunDay).map(({ kind, bearingDeg }) => ({
    kind,
    outline: [
      ...traceRay(viewpoint, bearingDeg - CONE_HALF_ANGLE_DEG, rayLengthMeters),
      ...traceRay(viewpoint, bearingDeg + CONE_HALF_ANGLE_DEG, rayLengthMeters).reverse(),
    ],
  }));
}

function getLabelCoordinates(frame: OverlayFrame, { position, nextPosition }: HourMark): Coordinates {
  const coordinates = projectSunPosition(frame, position);
  // The path runs clockwise in the northern hemisphere, so its outside is to the left of the direction of travel.
  const travelBearingDeg = getGreatCircleBearing(coordinates, projectSunPosition(frame, nextPosition));
  const outwardBearingDeg = travelBearingDeg + (frame.viewpoint.latitude < 0 ? 90 : -90);
  const labelDistance = Math.hypot(
    LABEL_DISTANCE.horizontal * Math.sin(outwardBearingDeg * RADIANS_PER_DEGREE),
    LABEL_DISTANCE.vertical * Math.cos(outwardBearingDeg * RADIANS_PER_DEGREE),
  );
  return computeDestinationPoint(coordinates, labelDistance * frame.metersPerPoint, outwardBearingDeg);
}

function buildHourMarker(frame: OverlayFrame, { hour, position }: HourMark): MapMarker {
  return { id: `hour-${hour}`, kind: 'hour', coordinates: projectSunPosition(frame, position) };
}

/** In the tropics the hours near sunrise and sunset are close together. Of two overlapping labels, the one nearer noon is kept. */
function buildHourLabels(frame: OverlayFrame, hourMarks: readonly HourMark[]): MapMarker[] {
  const labelWidthMeters = HOUR_LABEL_WIDTH * frame.metersPerPoint;
  const markers: MapMarker[] = [];
  for (const hourMark of sortBy(hourMarks, ({ position }) => -position.altitudeDeg)) {
    const { hour, label } = hourMark;
    if (label === null) continue;
    const coordinates = getLabelCoordinates(frame, hourMark);
    const isOverlapping = markers.some(
      (marker) => getDistance(marker.coordinates, coordinates) < labelWidthMeters,
    );
    if (!isOverlapping) markers.push({ id: `hour-label-${hour}`, kind: 'hour-label', coordinates, label });
  }
  return markers;
}

/** Returns the overlays that hold for the whole day: the cones, the sun path with its hour marks, and the viewpoint. */
export function buildDayOverlays(frame: OverlayFrame, sunDay: SunDay, sunPath: SunPath): MapOverlays {
  const path = sunPath.positions.map((position) => projectSunPosition(frame, position));
  return {
    cones: buildCones(frame, sunDay),
    lines: path.length > 0 ? [{ kind: 'sun-path', path }] : [],
    markers: [
      ...sunPath.hourMarks.map((hourMark) => buildHourMarker(frame, hourMark)),
      ...buildHourLabels(frame, sunPath.hourMarks),
      { id: 'viewpoint', kind: 'viewpoint', coordinates: frame.viewpoint },
    ],
  };
}

/** Returns the sun's marker and the line to it. */
export function buildSunOverlays(frame: OverlayFrame, sunPosition: SunPosition): Partial<MapOverlays> {
  const coordinates = projectSunPosition(frame, sunPosition);
  const kind = isSunUp(sunPosition) ? 'sun' : 'sun-below-horizon';
  return {
    lines: [{ kind: 'sun-direction', path: [frame.viewpoint, coordinates] }],
    markers: [{ id: SUN_MARKER_ID, kind, coordinates }],
  };
}
