import type { PhotoPaths } from './photo';

/** Returns the paths of a photo's files. `extension` has no leading dot. Neither argument may be user text. */
export function getPhotoPaths(photoId: string, extension: string): PhotoPaths {
  return { filePath: `photos/${photoId}.${extension}`, thumbnailPath: `thumbnails/${photoId}.jpg` };
}
