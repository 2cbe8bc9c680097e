export interface ExternalFile {
  name: string;
  uri: string;
}

export interface DirectoryListing {
  files: ExternalFile[];
  directories: ExternalDirectory[];
}

/** A directory outside the app's storage. On Android its entries have no paths, and are found only by listing it. */
export interface ExternalDirectory {
  name: string;
  listEntries(): DirectoryListing;
  createDirectory(name: string): ExternalDirectory;
  /** Copies natively and keeps the file's name. */
  copyFileIn(sourceUri: string): Promise<void>;
  writeJsonFile(name: string, json: string): void;
  /** Includes its contents. */
  deleteDirectory(): void;
}

export interface DirectoryPicker {
  /** Resolves to null if the user cancels. */
  pickDirectory(): Promise<ExternalDirectory | null>;
}
