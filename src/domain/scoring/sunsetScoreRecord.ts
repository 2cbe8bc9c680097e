import type { Coordinates } from '../location/coordinates';
import type { IsoDate } from '../time/isoDate';

/** The latest sunset score of one date at one location. The coordinates have 2 decimals. */
export interface SunsetScoreRecord extends Coordinates {
  isoDate: IsoDate;
  score: number;
}
