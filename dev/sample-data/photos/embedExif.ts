import type { Coordinates } from '@/domain/location/coordinates';

export interface ExifFields {
  make?: string;
  model?: string;
  lens?: string;
  focalMm?: number;
  aperture?: number;
  exposureSeconds?: number;
  iso?: number[];
  /** `YYYY:MM:DD HH:MM:SS`. */
  dateTimeOriginal?: string;
  offsetTimeOriginal?: string;
  coordinates?: Coordinates;
}

/** One value of a big-endian TIFF directory. `type` is the field type of TIFF 6.0, section 2. */
interface TiffValue {
  type: number;
  count: number;
  bytes: number[];
}

/** Values by tag number. Integer keys iterate in ascending order, which TIFF requires. */
type TiffDirectory = Record<number, TiffValue | undefined>;

const RATIONAL_DENOMINATOR = 1_000_000;
/** Each directory, with its values, is padded to this size, so that all offsets are constants. */
const DIRECTORY_BYTE_COUNT = 512;
const ROOT_DIRECTORY_OFFSET = 8;
const EXIF_DIRECTORY_OFFSET = ROOT_DIRECTORY_OFFSET + DIRECTORY_BYTE_COUNT;
const GPS_DIRECTORY_OFFSET = EXIF_DIRECTORY_OFFSET + DIRECTORY_BYTE_COUNT;

const encodeUint16 = (value: number): number[] => [(value >>> 8) & 0xff, value & 0xff];
const encodeUint32 = (value: number): number[] => [...encodeUint16(value >>> 16), ...encodeUint16(value)];
const encodeText = (text: string): number[] => [...new TextEncoder().encode(text)];

function createAscii(text: string | undefined): TiffValue | undefined {
  if (text === undefined) return undefined;
  const bytes = encodeText(`${text}\0`);
  return { type: 2, count: bytes.length, bytes };
}

function createLong(value: number): TiffValue {
  return { type: 4, count: 1, bytes: encodeUint32(value) };
}

function createRationals(first: number | undefined, ...others: number[]): TiffValue | undefined {
  if (first === undefined) return undefined;
  const values = [first, ...others];
  const terms = values.flatMap((value) => [Math.round(value * RATIONAL_DENOMINATOR), RATIONAL_DENOMINATOR]);
  return { type: 5, count: values.length, bytes: terms.flatMap(encodeUint32) };
}

function encodeDirectory(directory: TiffDirectory, directoryOffset: number): Uint8Array {
  const entries = Object.entries(directory).flatMap(([tag, value]) =>
    value ? [{ tag: Number(tag), ...value }] : [],
  );
  // The entry count, 12 bytes an entry and the offset of the next directory precede the values.
  const valuesOffset = directoryOffset + 2 + entries.length * 12 + 4;
  const valueBytes: number[] = [];
  const entryBytes = entries.flatMap(({ tag, type, count, bytes }) => {
    const isInline = bytes.length <= 4;
    const valueField = isInline
      ? [...bytes, 0, 0, 0].slice(0, 4)
      : encodeUint32(valuesOffset + valueBytes.length);
    if (!isInline) valueBytes.push(...bytes);
    return [...encodeUint16(tag), ...encodeUint16(type), ...encodeUint32(count), ...valueField];
  });

  const directoryBytes = new Uint8Array(DIRECTORY_BYTE_COUNT);
  directoryBytes.set([...encodeUint16(entries.length), ...entryBytes, ...encodeUint32(0), ...valueBytes]);
  return directoryBytes;
}

function createGpsDirectory({ latitude, longitude }: Coordinates): TiffDirectory {
  return {
    0x0001: createAscii(latitude < 0 ? 'S' : 'N'),
    0x0002: createRationals(Math.abs(latitude), 0, 0),
    0x0003: createAscii(longitude < 0 ? 'W' : 'E'),
    0x0004: createRationals(Math.abs(longitude), 0, 0),
  };
}

/** Returns `fields` as the TIFF structure that every image format uses for EXIF data. */
export function encodeExif(fields: ExifFields): number[] {
  const rootDirectory = {
    0x010f: createAscii(fields.make),
    0x0110: createAscii(fields.model),
    0x8769: createLong(EXIF_DIRECTORY_OFFSET),
    0x8825: createLong(GPS_DIRECTORY_OFFSET),
  };
  const exifDirectory = {
    0x829a: createRationals(fields.exposureSeconds),
    0x829d: createRationals(fields.aperture),
    0x8827: fields.iso && { type: 3, count: fields.iso.length, bytes: fields.iso.flatMap(encodeUint16) },
    0x9003: createAscii(fields.dateTimeOriginal),
    0x9011: createAscii(fields.offsetTimeOriginal),
    0x920a: createRationals(fields.focalMm),
    0xa434: createAscii(fields.lens),
  };
  return [
    ...encodeText('MM\0*'),
    ...encodeUint32(ROOT_DIRECTORY_OFFSET),
    ...encodeDirectory(rootDirectory, ROOT_DIRECTORY_OFFSET),
    ...encodeDirectory(exifDirectory, EXIF_DIRECTORY_OFFSET),
    ...encodeDirectory(
      fields.coordinates ? createGpsDirectory(fields.coordinates) : {},
      GPS_DIRECTORY_OFFSET,
    ),
  ];
}

/** Returns `jpegBytes` with `fields` in an APP1 segment, directly after the start-of-image marker. */
export function embedExif(jpegBytes: Uint8Array, fields: ExifFields): Uint8Array<ArrayBuffer> {
  const payload = [...encodeText('Exif\0\0'), ...encodeExif(fields)];
  const segment = [0xff, 0xe1, ...encodeUint16(payload.length + 2), ...payload];
  return Uint8Array.from([...jpegBytes.subarray(0, 2), ...segment, ...jpegBytes.subarray(2)]);
}
