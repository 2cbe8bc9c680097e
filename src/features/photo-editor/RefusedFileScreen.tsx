import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { StackHeader } from '@/components/StackHeader';
import { IMPORT_FAILURE_TEXTS, type ImportFailure } from '@/domain/photos/sourceFile';

import { LibraryFailureNotice } from '../photo-import/LibraryFailureNotice';
import { useLibraryImport } from '../photo-import/useLibraryImport';

interface RefusedFileScreenProps {
  failure: ImportFailure;
  onRetry(): void;
}

export function RefusedFileScreen({ failure, onRetry }: RefusedFileScreenProps): ReactElement {
  const library = useLibraryImport('replace');
  return (
    <Screen>
      <StackHeader title="New photo" />
      {library.hasFailed && <LibraryFailureNotice />}
      <ScreenScrollView>
        <EmptyState icon="image-outline" {...IMPORT_FAILURE_TEXTS[failure]}>
          {failure === 'write-failed' ? (
            <Button label="Try again" icon="refresh" onPress={onRetry} />
          ) : (
            <Button
              label="Choose another"
              icon="images-outline"
              isBusy={library.isOpen}
              onPress={library.openLibrary}
            />
          )}
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
