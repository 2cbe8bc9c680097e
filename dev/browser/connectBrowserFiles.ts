import { createStore, del, entries, set } from 'idb-keyval';

import type { StandIns } from '../stand-ins/createStandIns';
import type { FileStorageStandIn } from '../stand-ins/fileStorageStandIn';
import type { FileBytes } from '../stand-ins/imageCodec';
import { CANVAS_IMAGE_CODEC } from './canvasImageCodec';
import { chooseLibraryFiles } from './chooseLibraryFiles';

/** Loads the documents directory from IndexedDB, and writes each later change back. */
async function persistStoredFiles(files: FileStorageStandIn): Promise<void> {
  const store = createStore('longlight-files', 'documents');
  for (const [relativePath, bytes] of await entries<string, FileBytes>(store)) {
    files.writeFile(files.getFileUri(relativePath), bytes);
  }
  files.onStoredFileChange = (relativePath, bytes) =>
    bytes ? set(relativePath, bytes, store) : del(relativePath, store);
}

/** Gives the file and picker stand-ins real pixels, a dialog for the photo library and, if `isPersistent`, storage. */
export async function connectBrowserFiles(
  { files, photoPicker, systemUi }: StandIns,
  { isPersistent }: { isPersistent: boolean },
): Promise<void> {
  files.imageCodec = CANVAS_IMAGE_CODEC;
  photoPicker.chooseFiles = () => chooseLibraryFiles(systemUi);
  if (isPersistent) await persistStoredFiles(files);
}
