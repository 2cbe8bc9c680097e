import { z } from 'zod';

import { coordinatesSchema } from '../location/location';
import { IMAGE_EXTENSIONS } from '../photos/detectImageExtension';
import { PHOTO_KINDS } from '../photos/photo';
import { settingsSchema } from '../settings/settings';

export const MANIFEST_FILE_NAME = 'longlight-backup.json';
export const MANIFEST_FORMAT = 'longlight-backup';
export const MANIFEST_VERSION = 1;
export const MAX_MANIFEST_BYTE_COUNT = 50_000_000;
export const BACKUP_DIRECTORY_PREFIX = 'Longlight backup';

/** Above the limit of every form, so that any journal that the app can store is valid. */
const MAX_TEXT_LENGTH = 10_000;
const MAX_UTC_OFFSET_MINUTES = 24 * 60;

export function getFileExtension(path: string): string {
  return path.slice(path.lastIndexOf('.') + 1).toLowerCase();
}

/** A photo's id becomes its file name, so an id is a UUID and has one spelling. */
const idSchema = z.guid().toLowerCase();
const textSchema = z.string().max(MAX_TEXT_LENGTH);
const timestampSchema = z.number().min(Date.parse('1000-01-01')).max(Date.parse('9999-01-01'));
const optionalTextSchema = textSchema.nullable().default(null);
const optionalAmountSchema = z.number().positive().nullable().default(null);
const ridgeSchema = z.number().min(0).max(90).nullable().default(null);

const spotSchema = coordinatesSchema.extend({
  id: idSchema,
  name: textSchema.min(1),
  timeZone: textSchema,
  note: optionalTextSchema,
  source: z.enum(['user', 'famous']),
  famousId: optionalTextSchema,
  eastRidgeDeg: ridgeSchema,
  westRidgeDeg: ridgeSchema,
  createdAtMs: timestampSchema,
  updatedAtMs: timestampSchema,
});

const photoSchema = z.object({
  id: idSchema,
  /** Relative to the manifest. */
  file: textSchema.refine((path) => IMAGE_EXTENSIONS.includes(getFileExtension(path))),
  /** Null if the file was already missing at export. */
  byteCount: z.number().nullable(),
  title: textSchema.min(1),
  kind: z.enum(PHOTO_KINDS),
  takenAtMs: timestampSchema,
  utcOffsetMinutes: z.number().min(-MAX_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES),
  latitude: coordinatesSchema.shape.latitude.nullable().default(null),
  longitude: coordinatesSchema.shape.longitude.nullable().default(null),
  spotId: idSchema.nullable().default(null),
  camera: optionalTextSchema,
  lens: optionalTextSchema,
  focalMm: optionalAmountSchema,
  aperture: optionalAmountSchema,
  shutter: optionalTextSchema,
  iso: optionalAmountSchema,
  note: optionalTextSchema,
  createdAtMs: timestampSchema,
});

/** Without `searchServerUrl`, a backup cannot redirect the user's searches. */
export const portableSettingsSchema = settingsSchema.omit({
  hasCompletedOnboarding: true,
  lastBackupAtMs: true,
  searchServerUrl: true,
});

export const manifestSchema = z.object({
  format: z.literal(MANIFEST_FORMAT),
  version: z.literal(MANIFEST_VERSION),
  createdAtMs: timestampSchema,
  spots: z.array(spotSchema),
  photos: z.array(photoSchema),
  achievements: z.array(z.object({ id: textSchema, unlockedAtMs: timestampSchema })),
  articlesRead: z.array(z.object({ id: textSchema, readAtMs: timestampSchema })),
  settings: portableSettingsSchema,
});

export type Manifest = z.infer<typeof manifestSchema>;
export type ManifestPhoto = z.infer<typeof photoSchema>;
