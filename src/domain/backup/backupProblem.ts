/** Why a backup or a restore did not start or did not finish. */
export type BackupProblem =
  | { cause: 'no-manifest' | 'too-large' | 'malformed' | 'foreign' | 'newer-version' }
  | { cause: 'invalid-field'; fieldPath: string }
  | { cause: 'unsafe-path'; filePath: string }
  | { cause: 'read-failed' | 'export-failed' | 'restore-failed' };

/** A photo whose file could not be copied, while the rest of the backup or restore went on. */
export interface SkippedPhoto {
  id: string;
  title: string;
  reason: 'missing' | 'incomplete' | 'too-large' | 'copy-failed';
}
