import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { useDependencies } from '@/state/AppContext';

const MISSING_TEXTS = {
  title: 'File missing',
  message: 'The picture is no longer on this phone. Restoring a backup can bring it back.',
};
const UNDECODABLE_TEXTS = {
  title: 'No preview',
  message: 'This phone can’t display the picture. You can still share its file.',
};

/** Replaces the picture at `filePath` when it cannot be displayed. */
export function PhotoPlaceholder({ filePath }: { filePath: string }): ReactElement {
  const { fileStorage } = useDependencies();
  return (
    <Card>
      <EmptyState
        icon="image-outline"
        {...(fileStorage.hasFile(filePath) ? UNDECODABLE_TEXTS : MISSING_TEXTS)}
      />
    </Card>
  );
}
