import * as fc from 'fast-check';

import { embedExif } from '../../../../dev/sample-data/photos/embedExif';
import { SAMPLE_EXIF } from '../../../../dev/sample-data/photos/libraryFiles';
import { PROPERTY_SEED } from '../../../../test/support/arbitraries';
import { EMPTY_METADATA, parsePhotoMetadata } from '../parsePhotoMetadata';
import { createNewPhotoDraft } from '../photoDraft';
import { createPhotoFormSchema } from '../photoForm';

const mockLoadXmlParser = jest.fn();
jest.mock('@xmldom/xmldom', () => mockLoadXmlParser());

const EMPTY_JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);
const parseExif = (fields) => parsePhotoMetadata(embedExif(EMPTY_JPEG, fields).buffer);

describe('parsePhotoMetadata', () => {
  it('reads every field', () => {
    expect(parseExif(SAMPLE_EXIF)).toEqual({
      camera: 'FUJIFILM X-T5',
      lens: 'XF16-55mmF2.8 R LM WR',
      focalMm: 24,
      aperture: 8,
      shutter: '1/250',
      iso: 200,
      coordinates: { latitude: 38.716, longitude: -9.131 },
      localDateTime: '2027-10-10T18:41:05',
      utcOffset: '+01:00',
    });
  });

  it('treats zero and blank values as absent', () => {
    const metadata = parseExif({
      make: '   ',
      lens: '----',
      focalMm: 0,
      aperture: 0,
      exposureSeconds: 0,
      iso: [0],
      dateTimeOriginal: '0000:00:00 00:00:00',
      offsetTimeOriginal: '   :  ',
      coordinates: { latitude: 0, longitude: 0 },
    });

    expect(metadata).toEqual(EMPTY_METADATA);
  });

  it('takes the first of two ISO values', () => {
    expect(parseExif({ iso: [200, 0] }).iso).toBe(200);
  });

  it('keeps a position on the equator', () => {
    const coordinates = { latitude: 0, longitude: -78.5 };

    expect(parseExif({ coordinates }).coordinates).toEqual(coordinates);
  });

  it.each([
    ['NIKON CORPORATION', 'NIKON D5000', 'NIKON D5000'],
    ['OLYMPUS IMAGING CORP.', 'E-M10', 'OLYMPUS E-M10'],
    ['Leica Camera AG', 'LEICA Q3', 'LEICA Q3'],
    ['Phase One', 'IQ4', 'Phase One IQ4'],
  ])('names the camera of make %j and model %j as %j', (make, model, expectedName) => {
    expect(parseExif({ make, model }).camera).toBe(expectedName);
  });

  it('returns no values for an empty file', () => {
    expect(parsePhotoMetadata(new ArrayBuffer(0))).toEqual(EMPTY_METADATA);
  });

  it('does not load the XML parser for a file with XMP data', () => {
    const xmpBytes = Buffer.from('http://ns.adobe.com/xap/1.0/\0<x:xmpmeta xmlns:x="adobe:ns:meta/"/>');
    const app1Segment = [0xff, 0xe1, 0, xmpBytes.length + 2, ...xmpBytes];

    parsePhotoMetadata(Uint8Array.of(0xff, 0xd8, ...app1Segment, 0xff, 0xd9).buffer);

    expect(mockLoadXmlParser).not.toHaveBeenCalled();
  });

  it('never lets corrupted metadata block a save', () => {
    const intactBytes = embedExif(EMPTY_JPEG, SAMPLE_EXIF);
    const byteChanges = fc.array(fc.tuple(fc.nat(intactBytes.length - 1), fc.nat(255)), {
      minLength: 20,
      maxLength: 60,
    });

    const property = fc.property(fc.noBias(byteChanges), (changes) => {
      const bytes = intactBytes.slice();
      for (const [index, value] of changes) bytes[index] = value;
      const phoneClock = { timeZone: 'Europe/Lisbon', uses24HourClock: true };

      const { values, timeContext } = createNewPhotoDraft(
        { metadata: parsePhotoMetadata(bytes.buffer) },
        phoneClock,
        0,
      );

      expect(createPhotoFormSchema(timeContext).safeParse({ ...values, title: 'Sky' }).error).toBeUndefined();
    });
    fc.assert(property, { seed: PROPERTY_SEED, numRuns: 500 });
  });
});
