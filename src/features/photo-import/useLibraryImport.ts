import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { MAX_IMPORT_COUNT } from '@/domain/photos/sourceFile';
import { useDependencies, useStores } from '@/state/AppContext';
import { useExclusiveTask } from '@/state/hooks/useExclusiveTask';

import { type NavigationMethod, openSourceFiles } from './openSourceFiles';

export interface LibraryImport {
  /** Stays true after the picker closes, while it copies or downloads the chosen files. */
  isOpen: boolean;
  /** Stays true until the next attempt, or until the user leaves the screen. */
  hasFailed: boolean;
  openLibrary(): Promise<void>;
}

export function useLibraryImport(navigationMethod: NavigationMethod): LibraryImport {
  const { photoPicker } = useDependencies();
  const stores = useStores();
  const [hasFailed, setHasFailed] = useState(false);
  const isFocused = useIsFocused();
  if (hasFailed && !isFocused) setHasFailed(false);

  const { isRunning, runTask } = useExclusiveTask(async () => {
    setHasFailed(false);
    try {
      openSourceFiles(stores, await photoPicker.pickPhotos(MAX_IMPORT_COUNT), navigationMethod);
    } catch {
      setHasFailed(true);
    }
  });

  return { isOpen: isRunning, hasFailed, openLibrary: runTask };
}
