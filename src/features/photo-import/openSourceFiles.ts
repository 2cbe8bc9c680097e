import { router } from 'expo-router';

import type { SourceFile } from '@/domain/photos/sourceFile';
import type { AppStores } from '@/state/createAppStores';

export type NavigationMethod = 'push' | 'replace';

/** Opens the editor for one file and the batch import for several. That screen deletes `files` when it closes. */
export function openSourceFiles(
  stores: AppStores,
  files: readonly SourceFile[],
  method: NavigationMethod,
): void {
  if (files.length === 0) return;
  stores.photos.getState().stageFiles(files);
  router[method](files.length === 1 ? '/photos/new' : '/photos/import');
}
