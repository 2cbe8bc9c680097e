import { Directory, File } from 'expo-file-system';

import type { DirectoryListing, DirectoryPicker, ExternalDirectory } from './DirectoryPicker';

/** The codes that expo-modules-core derives from the iOS and Android exception class names. */
const CANCELLATION_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

/** The URIs of Android's Downloads provider can end in an id, such as `msf:42`, instead of a name. */
const DOWNLOADS_URI_PREFIX = 'content://com.android.providers.downloads.documents/';

/** At the root of an Android volume, the URI ends in `<volume id>:<name>`. */
function getNameFromUri(entry: Directory | File): string {
  return entry.name.slice(entry.name.indexOf(':') + 1);
}

function listEntries(directory: Directory): DirectoryListing {
  // Only `info` has the display names, in the order of `list`. It also walks the whole tree synchronously, so it is
  // not used on a cloud drive.
  const displayNames = directory.uri.startsWith(DOWNLOADS_URI_PREFIX) ? directory.info().files : undefined;
  const entries = directory.list();
  if (displayNames && displayNames.length !== entries.length)
    throw new Error(`displayNames.length must be ${entries.length}, received ${displayNames.length}`);

  const listing: DirectoryListing = { files: [], directories: [] };
  for (const [index, entry] of entries.entries()) {
    const name = displayNames?.[index] ?? getNameFromUri(entry);
    if (entry instanceof Directory) listing.directories.push(wrapDirectory(entry, name));
    else listing.files.push({ name, uri: entry.uri });
  }
  return listing;
}

function wrapDirectory(directory: Directory, name = getNameFromUri(directory)): ExternalDirectory {
  return {
    name,
    listEntries: () => listEntries(directory),
    createDirectory: (directoryName) =>
      wrapDirectory(directory.createDirectory(directoryName), directoryName),
    copyFileIn: (sourceUri) => new File(sourceUri).copy(directory),
    writeJsonFile: (fileName, json) => directory.createFile(fileName, 'application/json').write(json),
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
