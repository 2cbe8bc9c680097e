import { getDistance } from 'geolib';
import sortBy from 'lodash/sortBy';

import type { HorizonEventKind } from '../horizon/horizonEvents';
import { type Coordinates, getLocationKey } from '../location/coordinates';
import type { RemoteSunTimesByKey } from '../solar';
import type { Spot } from '../spots/spot';
import { type Forecast, getForecastFreshness } from '../weather/forecast';
import { findNextOutlookDay, type OutlookDay } from './outlook';

export interface NearbySpot {
  spot: Spot;
  distanceMeters: number;
}

export interface RankedSpot extends NearbySpot {
  nextDay: OutlookDay;
  /** When the forecast was fetched, if it is stale. */
  staleFetchedAtMs: number | null;
}

interface RankingSource {
  event: HorizonEventKind;
  forecastsByKey: Readonly<Record<string, Forecast>>;
  remoteByKey: RemoteSunTimesByKey;
}

const MAX_COMPARED_SPOT_COUNT = 10;

/** Returns the spots to compare, nearest first. */
export function listNearestSpots(spots: readonly Spot[], origin: Coordinates): NearbySpot[] {
  const nearbySpots = spots.map((spot) => ({ spot, distanceMeters: getDistance(origin, spot) }));
  return sortBy(nearbySpots, 'distanceMeters').slice(0, MAX_COMPARED_SPOT_COUNT);
}

/** Sorts by the score of the next `event`, highest first. Ties keep their order, and spots without a score come last. */
export function rankSpots(
  nearbySpots: readonly NearbySpot[],
  { event, forecastsByKey, remoteByKey }: RankingSource,
  nowMs: number,
): RankedSpot[] {
  const rankedSpots = nearbySpots.map(({ spot, distanceMeters }) => {
    const cachedForecast = forecastsByKey[getLocationKey(spot)] ?? null;
    const freshness = cachedForecast && getForecastFreshness(cachedForecast, nowMs);
    const forecast = freshness === 'expired' ? null : cachedForecast;
    return {
      spot,
      distanceMeters,
      nextDay: findNextOutlookDay({ location: spot, event, forecast, remoteByKey }, nowMs),
      staleFetchedAtMs: forecast && freshness === 'stale' ? forecast.fetchedAtMs : null,
    };
  });
  return sortBy(rankedSpots, ({ nextDay }) =>
    nextDay.status === 'scored' ? -nextDay.skyScore.score : Infinity,
  );
}
