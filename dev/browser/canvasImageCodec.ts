import memoize from 'lodash/memoize';

import { THUMBNAIL_LONG_EDGE_PX } from '@/domain/photos/sourceFile';

import type { FileBytes, ImageCodec } from '../stand-ins/imageCodec';

const JPEG_QUALITY = 0.92;

function encodeJpeg(image: HTMLImageElement | ImageBitmap, scale: number): FileBytes {
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(image.width * scale);
  canvas.height = Math.ceil(image.height * scale);
  canvas.getContext('2d', { willReadFrequently: true })?.drawImage(image, 0, 0, canvas.width, canvas.height);
  // `toBlob` waits for idle time, which a page that is starting does not have.
  const [, base64 = ''] = canvas.toDataURL('image/jpeg', JPEG_QUALITY).split(',');
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

const getObjectUrl = memoize((bytes: FileBytes) => URL.createObjectURL(new Blob([bytes])));

export const CANVAS_IMAGE_CODEC: ImageCodec = {
  renderJpeg: memoize(async (svgDocument: string) => {
    const image = new Image();
    image.src = `data:image/svg+xml,${encodeURIComponent(svgDocument)}`;
    await image.decode();
    return encodeJpeg(image, 1);
  }),
  async renderThumbnail(imageBytes) {
    const bitmap = await createImageBitmap(new Blob([imageBytes]));
    return encodeJpeg(bitmap, THUMBNAIL_LONG_EDGE_PX / Math.max(bitmap.width, bitmap.height));
  },
  getDisplayUri: (fileUri, bytes) => `${getObjectUrl(bytes)}#${fileUri}`,
};
