/** The number of leading bytes that identify a file's format. */
export const SIGNATURE_BYTE_COUNT = 16;

/** Patterns for the leading bytes, read as Latin-1. */
const SIGNATURES_BY_EXTENSION = {
  jpg: /^\xFF\xD8\xFF/,
  png: /^\x89PNG/,
  webp: /^RIFF.{4}WEBP/s,
  heic: /^.{4}ftyp(hei[cmsx]|hev[cx]|mif1|msf1)/s,
  avif: /^.{4}ftypavi[fs]/s,
  gif: /^GIF8[79]a/,
  tif: /^(II\*\0|MM\0\*)/,
  cr3: /^.{4}ftypcrx/s,
  raf: /^FUJIFILMCCD-RAW/,
  orf: /^(IIR[OS]|MMOR)/,
  rw2: /^IIU\0/,
};

/** RAW formats with the TIFF signature, which other apps distinguish by the extension. */
const TIFF_RAW_EXTENSIONS = ['arw', 'cr2', 'dng', 'nef', 'nrw', 'pef', 'srw'];

export const IMAGE_EXTENSIONS: readonly string[] = [
  ...Object.keys(SIGNATURES_BY_EXTENSION),
  ...TIFF_RAW_EXTENSIONS,
];

/**
 * Returns the member of `IMAGE_EXTENSIONS` for the format of `leadingBytes`, or null if they are not an image.
 * The content decides, because the Android picker gives HEIC files the extension `.jpeg`.
 */
export function detectImageExtension(leadingBytes: Uint8Array, fileName: string): string | null {
  const signature = String.fromCharCode(...leadingBytes.subarray(0, SIGNATURE_BYTE_COUNT));
  const [extension = null] =
    Object.entries(SIGNATURES_BY_EXTENSION).find(([, pattern]) => pattern.test(signature)) ?? [];
  if (extension !== 'tif') return extension;
  return (
    TIFF_RAW_EXTENSIONS.find((rawExtension) => fileName.toLowerCase().endsWith(`.${rawExtension}`)) ?? 'tif'
  );
}
