import type { Coordinates } from '../location/coordinates';
import type { PhotoMetadata } from './parsePhotoMetadata';

export const MAX_PHOTO_BYTE_COUNT = 100_000_000;
export const MAX_IMPORT_COUNT = 50;
export const THUMBNAIL_LONG_EDGE_PX = 512;

/** A temporary file from the photo library or the in-app camera. */
export interface SourceFile {
  uri: string;
  /** For messages only; it never becomes part of a path. */
  fileName: string;
  /** Present for a photo from the in-app camera. */
  capture?: { takenAtMs: number; position: Coordinates | null };
}

/** A source file that the phone can decode, with its temporary thumbnail. */
export interface PreparedFile extends SourceFile {
  thumbnailUri: string;
  extension: string;
  metadata: PhotoMetadata;
}

export type ImportFailure = 'too-large' | 'not-an-image' | 'undecodable' | 'unreadable' | 'write-failed';

export const IMPORT_FAILURE_TEXTS: Record<ImportFailure, { title: string; message: string }> = {
  'too-large': {
    title: 'This file is over\u00A0100\u00A0MB',
    message: 'Export a smaller copy from your photo app, then add that.',
  },
  'not-an-image': {
    title: 'This file isn’t a\u00A0photo',
    message: 'Choose a JPEG, HEIC, PNG or WebP image.',
  },
  undecodable: {
    title: 'Couldn’t open this\u00A0photo',
    message: 'It may be damaged. If it’s a RAW or TIFF file, export it as a JPEG first.',
  },
  unreadable: {
    title: 'Couldn’t read this\u00A0file',
    message: 'If it’s kept in the cloud, download it in your photo app first.',
  },
  'write-failed': {
    title: 'Couldn’t save this\u00A0photo',
    message: 'Check that your phone has free storage, then try again.',
  },
};
