import { type Coordinates, roundCoordinates } from '../location/coordinates';
import type { RemoteSunTimesByKey } from '../solar';
import type { IsoDate } from '../time/isoDate';
import type { Forecast } from '../weather/forecast';
import { getOutlookDay } from './outlook';

/** The latest sunset score of one date at one location. The coordinates have 2 decimals. */
export interface SunsetScoreRecord extends Coordinates {
  isoDate: IsoDate;
  score: number;
}

/** Returns one record for each date of `forecast` whose sunset has a score. */
export function listSunsetScoreRecords(
  coordinates: Coordinates,
  forecast: Forecast,
  remoteByKey: RemoteSunTimesByKey,
): SunsetScoreRecord[] {
  const location = { ...coordinates, timeZone: forecast.timeZone };
  return forecast.daily.flatMap(({ isoDate }) => {
    const day = getOutlookDay({ location, event: 'sunset', forecast, remoteByKey }, isoDate);
    return day.status === 'scored'
      ? [{ isoDate, ...roundCoordinates(coordinates), score: day.skyScore.score }]
      : [];
  });
}
