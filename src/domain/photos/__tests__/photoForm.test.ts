import { createPhotoFormSchema } from '../photoForm';

const schema = createPhotoFormSchema({
  phoneClock: { timeZone: 'Europe/Lisbon', uses24HourClock: false },
  fixedOffsetMinutes: null,
  subMinuteMs: 0,
});

function parseForm(changes) {
  const emptyFields = { note: '', camera: '', lens: '', focalMm: '', aperture: '', shutter: '', iso: '' };
  const requiredFields = {
    title: 'Sky',
    kind: 'sunset',
    isoDate: '2027-10-12',
    time: '18:41',
    location: null,
  };
  return schema.safeParse({ ...emptyFields, ...requiredFields, ...changes });
}

describe('photo form', () => {
  it.each([
    ['title', '  Tagus \n on fire ', 'Tagus on fire'],
    ['title', 'x'.repeat(80), 'x'.repeat(80)],
    ['aperture', 'f/2.8', 2.8],
    ['aperture', '2,8', 2.8],
    ['aperture', 'F 2.8', 2.8],
    ['aperture', 'ƒ/2.8', 2.8],
    ['aperture', '1:2.8', 2.8],
    ['aperture', '0.7', 0.7],
    ['aperture', '64', 64],
    ['focalMm', '24mm', 24],
    ['focalMm', '4,67 MM', 5],
    ['focalMm', '1,200 mm', 1200],
    ['iso', 'ISO 400', 400],
    ['iso', '12,800', 12_800],
    ['iso', '12 800', 12_800],
    ['iso', '25', 25],
    ['iso', '409600', 409_600],
    ['shutter', '1/250', '1/250'],
    ['shutter', '1 / 250 sec', '1/250'],
    ['shutter', '1/8,000', '1/8000'],
    ['shutter', '0.004', '1/250'],
    ['shutter', '1/3', '1/3'],
    ['shutter', '0.5s', '0.5s'],
    ['shutter', '½', '0.5s'],
    ['shutter', '1,3', '1.3s'],
    ['shutter', '30”', '30s'],
    ['shutter', '4 min', '240s'],
    ['shutter', 'bulb', 'Bulb'],
    ['iso', '  ', null],
    ['note', '\n', null],
  ])('reads the %s %j', (field, text, expectedValue) => {
    expect(parseForm({ [field]: text }).data[field]).toBe(expectedValue);
  });

  it.each([
    ['title', '   ', 'Title required'],
    ['title', 'x'.repeat(81), 'Use at most 80 characters'],
    ['iso', '24', 'ISO must be between 25 and 409600'],
    ['iso', '409601', 'ISO must be between 25 and 409600'],
    ['iso', '100.5', 'Enter a whole number, like 400'],
    ['aperture', '0.69', 'Aperture must be between 0.7 and 64'],
    ['aperture', 'f/65', 'Aperture must be between 0.7 and 64'],
    ['aperture', 'wide', 'Enter an aperture like f/2.8'],
    ['focalMm', '0', 'Focal length must be between 1 and 5000 mm'],
    ['focalMm', '24-70mm', 'Enter one length, like 24 mm'],
    ['shutter', '30', 'Do you mean 1/30 or 30s?'],
    ['shutter', '1/0', 'Enter a speed like 1/250 or 2s'],
    ['time', '6:41', 'Add AM or PM'],
    ['time', '25:00', 'Enter a time like 18:41 or 6:41 PM'],
  ])('explains why the %s %j is invalid', (field, text, message) => {
    expect(parseForm({ [field]: text }).error.issues).toMatchObject([{ path: [field], message }]);
  });
});
