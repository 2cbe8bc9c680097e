import type { SourceFile } from '@/domain/photos/sourceFile';
import type { PhotoPicker } from '@/services/photo-picker/PhotoPicker';

import { embedExif } from '../sample-data/photos/embedExif';
import { type LibraryFile, SAMPLE_LIBRARY_PHOTO } from '../sample-data/photos/libraryFiles';
import { drawSampleScene } from '../sample-data/photos/sampleScenes';
import type { FileStorageStandIn } from './fileStorageStandIn';

export interface PhotoPickerStandIn extends PhotoPicker {
  /** Resolves to the user's choice in the picker. A rejection is a picker that does not open. */
  chooseFiles(): Promise<LibraryFile[]>;
  /** The choice in a picker that was open when Android destroyed the activity. */
  pendingFiles: LibraryFile[];
}

/** Writes `file` to the cache directory, as the picker and the camera of a phone do. */
export async function writeSourceFile(files: FileStorageStandIn, file: LibraryFile): Promise<SourceFile> {
  const bytes =
    'bytes' in file
      ? file.bytes
      : embedExif(await files.imageCodec.renderJpeg(drawSampleScene(file.scene)), file.exif);
  return { uri: files.writeTemporaryFile(bytes), fileName: file.fileName };
}

export function createPhotoPickerStandIn(files: FileStorageStandIn): PhotoPickerStandIn {
  const writeSourceFiles = (libraryFiles: LibraryFile[]): Promise<SourceFile[]> =>
    Promise.all(libraryFiles.map((file) => writeSourceFile(files, file)));

  const standIn: PhotoPickerStandIn = {
    chooseFiles: async () => [SAMPLE_LIBRARY_PHOTO],
    pendingFiles: [],
    pickPhotos: async (maxCount) => writeSourceFiles((await standIn.chooseFiles()).slice(0, maxCount)),
    takePendingPhotos: () => writeSourceFiles(standIn.pendingFiles.splice(0)),
  };
  return standIn;
}
