import { HOURS_PER_DAY, type HourSpan } from './yearLight';

/** Spans that meet at solar midnight overlap by this much, so that antialiasing leaves no seam between them. */
const SEAM_OVERLAP_HOURS = 0.15;

function buildPolygon(spans: readonly HourSpan[], shiftHours: number): string {
  const startPoints: string[] = [];
  const endPoints: string[] = [];
  spans.forEach(({ extent, startHour, endHour }, dayIndex) => {
    const overlapHours = extent === 'always' ? SEAM_OVERLAP_HOURS : 0;
    startPoints.push(`${dayIndex} ${(startHour + shiftHours - overlapHours).toFixed(2)}`);
    endPoints.push(`${dayIndex} ${(endHour + shiftHours + overlapHours).toFixed(2)}`);
  });
  return `M${startPoints.join('L')}L${endPoints.reverse().join('L')}Z`;
}

/**
 * Returns the SVG path that fills `spans`, with the day index as x and the clock hour as y.
 * A part beyond midnight is repeated at the opposite edge of the chart.
 */
export function buildYearLightPath(spans: readonly HourSpan[]): string {
  const polygons = [buildPolygon(spans, 0)];
  if (spans.some((span) => span.endHour > HOURS_PER_DAY)) polygons.push(buildPolygon(spans, -HOURS_PER_DAY));
  if (spans.some((span) => span.startHour < 0)) polygons.push(buildPolygon(spans, HOURS_PER_DAY));
  return polygons.join('');
}
