import round from 'lodash/round';
import type { z } from 'zod';

import { MAX_SELECTABLE_DATE, MIN_SELECTABLE_DATE } from '../time/isoDate';
import { parseShutter } from './cameraSettings';
import { createCaptureTime, parseUtcOffsetMinutes, resolveCaptureTime } from './captureTime';
import type { CaptureTime, PhotoDetails } from './photo';
import { apertureSchema, focalMmSchema, isoSchema, MAX_EQUIPMENT_NAME_LENGTH } from './photoFields';
import { suggestPhotoKind } from './photoLight';
import { createPointLocation, type PhotoLocation, toLocationFields } from './photoLocation';
import type { PreparedFile } from './sourceFile';

export type PrefillSource = Pick<PreparedFile, 'metadata' | 'capture'>;

/** The values for what a file does not record. */
interface PrefillDefaults {
  takenAtMs: number;
  timeZone: string;
  location: PhotoLocation | null;
}

/** Returns the capture time that `source` records, or null. `timeZone` applies if it records no offset. */
export function readCaptureTime({ metadata, capture }: PrefillSource, timeZone: string): CaptureTime | null {
  if (capture) return createCaptureTime(capture.takenAtMs, timeZone);

  const { localDateTime, utcOffset } = metadata;
  if (localDateTime === null || localDateTime < MIN_SELECTABLE_DATE || localDateTime > MAX_SELECTABLE_DATE)
    return null;
  return resolveCaptureTime(
    localDateTime,
    utcOffset === null ? null : parseUtcOffsetMinutes(utcOffset),
    timeZone,
  );
}

/** Returns `value` rounded to `decimalCount` decimals, or null if that fails `rangeSchema`. */
function roundIfInRange(value: number | null, decimalCount: number, rangeSchema: z.ZodNumber): number | null {
  return value === null ? null : (rangeSchema.safeParse(round(value, decimalCount)).data ?? null);
}

/** Returns details with an empty title and otherwise valid values, so that embedded data never blocks a save. */
export function prefillPhotoDetails(source: PrefillSource, defaults: PrefillDefaults): PhotoDetails {
  const { metadata, capture } = source;
  const coordinates = capture?.position ?? metadata.coordinates;
  const location = coordinates ? createPointLocation(coordinates) : defaults.location;
  const timeZone = location?.timeZone ?? defaults.timeZone;
  const captureTime = readCaptureTime(source, timeZone);

  return {
    ...(captureTime ?? createCaptureTime(defaults.takenAtMs, timeZone)),
    ...toLocationFields(location),
    title: '',
    kind: captureTime ? suggestPhotoKind(location, captureTime.takenAtMs) : 'other',
    camera: metadata.camera?.slice(0, MAX_EQUIPMENT_NAME_LENGTH) ?? null,
    lens: metadata.lens?.slice(0, MAX_EQUIPMENT_NAME_LENGTH) ?? null,
    focalMm: roundIfInRange(metadata.focalMm, 0, focalMmSchema),
    aperture: roundIfInRange(metadata.aperture, 2, apertureSchema),
    shutter: parseShutter(metadata.shutter ?? '').status === 'valid' ? metadata.shutter : null,
    iso: roundIfInRange(metadata.iso, 0, isoSchema),
    note: null,
  };
}
