import memoize from 'lodash/memoize';
import orderBy from 'lodash/orderBy';

import type { BackupProblem } from '@/domain/backup/backupProblem';
import {
  BACKUP_DIRECTORY_PREFIX,
  type Manifest,
  MANIFEST_FILE_NAME,
  MAX_MANIFEST_BYTE_COUNT,
} from '@/domain/backup/manifest';
import { parseManifest } from '@/domain/backup/parseManifest';
import type { DirectoryListing, ExternalDirectory } from '@/services/directory-picker/DirectoryPicker';
import type { FileStorage } from '@/services/file-storage/FileStorage';

/** Returns the URI of the file at `relativePath`, or null if there is none. */
type FileFinder = (relativePath: string) => string | null;

export interface OpenedBackup {
  manifest: Manifest;
  findFileUri: FileFinder;
}

export type BackupOpening =
  { status: 'opened'; backup: OpenedBackup } | { status: 'failed'; problem: BackupProblem };

/** Ignores letter case, which a copy through another file system can change. */
function findEntry<Entry extends { name: string }>(
  entries: readonly Entry[],
  name: string,
): Entry | undefined {
  return entries.find((entry) => entry.name.toLowerCase() === name.toLowerCase());
}

/** A path is matched against directory listings and never joined to a URI, so it cannot leave `rootDirectory`. */
function createFileFinder(
  rootDirectory: ExternalDirectory,
  listEntries: (directory: ExternalDirectory) => DirectoryListing,
): FileFinder {
  function findUri(directory: ExternalDirectory, [name = '', ...remainingNames]: string[]): string | null {
    const { files, directories } = listEntries(directory);
    if (remainingNames.length === 0) return findEntry(files, name)?.uri ?? null;
    const subdirectory = findEntry(directories, name);
    return subdirectory ? findUri(subdirectory, remainingNames) : null;
  }

  return (relativePath) => findUri(rootDirectory, relativePath.split(/[\\/]/));
}

/** Validates the backup in `pickedDirectory`, or else the newest complete backup directly below it. Writes nothing. */
export async function openBackup(
  fileStorage: FileStorage,
  pickedDirectory: ExternalDirectory,
): Promise<BackupOpening> {
  // A listing blocks the JavaScript thread, and in Android's Downloads it queries every descendant.
  const listEntries = memoize((directory: ExternalDirectory) => directory.listEntries());
  const backupDirectories = listEntries(pickedDirectory).directories.filter(({ name }) =>
    name.startsWith(BACKUP_DIRECTORY_PREFIX),
  );

  for (const directory of [pickedDirectory, ...orderBy(backupDirectories, 'name', 'desc')]) {
    const findFileUri = createFileFinder(directory, listEntries);
    const manifestUri = findFileUri(MANIFEST_FILE_NAME);
    if (manifestUri === null) continue;

    const byteCount = await fileStorage.readByteCount(manifestUri);
    if (byteCount > MAX_MANIFEST_BYTE_COUNT) return { status: 'failed', problem: { cause: 'too-large' } };

    const parsed = parseManifest(await fileStorage.readAllBytes(manifestUri));
    return parsed.status === 'failed'
      ? parsed
      : { status: 'opened', backup: { manifest: parsed.manifest, findFileUri } };
  }
  return { status: 'failed', problem: { cause: 'no-manifest' } };
}
