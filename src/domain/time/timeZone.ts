import memoize from 'lodash/memoize';
import once from 'lodash/once';
import { DateTime, IANAZone, SystemZone, type Zone } from 'luxon';

import { DAY_MS, MINUTE_MS, SECOND_MS } from './units';

/** With this locale luxon formats from its own English tables, not from the platform's `Intl` data. */
export const FORMAT_LOCALE = 'en-US';

/** No zone changes its offset and changes it back within this time. */
const OFFSET_BLOCK_MS = 5 * DAY_MS;

/** Reads "10/12/2027, 18:27:00" as UTC. A platform can also write "06:27:00 PM", or "24:00:00" for midnight. */
function parseWallClockMs(text: string): number {
  const [month, day, year, clockHour = NaN, minute, second] = text.match(/\d+/g)?.map(Number) ?? [];
  const meridiem = /AM|PM/.exec(text)?.[0];
  const hour = meridiem ? (clockHour % 12) + (meridiem === 'PM' ? 12 : 0) : clockHour % 24;
  return DateTime.fromObject(
    { year, month, day, hour, minute, second },
    { zone: 'utc', locale: FORMAT_LOCALE },
  ).toMillis();
}

/**
 * Luxon calls `formatToParts` for every offset, which is slow on Hermes and can mislabel the parts on iOS.
 * This zone calls `format` instead, once per block except near an offset change.
 */
class CachingZone extends IANAZone {
  /** Created on first use, since the constructor throws for an unsupported zone. */
  private readonly getWallClockFormat = once(
    () =>
      new Intl.DateTimeFormat(FORMAT_LOCALE, {
        ...DateTime.DATETIME_SHORT_WITH_SECONDS,
        hour12: false,
        timeZone: this.name,
      }),
  );

  private readonly getBlockStartOffset = memoize((blockIndex: number) =>
    this.computeOffset(blockIndex * OFFSET_BLOCK_MS),
  );

  private computeOffset(timestampMs: number): number {
    const secondStartMs = Math.floor(timestampMs / SECOND_MS) * SECOND_MS;
    return (parseWallClockMs(this.getWallClockFormat().format(secondStartMs)) - secondStartMs) / MINUTE_MS;
  }

  override offset(timestampMs: number): number {
    const blockIndex = Math.floor(timestampMs / OFFSET_BLOCK_MS);
    const startOffset = this.getBlockStartOffset(blockIndex);
    return startOffset === this.getBlockStartOffset(blockIndex + 1)
      ? startOffset
      : this.computeOffset(timestampMs);
  }
}

const getCachingZone = memoize((timeZone: string) => new CachingZone(timeZone));

export function isSupportedTimeZone(timeZone: string): boolean {
  return getCachingZone(timeZone).isValid;
}

/** Returns the IANA zone `timeZone`, or the phone's zone if the platform rejects that name. */
export function resolveZone(timeZone: string): Zone {
  return isSupportedTimeZone(timeZone) ? getCachingZone(timeZone) : SystemZone.instance;
}

export function toZonedDateTime(timestampMs: number, timeZone: string): DateTime {
  return DateTime.fromMillis(timestampMs, { zone: resolveZone(timeZone), locale: FORMAT_LOCALE });
}

export function getUtcOffsetMinutes(timestampMs: number, timeZone: string): number {
  return resolveZone(timeZone).offset(timestampMs);
}

/** Returns "New York" for America/New_York, and the offset ("UTC-2") for the nautical Etc/ zones. */
export function formatTimeZoneName(timestampMs: number, timeZone: string): string {
  if (timeZone.startsWith('Etc/')) {
    return `UTC${resolveZone(timeZone).formatOffset(timestampMs, 'narrow')}`;
  }
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}
