import { Directory, File } from 'expo-file-system';

import type { DirectoryPicker, ExternalDirectory } from './DirectoryPicker';

/** The codes that expo-modules-core derives from the iOS and Android exception class names. */
const CANCELLATION_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

function wrapDirectory(directory: Directory): ExternalDirectory {
  return {
    name: directory.name,
    listEntries() {
      const entries = directory.list();
      return {
        files: entries.filter((entry) => entry instanceof File).map(({ name, uri }) => ({ name, uri })),
        directories: entries.filter((entry) => entry instanceof Directory).map(wrapDirectory),
      };
    },
    createDirectory: (name) => wrapDirectory(directory.createDirectory(name)),
    copyFileIn: (sourceUri) => new File(sourceUri).copy(directory),
    writeJsonFile: (name, json) => directory.createFile(name, 'application/json').write(json),
    deleteDirectory: () => directory.delete(),
  };
}

export const expoDirectoryPicker: DirectoryPicker = {
  pickDirectory: () =>
    Directory.pickDirectoryAsync().then(wrapDirectory, (error: Error & { code?: string }) => {
      if (CANCELLATION_CODES.includes(error.code ?? '')) return null;
      throw error;
    }),
};
