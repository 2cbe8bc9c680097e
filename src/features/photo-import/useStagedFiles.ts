import { useEffect, useState } from 'react';

import type { SourceFile } from '@/domain/photos/sourceFile';
import { useDependencies, useStores } from '@/state/AppContext';

/** Takes ownership of the files that `openSourceFiles` staged, and deletes them when the caller unmounts. */
export function useStagedFiles(): readonly SourceFile[] {
  const { fileStorage } = useDependencies();
  const stores = useStores();
  const [files] = useState(stores.photos.getState().stagedFiles);

  useEffect(() => {
    stores.photos.getState().stageFiles([]);
    return () => files.forEach((file) => fileStorage.deleteTemporaryFile(file.uri));
  }, [files, fileStorage, stores]);

  return files;
}
