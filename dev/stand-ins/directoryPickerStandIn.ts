import type {
  DirectoryPicker,
  ExternalDirectory,
  ExternalFile,
} from '@/services/directory-picker/DirectoryPicker';

import type { FileStorageStandIn } from './fileStorageStandIn';
import type { FileBytes } from './imageCodec';

/** A removable drive. Passing `bytesByPath` to another set of stand-ins moves the drive to that phone. */
export interface DirectoryPickerStandIn extends DirectoryPicker {
  /** Paths are relative to the root of the drive. A directory exists while it has a file. */
  bytesByPath: Map<string, FileBytes>;
  /** The user's next choice, with a trailing slash; empty for the root and null to cancel. */
  pickedPath: string | null;
  /** A write fails once the drive has this many files. */
  maxFileCount: number;
  copyLatencyMs: number;
}

function getLastSegment(path: string): string {
  return path.split('/').findLast(Boolean) ?? '';
}

export function createDirectoryPickerStandIn(files: FileStorageStandIn): DirectoryPickerStandIn {
  function writeFile(path: string, bytes: FileBytes): void {
    if (standIn.bytesByPath.size >= standIn.maxFileCount) throw new Error('no space left on device');
    standIn.bytesByPath.set(path, bytes);
  }

  function openDirectory(directoryPath: string): ExternalDirectory {
    const listDescendants = (): [string, FileBytes][] =>
      [...standIn.bytesByPath].filter(([path]) => path.startsWith(directoryPath));

    return {
      name: getLastSegment(directoryPath),
      listEntries() {
        const childFiles: ExternalFile[] = [];
        const directoryPaths = new Set<string>();
        for (const [path, bytes] of listDescendants()) {
          const [name = '', ...nestedNames] = path.slice(directoryPath.length).split('/');
          if (nestedNames.length > 0) {
            directoryPaths.add(`${directoryPath}${name}/`);
          } else {
            const uri = `content://drive/${path}`;
            files.writeFile(uri, bytes);
            childFiles.push({ name, uri });
          }
        }
        return { files: childFiles, directories: [...directoryPaths].map(openDirectory) };
      },
      createDirectory: (name) => openDirectory(`${directoryPath}${name}/`),
      async copyFileIn(sourceUri) {
        if (standIn.copyLatencyMs > 0)
          await new Promise((resolve) => setTimeout(resolve, standIn.copyLatencyMs));
        writeFile(directoryPath + getLastSegment(sourceUri), files.readFile(sourceUri));
      },
      writeJsonFile: (name, json) => writeFile(directoryPath + name, new TextEncoder().encode(json)),
      deleteDirectory: () => listDescendants().forEach(([path]) => standIn.bytesByPath.delete(path)),
    };
  }

  const standIn: DirectoryPickerStandIn = {
    bytesByPath: new Map(),
    pickedPath: '',
    maxFileCount: Infinity,
    copyLatencyMs: 0,
    pickDirectory: async () => (standIn.pickedPath === null ? null : openDirectory(standIn.pickedPath)),
  };
  return standIn;
}
