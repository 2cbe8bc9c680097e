import type { ReactElement } from 'react';

import { ScreenScrollView } from '@/components/ScreenScrollView';

import { CopyProgressView } from '../gallery/CopyProgressView';
import type { BatchProgress } from './useBatchImport';

interface BatchProgressViewProps {
  progress: BatchProgress;
  onCancel(): void;
}

export function BatchProgressView({ progress, onCancel }: BatchProgressViewProps): ReactElement {
  const { file, fileIndex, fileCount } = progress;
  return (
    <ScreenScrollView>
      <CopyProgressView
        title={`Importing ${fileIndex + 1} of ${fileCount}`}
        message={file.fileName}
        fraction={fileIndex / fileCount}
        stopLabel="Cancel"
        onStop={onCancel}
      />
    </ScreenScrollView>
  );
}
