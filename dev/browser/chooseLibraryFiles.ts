import {
  createLibraryPhotos,
  type LibraryFile,
  SAMPLE_LIBRARY_PHOTO,
  TEXT_FILE,
} from '../sample-data/photos/libraryFiles';
import type { SystemUiStandIn } from '../stand-ins/systemUiStandIn';

async function chooseFilesFromDisk(): Promise<LibraryFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true });
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  return Promise.all(
    Array.from(input.files ?? [], async (file) => ({
      fileName: file.name,
      bytes: new Uint8Array(await file.arrayBuffer()),
    })),
  );
}

const CHOOSERS_BY_LABEL: Record<string, () => LibraryFile[] | Promise<LibraryFile[]>> = {
  'One sample photo': () => [SAMPLE_LIBRARY_PHOTO],
  '40 sample photos': () => createLibraryPhotos(40),
  'Samples and a text file': () => [...createLibraryPhotos(3), TEXT_FILE],
  'Files on this computer': chooseFilesFromDisk,
};

/** Replaces the system's photo picker with a choice between sample photos and real files. */
export async function chooseLibraryFiles(systemUi: SystemUiStandIn): Promise<LibraryFile[]> {
  const labels = [...Object.keys(CHOOSERS_BY_LABEL), 'Cancel'];
  const label = await systemUi.showDialog('Photo library', 'A phone shows its photo library here.', labels);
  return CHOOSERS_BY_LABEL[label]?.() ?? [];
}
