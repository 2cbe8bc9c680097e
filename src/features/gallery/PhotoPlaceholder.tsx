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
          message="This phone can’t display the picture. You can still share its file."
        />
      ) : (
        <EmptyState
          icon="image-outline"
          title="File missing"
          message="The picture is no longer on this phone. A backup can bring it back."
        >
          <Button label="Restore it" variant="tonal" onPress={() => router.navigate('/settings/backup')} />
        </EmptyState>
      )}
    </Card>
  );
}
