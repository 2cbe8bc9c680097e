import { detectImageExtension } from '@/domain/photos/detectImageExtension';
import { parsePhotoMetadata } from '@/domain/photos/parsePhotoMetadata';
import { createNewPhotoDraft } from '@/domain/photos/photoDraft';
import { createPhotoFormSchema } from '@/domain/photos/photoForm';

import { describeReference, readReferenceFile, readReferenceJson } from './referenceFiles';

const EXTENSIONS_BY_MIME_TYPE = {
  'image/jpeg': 'jpg',
  'image/heic': 'heic',
  'image/heif': 'heic',
  'image/png': 'png',
  'image/webp': 'webp',
};

/** ExifTool's values are raw: blank and zero mean null, and the first of two counts. */
function toExpectedNumber(rawValue) {
  const value = parseFloat(rawValue);
  return value ? expect.closeTo(value, 6) : null;
}

function toExpectedDateTime(rawValue) {
  if (rawValue === null || rawValue.startsWith('0000')) return null;
  const [date, time] = rawValue.split(' ');
  return `${date.replaceAll(':', '-')}T${time}`;
}

function toExpectedShutter(exposureSeconds) {
  if (!exposureSeconds) return null;
  return exposureSeconds < 1 ? `1/${Math.round(1 / exposureSeconds)}` : `${exposureSeconds}s`;
}

describeReference('photo metadata against ExifTool', 'photos/expected.json', () => {
  describe.each(readReferenceJson('photos/expected.json'))('$file', (expected) => {
    const bytes = Uint8Array.from(readReferenceFile(`photos/${expected.file}`));

    it('has the same values', () => {
      expect(parsePhotoMetadata(bytes.buffer)).toEqual({
        camera: expected.model && expect.stringContaining(expected.model),
        lens: expected.lens,
        focalMm: toExpectedNumber(expected.focalLengthMm),
        aperture: toExpectedNumber(expected.fNumber),
        shutter: toExpectedShutter(expected.exposureTimeSec),
        iso: toExpectedNumber(expected.iso),
        coordinates: expected.latitude
          ? { latitude: toExpectedNumber(expected.latitude), longitude: toExpectedNumber(expected.longitude) }
          : null,
        localDateTime: toExpectedDateTime(expected.dateTimeOriginal),
        utcOffset: expected.offsetTimeOriginal,
      });
    });

    it('has the same format', () => {
      expect(detectImageExtension(bytes, 'photo.jpeg')).toBe(EXTENSIONS_BY_MIME_TYPE[expected.mimeType]);
    });

    it('needs only a title to be saved', () => {
      const phoneClock = { timeZone: 'Asia/Tokyo', uses24HourClock: false };
      const { values, timeContext } = createNewPhotoDraft(
        { metadata: parsePhotoMetadata(bytes.buffer) },
        phoneClock,
        0,
      );

      expect(createPhotoFormSchema(timeContext).safeParse({ ...values, title: 'Sky' }).error).toBeUndefined();
    });
  });
});
