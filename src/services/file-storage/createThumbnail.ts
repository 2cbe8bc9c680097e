import { Image, type ImageRef } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { THUMBNAIL_LONG_EDGE_PX } from '@/domain/photos/sourceFile';

import { ImageDecodeError } from './FileStorage';

const JPEG_QUALITY = 0.85;

async function writeThumbnail(source: ImageRef | string, longEdge: 'width' | 'height'): Promise<string> {
  const context = ImageManipulator.manipulate(source);
  try {
    const thumbnail = await context.resize({ [longEdge]: THUMBNAIL_LONG_EDGE_PX }).renderAsync();
    const { uri } = await thumbnail
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => thumbnail.release());
    return uri;
  } finally {
    context.release();
  }
}

export async function createThumbnail(sourceUri: string): Promise<string> {
  // expo-image applies the EXIF orientation and downsamples while it decodes. Given the URI, the manipulator
  // would decode every pixel, which is 400 MB for 100 megapixels.
  const image = await Image.loadAsync(sourceUri, {
    maxWidth: THUMBNAIL_LONG_EDGE_PX,
    maxHeight: THUMBNAIL_LONG_EDGE_PX,
  }).catch((cause: unknown) => {
    throw new ImageDecodeError(`sourceUri must be a decodable image, received ${sourceUri}`, { cause });
  });

  try {
    // On Android the manipulator rejects an animated `image`, but decodes its first frame from the URI.
    const source = image.isAnimated ? sourceUri : image;
    return await writeThumbnail(source, image.width >= image.height ? 'width' : 'height');
  } finally {
    image.release();
    // `loadAsync` always writes to the disk cache, where a copy would remain after the photo is deleted.
    await Image.clearDiskCache();
  }
}
