import type { HorizonEventKind } from '../horizon/horizonEvents';
import type { ZonedCoordinates } from '../location/coordinates';
import { type PolarState, type RemoteSunTimesByKey, resolveSunDay } from '../solar';
import { addDays, getLocalIsoDate, type IsoDate, listIsoDates } from '../time/isoDate';
import { DAY_MS } from '../time/units';
import type { Forecast } from '../weather/forecast';
import { computeSkyScoreAt, type SkyScore } from './skyScore';

/** Everything that determines the times and scores of `event` at one location. */
export interface OutlookSource {
  location: ZonedCoordinates;
  event: HorizonEventKind;
  forecast: Forecast | null;
  remoteByKey: RemoteSunTimesByKey;
}

/** The sunrise or the sunset of one date. */
export type OutlookDay = { isoDate: IsoDate; event: HorizonEventKind } & (
  | { status: 'scored'; eventMs: number; skyScore: SkyScore; isUncertain: boolean }
  | { status: 'no-data'; eventMs: number }
  | { status: 'no-event'; polarState: PolarState; solarNoonMs: number }
);

export const OUTLOOK_DAY_COUNT = 7;
/** An event that is further than this from the time of the request is marked as less certain. */
const MAX_CERTAIN_LEAD_TIME_MS = 3.5 * DAY_MS;

export function getOutlookDay(
  { location, event, forecast, remoteByKey }: OutlookSource,
  isoDate: IsoDate,
): OutlookDay {
  const { sunriseMs, sunsetMs, polarState, solarNoonMs } = resolveSunDay(location, isoDate, remoteByKey);
  const eventMs = event === 'sunrise' ? sunriseMs : sunsetMs;
  if (eventMs === null) return { isoDate, event, status: 'no-event', polarState, solarNoonMs };

  const skyScore = forecast && computeSkyScoreAt(forecast, eventMs);
  if (!forecast || !skyScore) return { isoDate, event, status: 'no-data', eventMs };

  const isUncertain = eventMs - forecast.fetchedAtMs > MAX_CERTAIN_LEAD_TIME_MS;
  return { isoDate, event, status: 'scored', eventMs, skyScore, isUncertain };
}

export function listOutlookDays(source: OutlookSource, todayIsoDate: IsoDate): OutlookDay[] {
  return listIsoDates(todayIsoDate, OUTLOOK_DAY_COUNT).map((isoDate) => getOutlookDay(source, isoDate));
}

export function hasEventPassed(day: OutlookDay, nowMs: number): boolean {
  return day.status !== 'no-event' && day.eventMs <= nowMs;
}

export function isUncertainDay(day: OutlookDay): boolean {
  return day.status === 'scored' && day.isUncertain;
}

/** Returns the day of the next event, or the first day from today on which the event does not occur. */
export function findNextOutlookDay(source: OutlookSource, nowMs: number): OutlookDay {
  const todayIsoDate = getLocalIsoDate(nowMs, source.location.timeZone);
  // A sunset after midnight belongs to the previous date.
  const previousDay = getOutlookDay(source, addDays(todayIsoDate, -1));
  if (previousDay.status !== 'no-event' && previousDay.eventMs > nowMs) return previousDay;

  let day = getOutlookDay(source, todayIsoDate);
  while (hasEventPassed(day, nowMs)) day = getOutlookDay(source, addDays(day.isoDate, 1));
  return day;
}
