import { useEffect, useState } from 'react';

import type { SourceFile } from '@/domain/photos/sourceFile';
import { type Preparation, prepareSourceFile } from '@/services/file-storage/prepareSourceFile';
import { useDependencies } from '@/state/AppContext';

interface PreparationState {
  /** Null while it is in progress. */
  preparation: Preparation | null;
  retryPreparation(): void;
}

/** Prepares `source`, and deletes the temporary thumbnail when the caller unmounts. */
export function usePreparation(source: SourceFile): PreparationState {
  const { fileStorage } = useDependencies();
  const [preparation, setPreparation] = useState<Preparation | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    const pendingResult = prepareSourceFile(fileStorage, source);
    void pendingResult.then(setPreparation);
    return () => {
      void pendingResult.then((result) => {
        if (result.status === 'ready') fileStorage.deleteTemporaryFile(result.file.thumbnailUri);
      });
    };
  }, [fileStorage, source, retryCount]);

  function retryPreparation(): void {
    setPreparation(null);
    setRetryCount(retryCount + 1);
  }

  return { preparation, retryPreparation };
}
