import { useState } from 'react';

import { useDependencies } from '@/state/AppContext';

interface StoredImage {
  /** Null if the file is missing or has failed to load. */
  uri: string | null;
  onError(): void;
}

export function useStoredImage(relativePath: string): StoredImage {
  const { fileStorage } = useDependencies();
  // A recycled tile keeps its state, so a failure is recorded by path.
  const [failedPath, setFailedPath] = useState<string | null>(null);
  const isAvailable = failedPath !== relativePath && fileStorage.hasFile(relativePath);
  return {
    uri: isAvailable ? fileStorage.getFileUri(relativePath) : null,
    onError: () => setFailedPath(relativePath),
  };
}
