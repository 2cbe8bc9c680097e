import memoize from 'lodash/memoize';

import { detectImageExtension } from '@/domain/photos/detectImageExtension';
import { THUMBNAIL_LONG_EDGE_PX } from '@/domain/photos/sourceFile';

import type { FileBytes, ImageCodec } from '../stand-ins/imageCodec';

const JPEG_QUALITY = 0.92;

/** Phones decode HEIC and most browsers do not. With this picture in its place, the rest of the import still runs. */
const HEIC_SUBSTITUTE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
  <rect width="100%" height="100%" fill="#2B2F77"/>
  <g fill="#FFFFFF" font-family="sans-serif" text-anchor="middle">
    <text x="400" y="270" font-size="96">HEIC</text>
    <text x="400" y="340" font-size="38">Visible on a phone</text>
  </g>
</svg>`;

function createSvgUrl(svgDocument: string): string {
  return URL.createObjectURL(new Blob([svgDocument], { type: 'image/svg+xml' }));
}

const getImageUrl = memoize((bytes: FileBytes) =>
  detectImageExtension(bytes, '') === 'heic'
    ? createSvgUrl(HEIC_SUBSTITUTE_SVG)
    : URL.createObjectURL(new Blob([bytes])),
);

async function loadImage(url: string): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = url;
  await image.decode();
  return image;
}

function encodeJpeg(image: HTMLImageElement, scale: number): FileBytes {
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(image.width * scale);
  canvas.height = Math.round(image.height * scale);
  canvas.getContext('2d', { willReadFrequently: true })?.drawImage(image, 0, 0, canvas.width, canvas.height);
  // `toBlob` waits for idle time, which a page that is starting does not have.
  const [, base64 = ''] = canvas.toDataURL('image/jpeg', JPEG_QUALITY).split(',');
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

export const CANVAS_IMAGE_CODEC: ImageCodec = {
  renderJpeg: memoize(async (svgDocument: string) =>
    encodeJpeg(await loadImage(createSvgUrl(svgDocument)), 1),
  ),
  async renderThumbnail(imageBytes) {
    const image = await loadImage(getImageUrl(imageBytes));
    return encodeJpeg(image, THUMBNAIL_LONG_EDGE_PX / Math.max(image.width, image.height));
  },
  getDisplayUri: (fileUri, bytes) => `${getImageUrl(bytes)}#${fileUri}`,
};
