import memoize from 'lodash/memoize';
import { DateTime, IANAZone, SystemZone, type Zone } from 'luxon';

import { DAY_MS } from './units';

/** With this locale luxon formats from its own English tables, not from the platform's `Intl` data. */
export const FORMAT_LOCALE = 'en-US';

/** No zone changes its offset and changes it back within this time. */
const OFFSET_BLOCK_MS = 5 * DAY_MS;

/** Luxon calls `Intl` for every offset, which is slow on Hermes. This zone does so only near an offset change. */
class CachingZone extends IANAZone {
  private readonly getBlockStartOffset = memoize((blockIndex: number) =>
    super.offset(blockIndex * OFFSET_BLOCK_MS),
  );

  override offset(timestampMs: number): number {
    const blockIndex = Math.floor(timestampMs / OFFSET_BLOCK_MS);
    const startOffset = this.getBlockStartOffset(blockIndex);
    return startOffset === this.getBlockStartOffset(blockIndex + 1) ? startOffset : super.offset(timestampMs);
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
