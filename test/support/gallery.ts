import { createRepositories } from '@/data/repositories/createRepositories';

import { getSamplePhotoId } from '../../dev/sample-data/photos/demoPhotos';
import { SAMPLE_LIBRARY_PHOTO } from '../../dev/sample-data/photos/libraryFiles';
import type { StandIns } from '../../dev/stand-ins/createStandIns';
import { enterText, pressControl, pressDialogButton, renderApp } from './renderApp';

export function listStoredPhotos({ storage }: StandIns) {
  return createRepositories(storage.openDatabase).photos.listPhotos();
}

/** Starts the app on the empty gallery, and chooses `libraryFiles` in the photo picker. */
export async function pickFromLibrary(libraryFiles = [SAMPLE_LIBRARY_PHOTO], renderOptions = {}) {
  const app = await renderApp({ route: '/gallery', ...renderOptions });
  app.standIns.photoPicker.chooseFiles = async () => libraryFiles;
  await pressControl('Library');
  return app;
}

/** Starts the app on the detail screen of the seeded photo at `photoIndex`. */
export function renderPhotoDetail(photoIndex = 0, scenario = 'demo') {
  return renderApp({ route: `/photos/${getSamplePhotoId(photoIndex)}`, scenario });
}

export async function savePhoto(title = 'Evening glow') {
  await enterText('Title', title);
  await pressControl('Save');
}

export async function deleteOpenPhoto() {
  await pressControl('Delete photo');
  await pressDialogButton('Delete');
}
