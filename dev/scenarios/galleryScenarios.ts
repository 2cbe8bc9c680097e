import { createRepositories } from '@/data/repositories/createRepositories';
import type { PhotoDetails } from '@/domain/photos/photo';
import { getPhotoPaths } from '@/domain/photos/photoPaths';

import { SVALBARD } from '../sample-data/locations';
import { getSamplePhotoId } from '../sample-data/photos/demoPhotos';
import type { Scenario } from './Scenario';
import { seedDemoPhotos } from './seedPhotos';
import { seedEarnedProgress } from './seedProgress';

/** Changes to the demo photos, by index. */
const UNUSUAL_DETAILS: Record<number, Partial<PhotoDetails>> = {
  1: {
    title: 'Fog over Sintra, from the terrace of the palace, just before the first bus came',
    kind: 'other',
    latitude: null,
    longitude: null,
  },
  3: {
    title: 'Midnight sun',
    takenAtMs: Date.parse('2026-06-21T23:30:00+02:00'),
    utcOffsetMinutes: 120,
    latitude: SVALBARD.latitude,
    longitude: SVALBARD.longitude,
    spotId: null,
  },
};

export const GALLERY_SCENARIOS = {
  'unusual-photos': {
    description: 'Photos with missing files, a long title, no location and polar day',
    async prepareStandIns(standIns) {
      await seedDemoPhotos(standIns);
      const { photos } = createRepositories(standIns.storage.openDatabase);
      for (const [index, photo] of (await photos.listPhotos()).entries()) {
        await photos.savePhoto({ ...photo, ...UNUSUAL_DETAILS[index] });
      }
      const { filePath, thumbnailPath } = getPhotoPaths(getSamplePhotoId(3), 'jpg');
      await standIns.files.deleteFile(filePath);
      await standIns.files.deleteFile(thumbnailPath);
      await seedEarnedProgress(standIns);
    },
  },
  'undecodable-photo': {
    description: 'The latest photo is in a format that this phone cannot display',
    async prepareStandIns(standIns) {
      await seedDemoPhotos(standIns);
      const { filePath, thumbnailPath } = getPhotoPaths(getSamplePhotoId(0), 'jpg');
      standIns.files.writeFile(standIns.files.getFileUri(filePath), new Uint8Array(16));
      await standIns.files.deleteFile(thumbnailPath);
      await seedEarnedProgress(standIns);
    },
  },
  'gallery-loading': {
    description: 'The database never finishes opening',
    prepareStandIns({ storage }) {
      storage.openDatabase = () => new Promise(() => {});
    },
  },
  'photo-access-denied': {
    description: 'Camera access is off, and the photo library does not open',
    prepareStandIns({ camera, photoPicker }) {
      camera.permission.state = 'blocked';
      photoPicker.chooseFiles = () => Promise.reject(new Error('photo library access is restricted'));
    },
  },
} satisfies Record<string, Scenario>;
