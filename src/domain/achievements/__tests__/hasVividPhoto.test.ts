import { hasVividPhoto } from '../hasVividPhoto';

const KM_PER_DEGREE_OF_LATITUDE = 111.2;
const PHOTO = {
  takenAtMs: Date.parse('2027-10-12T18:00:00Z'),
  utcOffsetMinutes: 0,
  latitude: 40,
  longitude: 0,
};

function createScore({ score, distanceKm = 0, isoDate = '2027-10-12' }) {
  return {
    isoDate,
    latitude: PHOTO.latitude + distanceKm / KM_PER_DEGREE_OF_LATITUDE,
    longitude: PHOTO.longitude,
    score,
  };
}

describe('hasVividPhoto', () => {
  it('accepts a Vivid score 49 km away', () => {
    expect(hasVividPhoto([PHOTO], [createScore({ score: 80, distanceKm: 49 })])).toBe(true);
  });

  it('rejects a Vivid score 51 km away', () => {
    expect(hasVividPhoto([PHOTO], [createScore({ score: 80, distanceKm: 51 })])).toBe(false);
  });

  it('uses the nearest score, not the highest within range', () => {
    const scores = [createScore({ score: 80, distanceKm: 30 }), createScore({ score: 60, distanceKm: 5 })];

    expect(hasVividPhoto([PHOTO], scores)).toBe(false);
  });

  it('uses the highest score of the date for a photo without a location', () => {
    const scores = [createScore({ score: 60 }), createScore({ score: 80, distanceKm: 900 })];

    expect(hasVividPhoto([{ ...PHOTO, latitude: null, longitude: null }], scores)).toBe(true);
  });

  it('ignores the score of another date', () => {
    expect(hasVividPhoto([PHOTO], [createScore({ score: 80, isoDate: '2027-10-11' })])).toBe(false);
  });

  it('dates a photo by its own UTC offset', () => {
    const photo = { ...PHOTO, takenAtMs: Date.parse('2027-10-12T19:00:00-07:00'), utcOffsetMinutes: -420 };

    expect(hasVividPhoto([photo], [createScore({ score: 80 })])).toBe(true);
  });
});
