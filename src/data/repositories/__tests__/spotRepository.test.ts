import { createSampleSpots, DEMO_SPOTS, GRACA_SPOT } from '../../../../dev/sample-data/sampleSpots';
import { openMemoryDatabase } from '../../../../test/support/openMemoryDatabase';
import { createRepositories } from '../createRepositories';

const GRACA_PHOTO = {
  id: 'photo-1',
  filePath: 'photos/1.jpg',
  thumbnailPath: 'thumbnails/1.jpg',
  title: 'Castle',
  kind: 'sunset',
  takenAtMs: 1,
  utcOffsetMinutes: 60,
  latitude: GRACA_SPOT.latitude,
  longitude: GRACA_SPOT.longitude,
  spotId: GRACA_SPOT.id,
  camera: null,
  lens: null,
  focalMm: null,
  aperture: null,
  shutter: null,
  iso: null,
  note: null,
  createdAtMs: 1,
};

describe('spot repository', () => {
  let spots;
  let photos;

  beforeEach(async () => {
    ({ spots, photos } = createRepositories(openMemoryDatabase));
    await spots.insertMissingSpots([...DEMO_SPOTS].reverse());
    await photos.savePhoto(GRACA_PHOTO);
  });

  it('lists the newest spot first', async () => {
    expect(await spots.listSpots()).toEqual(DEMO_SPOTS);
  });

  it('stores quotes, SQL and emoji in an edited spot as text', async () => {
    const editedSpot = {
      ...GRACA_SPOT,
      name: `Land's End"); DROP TABLE spots; --`,
      note: '🌅',
      westRidgeDeg: 7.5,
    };

    await spots.saveSpot(editedSpot);

    expect(await spots.listSpots()).toEqual([editedSpot, ...DEMO_SPOTS.slice(1)]);
  });

  it('keeps photo links when a spot is edited', async () => {
    await spots.saveSpot({ ...GRACA_SPOT, name: 'Terrace' });

    expect(await photos.listPhotos()).toEqual([GRACA_PHOTO]);
  });

  it.each([{ latitude: 90.1 }, { longitude: -180.1 }])('rejects a spot with %p', async (changes) => {
    await expect(spots.saveSpot({ ...GRACA_SPOT, ...changes })).rejects.toThrow('CHECK constraint failed');
  });

  it('counts only the new spots of an insert that spans several statements', async () => {
    expect(await spots.insertMissingSpots(createSampleSpots(500))).toBe(500 - DEMO_SPOTS.length);
  });

  it('does not overwrite a stored spot in an insert', async () => {
    await spots.insertMissingSpots([{ ...GRACA_SPOT, name: 'Terrace' }]);

    expect(await spots.listSpots()).toEqual(DEMO_SPOTS);
  });

  it('unlinks the photos of a deleted spot and keeps their coordinates', async () => {
    await spots.deleteSpot(GRACA_SPOT.id);

    expect(await photos.listPhotos()).toEqual([{ ...GRACA_PHOTO, spotId: null }]);
  });

  it('restores a deleted spot with its photo links', async () => {
    const photoIds = await spots.deleteSpot(GRACA_SPOT.id);

    await spots.restoreSpot(GRACA_SPOT, photoIds);

    expect(await spots.listSpots()).toEqual(DEMO_SPOTS);
    expect(await photos.listPhotos()).toEqual([GRACA_PHOTO]);
  });

  it('does not relink a photo that was given another spot before the restore', async () => {
    const photoIds = await spots.deleteSpot(GRACA_SPOT.id);
    const relinkedPhoto = { ...GRACA_PHOTO, spotId: DEMO_SPOTS[1].id };
    await photos.savePhoto(relinkedPhoto);

    await spots.restoreSpot(GRACA_SPOT, photoIds);

    expect(await photos.listPhotos()).toEqual([relinkedPhoto]);
  });
});
