import type { Coordinates, RemoteSunTimes } from '@/domain/solar';
import type { IsoDate } from '@/domain/time/isoDate';

export interface SunTimesService {
  /** `isoDate` is the calendar date at `coordinates`. */
  getSunTimes(coordinates: Coordinates, isoDate: IsoDate): Promise<RemoteSunTimes>;
}
