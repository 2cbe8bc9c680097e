import pickBy from 'lodash/pickBy';

import { type Coordinates, getLocationKey } from '../location/coordinates';
import type { IsoDate } from '../time/isoDate';
import { MINUTE_MS } from '../time/units';
import { buildSunDay, type SunDay } from './sunDay';
import { findEventMs, isSameEvent, type SunEvent } from './sunEvents';

export interface RemoteSunEvent extends SunEvent {
  /** Null when the service states that the event does not occur. */
  timestampMs: number | null;
}

/** One day from the sun-times service. An event that the response does not mention is not listed. */
export interface RemoteSunTimes {
  timeZone: string;
  solarNoonMs: number | null;
  events: RemoteSunEvent[];
  fetchedAtMs: number;
}

/** Remote records by `getSunTimesKey`. */
export type RemoteSunTimesByKey = Readonly<Record<string, RemoteSunTimes>>;

const MAX_DEVIATION_MS = 2 * MINUTE_MS;

export function getSunTimesKey(coordinates: Coordinates, isoDate: IsoDate): string {
  return `${getLocationKey(coordinates)},${isoDate}`;
}

export function pickRemoteRecords(
  remoteByKey: RemoteSunTimesByKey,
  coordinates: Coordinates,
  isoDates: readonly IsoDate[],
): RemoteSunTimesByKey {
  const keys = isoDates.map((isoDate) => getSunTimesKey(coordinates, isoDate));
  return pickBy(remoteByKey, (_, key) => keys.includes(key));
}

/** Returns the zone of any record for `coordinates`, whatever its date. */
export function findRemoteTimeZone(
  coordinates: Coordinates,
  remoteByKey: RemoteSunTimesByKey,
): string | undefined {
  const keyPrefix = `${getLocationKey(coordinates)},`;
  return Object.entries(remoteByKey).find(([key]) => key.startsWith(keyPrefix))?.[1].timeZone;
}

function isWithinTolerance(computedMs: number | null, remoteMs: number | null): boolean {
  if (computedMs === null || remoteMs === null) return computedMs === remoteMs;
  return Math.abs(computedMs - remoteMs) <= MAX_DEVIATION_MS;
}

/** Returns whether `remote` agrees with `computed` on which events occur, and on their times within 2 minutes. */
export function agreesWithCalculation(computed: SunDay, remote: RemoteSunTimes): boolean {
  return (
    isWithinTolerance(computed.solarNoonMs, remote.solarNoonMs ?? computed.solarNoonMs) &&
    remote.events.every((event) =>
      isWithinTolerance(findEventMs(computed.crossings, event), event.timestampMs),
    )
  );
}

/** Returns `computed` with the times of `remote`, or unchanged if `remote` is absent or disagrees with it. */
export function mergeSunDay(
  coordinates: Coordinates,
  computed: SunDay,
  remote: RemoteSunTimes | undefined,
): SunDay {
  if (!remote || !agreesWithCalculation(computed, remote)) return computed;

  const crossings = computed.crossings.map((crossing) => {
    const remoteEvent = remote.events.find(
      (event) => isSameEvent(event, crossing) && isWithinTolerance(crossing.timestampMs, event.timestampMs),
    );
    return { ...crossing, timestampMs: remoteEvent?.timestampMs ?? crossing.timestampMs };
  });
  const solarNoonMs = remote.solarNoonMs ?? computed.solarNoonMs;
  return buildSunDay(coordinates, { ...computed, crossings, solarNoonMs, source: 'remote' });
}
