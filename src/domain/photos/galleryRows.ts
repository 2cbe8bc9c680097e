import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';

import { MINUTE_MS } from '../time/units';
import type { CaptureTime, Photo } from './photo';

export const GRID_COLUMN_COUNT = 2;

export interface GalleryRow {
  key: string;
  /** Up to `GRID_COLUMN_COUNT` photos of one month. */
  photos: Photo[];
  startsMonth: boolean;
}

/** Counts months from year 0, by the clock at the location of capture. */
function getMonthIndex({ takenAtMs, utcOffsetMinutes }: CaptureTime): number {
  const localDate = new Date(takenAtMs + utcOffsetMinutes * MINUTE_MS);
  return localDate.getUTCFullYear() * 12 + localDate.getUTCMonth();
}

/** Returns the rows of the grid, latest month first. Within a month `photos` keep their order. */
export function listGalleryRows(photos: readonly Photo[]): GalleryRow[] {
  // Integer keys iterate in ascending order.
  const months = Object.entries(groupBy(photos, getMonthIndex)).reverse();
  return months.flatMap(([monthIndex, monthPhotos]) =>
    chunk(monthPhotos, GRID_COLUMN_COUNT).map((rowPhotos, rowIndex) => ({
      key: `${monthIndex}/${rowIndex}`,
      photos: rowPhotos,
      startsMonth: rowIndex === 0,
    })),
  );
}
