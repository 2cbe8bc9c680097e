import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ScreenScrollView } from '@/components/ScreenScrollView';

import type { LibraryImport } from '../photo-import/useLibraryImport';
import { PrintsIllustration } from './PrintsIllustration';

export function EmptyGallery({ library }: { library: LibraryImport }): ReactElement {
  return (
    <ScreenScrollView>
      <EmptyState
        illustration={<PrintsIllustration />}
        title="Your collection is empty."
        message="Capture your first sky."
      >
        <Button label="Camera" icon="camera-outline" onPress={() => router.navigate('/photos/camera')} />
        <Button
          label="Library"
          icon="images-outline"
          variant="tonal"
          isBusy={library.isOpen}
          onPress={library.openLibrary}
        />
      </EmptyState>
    </ScreenScrollView>
  );
}
