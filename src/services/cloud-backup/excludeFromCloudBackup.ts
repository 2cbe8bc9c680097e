import { requireOptionalNativeModule } from 'expo';

/** Implemented in modules/cloud-backup, for iOS only. */
interface CloudBackupModule {
  excludeDataDirectories(): Promise<void>;
}

/**
 * Excludes the app's data from iCloud backup. It runs at each launch, since some file operations reset the
 * attribute. On Android the manifest does the same, and this function does nothing.
 */
export function excludeFromCloudBackup(): void {
  requireOptionalNativeModule<CloudBackupModule>('CloudBackup')
    ?.excludeDataDirectories()
    .catch((error: unknown) => console.warn('excludeDataDirectories failed', error));
}
