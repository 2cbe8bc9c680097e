import truncate from 'lodash/truncate';

import type { BackupProblem } from '@/domain/backup/backupProblem';
import { MANIFEST_FILE_NAME } from '@/domain/backup/manifest';

const UNCHANGED = 'Nothing on this phone has changed.';
const MAX_QUOTED_PATH_LENGTH = 80;

export function describeBackupProblem(problem: BackupProblem): { title: string; message: string } {
  switch (problem.cause) {
    case 'no-manifest':
      return {
        title: 'No backup in this folder',
        message: `Choose the folder that holds ${MANIFEST_FILE_NAME}. If it’s in a cloud drive, copy it to this phone first.`,
      };
    case 'too-large':
      return {
        title: 'This backup’s list is over 50 MB',
        message: `The file ${MANIFEST_FILE_NAME} is too large to open. ${UNCHANGED}`,
      };
    case 'malformed':
      return {
        title: 'This backup is damaged',
        message: `The file ${MANIFEST_FILE_NAME} is cut short or unreadable. Copy the backup again from where you made it. ${UNCHANGED}`,
      };
    case 'invalid-field':
      return {
        title: 'This backup is damaged',
        message: `In ${MANIFEST_FILE_NAME}, ${problem.fieldPath} is missing, repeated or not valid. ${UNCHANGED}`,
      };
    case 'foreign':
      return {
        title: 'This isn’t a Longlight backup',
        message: `The file ${MANIFEST_FILE_NAME} in this folder wasn’t made by Longlight. ${UNCHANGED}`,
      };
    case 'newer-version':
      return {
        title: 'This backup is from a newer Longlight',
        message: `Update the app, then restore it. ${UNCHANGED}`,
      };
    case 'unsafe-path':
      return {
        title: 'This backup points outside its folder',
        message: `It names the file “${truncate(problem.filePath, { length: MAX_QUOTED_PATH_LENGTH })}”, so it isn’t safe to restore. ${UNCHANGED}`,
      };
    case 'read-failed':
      return {
        title: 'Couldn’t open this folder',
        message: `Try again, or choose a folder on this phone. ${UNCHANGED}`,
      };
    case 'export-failed':
      return {
        title: 'Couldn’t finish the backup',
        message: 'Check that the folder has enough free space, then try again. Your journal is unchanged.',
      };
    case 'restore-failed':
      return {
        title: 'Couldn’t finish the restore',
        message:
          'What was restored so far is kept. Check that your phone has free storage, then restore again to add the rest.',
      };
  }
}
