import { type ExpandedTags, load as loadTags } from 'exifreader';
import castArray from 'lodash/castArray';
import { DateTime } from 'luxon';

import type { Coordinates } from '../location/coordinates';
import { coordinatesSchema } from '../location/location';
import { formatShutter } from './cameraSettings';

/** Embedded values without range checks. A value that is absent, blank or zero is null. */
export interface PhotoMetadata {
  camera: string | null;
  lens: string | null;
  focalMm: number | null;
  aperture: number | null;
  /** "1/250" or "30s". */
  shutter: string | null;
  iso: number | null;
  coordinates: Coordinates | null;
  /** The camera's clock, as `YYYY-MM-DDTHH:mm:ss`. */
  localDateTime: string | null;
  /** "+01:00". */
  utcOffset: string | null;
}

export const EMPTY_METADATA: PhotoMetadata = {
  camera: null,
  lens: null,
  focalMm: null,
  aperture: null,
  shutter: null,
  iso: null,
  coordinates: null,
  localDateTime: null,
  utcOffset: null,
};

/** A file can store any tag with any type, whatever the library declares. */
type Tag = { value: unknown } | undefined;

/** The ISO tag has 16 bits. At its maximum, the true value is in `RecommendedExposureIndex`. */
const MAX_ISO_TAG_VALUE = 65_535;
const COMPANY_SUFFIX_PATTERN = /\s+(camera|co|company|corp|corporation|digital|imaging|optical)\b.*$/i;
const DATE_TIME_PATTERN = /^(\d{4})\D(\d{2})\D(\d{2})\D(\d{2}:\d{2}:\d{2})/;
const UTC_OFFSET_PATTERN = /^[+-](0\d|1[0-4]):[0-5]\d$/;

function readText(tag: Tag): string | null {
  const [text] = castArray(tag?.value);
  // Cameras write spaces or "----" for an unknown value.
  return typeof text === 'string' && /[^\s-]/.test(text) ? text.trim() : null;
}

function toPositiveNumber(value: unknown): number | null {
  return typeof value === 'number' && Number.isFinite(value) && value > 0 ? value : null;
}

function readFirstNumber(tag: Tag): number | null {
  return toPositiveNumber(castArray(tag?.value)[0]);
}

function readRational(tag: Tag): number | null {
  const [numerator, denominator = 1] = castArray(tag?.value);
  return toPositiveNumber(Number(numerator) / Number(denominator));
}

/** Returns "NIKON D5000" for "NIKON CORPORATION" and "NIKON D5000", and "Apple iPhone 7" for "Apple" and "iPhone 7". */
function formatCameraName(make: string | null, model: string | null): string | null {
  const brand = make?.replace(COMPANY_SUFFIX_PATTERN, '') ?? null;
  if (brand === null || model === null) return brand ?? model;
  return model.toLowerCase().includes(brand.toLowerCase()) ? model : `${brand} ${model}`;
}

function readLocalDateTime(tag: Tag): string | null {
  const match = DATE_TIME_PATTERN.exec(readText(tag) ?? '');
  if (!match) return null;
  const [, year, month, day, time] = match;
  const dateTime = DateTime.fromISO(`${year}-${month}-${day}T${time}`, { zone: 'utc' });
  return dateTime.toISO({ includeOffset: false, suppressMilliseconds: true });
}

function readCoordinates(gps: ExpandedTags['gps']): Coordinates | null {
  const { data: coordinates } = coordinatesSchema.safeParse({
    latitude: gps?.Latitude,
    longitude: gps?.Longitude,
  });
  // A camera without a fix writes 0, 0, and so does Android when it redacts the position.
  return coordinates && (coordinates.latitude !== 0 || coordinates.longitude !== 0) ? coordinates : null;
}

function toPhotoMetadata({ exif, gps }: ExpandedTags): PhotoMetadata {
  const exposureSeconds = readRational(exif?.ExposureTime);
  const iso = readFirstNumber(exif?.ISOSpeedRatings);
  return {
    camera: formatCameraName(readText(exif?.Make), readText(exif?.Model)),
    lens: readText(exif?.LensModel),
    focalMm: readRational(exif?.FocalLength),
    aperture: readRational(exif?.FNumber),
    shutter: exposureSeconds === null ? null : formatShutter(exposureSeconds),
    iso: iso === MAX_ISO_TAG_VALUE ? (readFirstNumber(exif?.RecommendedExposureIndex) ?? iso) : iso,
    coordinates: readCoordinates(gps),
    localDateTime: readLocalDateTime(exif?.DateTimeOriginal),
    utcOffset: readText(exif?.OffsetTimeOriginal)?.match(UTC_OFFSET_PATTERN)?.[0] ?? null,
  };
}

/** Reads the EXIF data of an image file. It never throws: unreadable `bytes` give `EMPTY_METADATA`. */
export function parsePhotoMetadata(bytes: ArrayBuffer): PhotoMetadata {
  try {
    // For XMP the library would require @xmldom/xmldom, which metro.config.js excludes from the bundle.
    return toPhotoMetadata(loadTags(bytes, { expanded: true, excludeTags: { xmp: true } }));
  } catch {
    return EMPTY_METADATA;
  }
}
