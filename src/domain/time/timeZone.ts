import { DateTime, IANAZone, SystemZone, type Zone } from 'luxon';

/** With this locale luxon formats from its own English tables, not from the platform's `Intl` data. */
export const FORMAT_LOCALE = 'en-US';

export function isSupportedTimeZone(timeZone: string): boolean {
  return IANAZone.create(timeZone).isValid;
}

/** Returns the IANA zone `timeZone`, or the phone's zone if the platform rejects that name. */
export function resolveZone(timeZone: string): Zone {
  return isSupportedTimeZone(timeZone) ? IANAZone.create(timeZone) : SystemZone.instance;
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
