import { LISBON, NEW_YORK, OIA } from '../../../../dev/sample-data/locations';
import { EMPTY_METADATA } from '../parsePhotoMetadata';
import { createNewPhotoDraft, createPhotoDraft } from '../photoDraft';
import { createPhotoFormSchema } from '../photoForm';
import { createPointLocation } from '../photoLocation';

const NOW_MS = Date.parse('2027-10-12T17:15:00Z');
const localDateTime = '2021-08-28T09:02:40';

function createDraft(metadata, timeZone = LISBON.timeZone) {
  return createNewPhotoDraft(
    { metadata: { ...EMPTY_METADATA, ...metadata } },
    { timeZone, uses24HourClock: true },
    NOW_MS,
  );
}

function saveDraft({ values, timeContext }, changes = {}) {
  return createPhotoFormSchema(timeContext).parse({ ...values, title: 'Sky', ...changes });
}

describe('the draft of a new photo', () => {
  it.each(['Pacific/Kiritimati', 'Asia/Kathmandu', 'UTC', 'Pacific/Pago_Pago'])(
    'shows a capture time without a zone unchanged on a phone in %s',
    (timeZone) => {
      expect(createDraft({ localDateTime }, timeZone).values).toMatchObject({
        isoDate: '2021-08-28',
        time: '09:02',
      });
    },
  );

  it.each([
    ['the recorded offset first', { utcOffset: '+05:45', coordinates: OIA }, '+05:45'],
    ['the zone of the position second', { coordinates: OIA }, '+03:00'],
    ['the zone of the phone last', {}, '+01:00'],
  ])('uses %s', (_description, metadata, expectedOffset) => {
    const { takenAtMs } = saveDraft(createDraft({ localDateTime, ...metadata }));

    expect(takenAtMs).toBe(Date.parse(localDateTime + expectedOffset));
  });

  it('uses the zone of a location that the user adds', () => {
    const details = saveDraft(createDraft({ localDateTime }), { location: createPointLocation(NEW_YORK) });

    expect(details.takenAtMs).toBe(Date.parse(`${localDateTime}-04:00`));
  });

  it('keeps a recorded offset when the user adds a location', () => {
    const draft = createDraft({ localDateTime, utcOffset: '+01:00' });

    expect(saveDraft(draft, { location: createPointLocation(NEW_YORK) }).utcOffsetMinutes).toBe(60);
  });

  it('has the current time, and no kind from it, if the file is undated', () => {
    expect(createDraft({ coordinates: LISBON })).toMatchObject({
      isUndated: true,
      values: { isoDate: '2027-10-12', time: '18:15', kind: 'other' },
    });
  });

  it('rounds the focal length and the aperture', () => {
    expect(createDraft({ focalMm: 3.99, aperture: 1.7799999 }).values).toMatchObject({
      focalMm: '4 mm',
      aperture: 'f/1.78',
    });
  });

  it('moves out-of-range values from their fields to the hints', () => {
    expect(createDraft({ iso: 20, aperture: 0.640234375 })).toMatchObject({
      values: { iso: '', aperture: '' },
      hints: { iso: expect.stringContaining('ISO 20'), aperture: expect.stringContaining('f/0.64') },
    });
  });
});

describe('the draft of a stored photo', () => {
  it.each([
    ['has no location', { localDateTime }],
    ['has an offset other than its zone’s', { localDateTime, utcOffset: '-05:00', coordinates: OIA }],
    [
      'is in the first of two repeated hours',
      { localDateTime: '2027-10-31T01:30:00', utcOffset: '+01:00', coordinates: LISBON },
    ],
    [
      'is in the second of two repeated hours',
      { localDateTime: '2027-10-31T01:30:00', utcOffset: '+00:00', coordinates: LISBON },
    ],
    ['has camera details', { localDateTime, focalMm: 1200, aperture: 0.95, shutter: '30s', iso: 12_800 }],
  ])('saves unchanged after travel if the photo %s', (_description, metadata) => {
    const details = saveDraft(createDraft(metadata));

    const draft = createPhotoDraft(details, [], { timeZone: 'Asia/Tokyo', uses24HourClock: false });

    expect(saveDraft(draft)).toEqual(details);
  });

  it('follows daylight saving time when the date changes', () => {
    const details = saveDraft(createDraft({ localDateTime, coordinates: OIA }));

    const draft = createPhotoDraft(details, [], { timeZone: LISBON.timeZone, uses24HourClock: true });

    expect(saveDraft(draft, { isoDate: '2021-12-28' }).utcOffsetMinutes).toBe(120);
  });
});
