import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { useDependencies } from '@/state/AppContext';

/** Replaces the picture at `filePath` when it cannot be displayed. */
export function PhotoPlaceholder({ filePath }: { filePath: string }): ReactElement {
  const { fileStorage } = useDependencies();
  return (
    <Card>
      {fileStorage.hasFile(filePath) ? (
        <EmptyState
          icon="image-outline"
          title="No preview"
          message="This phone can’t display the file, but you can still share it."
        />
      ) : (
        <EmptyState
          icon="image-outline"
          title="File missing"
          message="The picture isn’t on this phone, but a backup can bring it back."
        >
          <Button label="Restore it" variant="tonal" onPress={() => router.navigate('/settings/backup')} />
        </EmptyState>
      )}
    </Card>
  );
}
