import { z } from 'zod';

import { createOptionalTextSchema, noteSchema } from '../text/textFields';
import type { ClockFormat } from '../time/formatClockTime';
import { parseClockTime } from '../time/parseClockTime';
import { parseAperture, parseFocalLengthMm, parseIso, parseShutter } from './cameraSettings';
import { resolveCaptureTime } from './captureTime';
import { type CaptureTime, PHOTO_KINDS, type PhotoDetails, type PhotoKind } from './photo';
import {
  apertureSchema,
  focalMmSchema,
  isoSchema,
  MAX_EQUIPMENT_NAME_LENGTH,
  titleSchema,
} from './photoFields';
import { type PhotoLocation, toLocationFields } from './photoLocation';

/** The editor's fields, as typed. */
export interface PhotoFormValues {
  title: string;
  kind: PhotoKind;
  note: string;
  isoDate: string;
  time: string;
  location: PhotoLocation | null;
  camera: string;
  lens: string;
  focalMm: string;
  aperture: string;
  shutter: string;
  iso: string;
}

/** What the editor needs, beyond its fields, to convert the date and time to an instant. */
export interface PhotoTimeContext {
  phoneClock: ClockFormat;
  /** Null uses the zone of the location field, else the phone's. */
  fixedOffsetMinutes: number | null;
  /** The seconds that the time field omits. They keep the photos of one minute in order. */
  subMinuteMs: number;
}

type TimeFields = Pick<PhotoFormValues, 'isoDate' | 'time' | 'location'>;

const TIME_MESSAGES = { ambiguous: 'Add AM or PM', invalid: 'Enter a time like 18:41 or 6:41 PM' };

/** `fields.time` is `HH:mm`. */
function toCaptureTime({ isoDate, time, location }: TimeFields, context: PhotoTimeContext): CaptureTime {
  const timeZone = location?.timeZone ?? context.phoneClock.timeZone;
  const captureTime = resolveCaptureTime(`${isoDate}T${time}`, context.fixedOffsetMinutes, timeZone);
  return { ...captureTime, takenAtMs: captureTime.takenAtMs + context.subMinuteMs };
}

/** Returns the capture time that `fields` would save, or null while the time is not valid. */
export function parseTimeFields(fields: TimeFields, context: PhotoTimeContext): CaptureTime | null {
  const parsedTime = parseClockTime(fields.time, context.phoneClock.uses24HourClock);
  return parsedTime.status === 'valid'
    ? toCaptureTime({ ...fields, time: parsedTime.isoTime }, context)
    : null;
}

function rejectField(refinement: z.RefinementCtx, message: string): never {
  refinement.addIssue(message);
  return z.NEVER;
}

function createOptionalNumberSchema(
  parseNumber: (text: string) => number | null,
  rangeSchema: z.ZodNumber,
  formatMessage: string,
): z.ZodType<number | null, string> {
  return z
    .string()
    .trim()
    .transform((text, refinement) =>
      text === '' ? null : (parseNumber(text) ?? rejectField(refinement, formatMessage)),
    )
    .pipe(rangeSchema.nullable());
}

const shutterSchema = z
  .string()
  .trim()
  .transform((text, refinement) => {
    if (text === '') return null;
    const parsedShutter = parseShutter(text);
    if (parsedShutter.status === 'valid') return parsedShutter.shutter;
    const isAmbiguous = parsedShutter.status === 'ambiguous';
    return rejectField(
      refinement,
      isAmbiguous ? `Do you mean 1/${text} or ${text}s?` : 'Enter a speed like 1/250 or 2s',
    );
  });

export function createPhotoFormSchema(context: PhotoTimeContext): z.ZodType<PhotoDetails, PhotoFormValues> {
  return z
    .object({
      title: titleSchema,
      kind: z.enum(PHOTO_KINDS),
      note: noteSchema,
      isoDate: z.iso.date(),
      time: z.string().transform((text, refinement) => {
        const parsedTime = parseClockTime(text, context.phoneClock.uses24HourClock);
        return parsedTime.status === 'valid'
          ? parsedTime.isoTime
          : rejectField(refinement, TIME_MESSAGES[parsedTime.status]);
      }),
      location: z.custom<PhotoLocation | null>(),
      camera: createOptionalTextSchema(MAX_EQUIPMENT_NAME_LENGTH),
      lens: createOptionalTextSchema(MAX_EQUIPMENT_NAME_LENGTH),
      focalMm: createOptionalNumberSchema(parseFocalLengthMm, focalMmSchema, 'Enter one length, like 24 mm'),
      aperture: createOptionalNumberSchema(parseAperture, apertureSchema, 'Enter an aperture like f/2.8'),
      shutter: shutterSchema,
      iso: createOptionalNumberSchema(parseIso, isoSchema, 'Enter a whole number, like 400'),
    })
    .transform(({ isoDate, time, location, ...fields }) => ({
      ...fields,
      ...toLocationFields(location),
      ...toCaptureTime({ isoDate, time, location }, context),
    }));
}
