import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';

interface RestoreCardProps {
  /** Restoring is the main action of the screen. */
  isPrimary: boolean;
  isBusy: boolean;
  isDisabled: boolean;
  onChooseBackup(): void;
}

export function RestoreCard({
  isPrimary,
  isBusy,
  isDisabled,
  onChooseBackup,
}: RestoreCardProps): ReactElement {
  return (
    <Card title="Restore">
      <Text color="textSecondary">
        Adds the spots, photos and achievements that this phone doesn’t have yet. Nothing here is deleted or
        replaced, so it’s safe to run twice.
      </Text>
      <Button
        label="Choose a backup"
        icon="folder-open-outline"
        variant={isPrimary ? 'filled' : 'tonal'}
        isBusy={isBusy}
        isDisabled={isDisabled}
        onPress={onChooseBackup}
      />
    </Card>
  );
}
