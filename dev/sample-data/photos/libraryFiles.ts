import range from 'lodash/range';

import type { FileBytes } from '../../stand-ins/imageCodec';
import { LISBON } from '../locations';
import type { ExifFields } from './embedExif';
import { SAMPLE_SCENES, type SampleScene } from './sampleScenes';

/** A file in the simulated photo library: literal bytes, or a JPEG to be rendered. */
export type LibraryFile = { fileName: string } & (
  { bytes: FileBytes } | { scene: SampleScene; exif: ExifFields }
);

/** Golden hour in Lisbon, 25 minutes before the 19:06 sunset. */
export const SAMPLE_EXIF = {
  make: 'FUJIFILM',
  model: 'X-T5',
  lens: 'XF16-55mmF2.8 R LM WR',
  focalMm: 24,
  aperture: 8,
  exposureSeconds: 1 / 250,
  iso: [200],
  dateTimeOriginal: '2027:10:10 18:41:05',
  offsetTimeOriginal: '+01:00',
  coordinates: LISBON,
} satisfies ExifFields;

export function createLibraryPhoto(exif: ExifFields): LibraryFile {
  return { fileName: 'DSCF0001.JPG', scene: { ...SAMPLE_SCENES.river, isLandscape: true }, exif };
}

export const SAMPLE_LIBRARY_PHOTO = createLibraryPhoto(SAMPLE_EXIF);

export const TEXT_FILE: LibraryFile = {
  fileName: 'packing-list.jpg',
  bytes: new TextEncoder().encode('Tripod, filters, spare battery'),
};

/** Returns `photoCount` (at most 60) photos of one evening, a minute apart. */
export function createLibraryPhotos(photoCount: number): LibraryFile[] {
  const scenes = Object.values(SAMPLE_SCENES);
  return range(photoCount).map((index) => ({
    fileName: `DSCF${1001 + index}.JPG`,
    scene: scenes[index % scenes.length] ?? SAMPLE_SCENES.river,
    exif: { ...SAMPLE_EXIF, dateTimeOriginal: `2027:10:10 18:${String(59 - index).padStart(2, '0')}:00` },
  }));
}
