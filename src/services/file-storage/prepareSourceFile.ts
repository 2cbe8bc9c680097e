import isEqual from 'lodash/isEqual';

import { detectImageExtension, SIGNATURE_BYTE_COUNT } from '@/domain/photos/detectImageExtension';
import { EMPTY_METADATA, parsePhotoMetadata, type PhotoMetadata } from '@/domain/photos/parsePhotoMetadata';
import {
  type ImportFailure,
  MAX_PHOTO_BYTE_COUNT,
  type PreparedFile,
  type SourceFile,
} from '@/domain/photos/sourceFile';

import { type FileStorage, ImageDecodeError } from './FileStorage';

export type Preparation =
  { status: 'ready'; file: PreparedFile } | { status: 'failed'; failure: ImportFailure };

const METADATA_BYTE_COUNT = 1_000_000;
/** Formats that can store their metadata after the pixels. */
const TRAILING_METADATA_EXTENSIONS = ['avif', 'heic', 'png', 'tif', 'webp'];

async function readMetadata(
  fileStorage: FileStorage,
  uri: string,
  extension: string,
): Promise<PhotoMetadata> {
  const parseLeadingBytes = (maxByteCount: number): Promise<PhotoMetadata> =>
    fileStorage.readLeadingBytes(uri, maxByteCount).then(
      (bytes) => parsePhotoMetadata(bytes.buffer),
      () => EMPTY_METADATA,
    );

  const metadata = await parseLeadingBytes(METADATA_BYTE_COUNT);
  const needsWholeFile =
    isEqual(metadata, EMPTY_METADATA) && TRAILING_METADATA_EXTENSIONS.includes(extension);
  return needsWholeFile ? parseLeadingBytes(MAX_PHOTO_BYTE_COUNT) : metadata;
}

/**
 * Checks the size and format of `source`, then creates its thumbnail and reads its metadata. A file that could
 * never be saved therefore fails before the user fills in a form. The caller deletes the temporary thumbnail.
 */
export async function prepareSourceFile(fileStorage: FileStorage, source: SourceFile): Promise<Preparation> {
  const { uri, fileName } = source;
  let extension: string | null;
  try {
    const byteCount = await fileStorage.readByteCount(uri);
    if (byteCount > MAX_PHOTO_BYTE_COUNT) return { status: 'failed', failure: 'too-large' };
    extension = detectImageExtension(await fileStorage.readLeadingBytes(uri, SIGNATURE_BYTE_COUNT), fileName);
  } catch {
    return { status: 'failed', failure: 'unreadable' };
  }
  if (extension === null) return { status: 'failed', failure: 'not-an-image' };

  try {
    const thumbnailUri = await fileStorage.createThumbnail(uri);
    const metadata = await readMetadata(fileStorage, uri, extension);
    return { status: 'ready', file: { ...source, thumbnailUri, extension, metadata } };
  } catch (error) {
    return { status: 'failed', failure: error instanceof ImageDecodeError ? 'undecodable' : 'write-failed' };
  }
}
