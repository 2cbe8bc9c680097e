import noop from 'lodash/noop';
import { useEffect } from 'react';

import { useDependencies, useStores } from '@/state/AppContext';

import { openSourceFiles } from './openSourceFiles';

/** Continues an import that Android interrupted by destroying the activity while the picker was open. */
export function usePendingLibraryImport(): void {
  const { photoPicker } = useDependencies();
  const stores = useStores();

  useEffect(() => {
    // After a failure the photos are still in the library, so nothing is lost.
    photoPicker.takePendingPhotos().then((files) => openSourceFiles(stores, files, 'push'), noop);
  }, [photoPicker, stores]);
}
