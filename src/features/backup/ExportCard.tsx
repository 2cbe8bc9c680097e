import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { formatCount } from '@/domain/units/formatMeasurement';
import { useAppStore } from '@/state/AppContext';

import { useLastBackupText } from './useLastBackupText';

export function ExportCard({
  isDisabled,
  onExport,
}: {
  isDisabled: boolean;
  onExport(): void;
}): ReactElement {
  const lastBackupText = useLastBackupText();
  const spotCount = useAppStore('spots', (state) => state.spots.length);
  const photoCount = useAppStore('photos', (state) => state.photos.length);

  return (
    <Card title="Back up">
      <ListRow
        icon="archive-outline"
        title={lastBackupText}
        subtitle={
          photoCount + spotCount === 0
            ? 'No photos or spots on this phone'
            : `${formatCount(photoCount, 'photo')} and ${formatCount(spotCount, 'spot')} on this phone`
        }
      />
      <Text color="textSecondary">
        Your journal is left out of your phone’s cloud backup, so your photos stay private. Save a copy to a
        folder to keep it safe or move it to a new phone.
      </Text>
      <Button label="Back up to a folder" icon="folder-outline" isDisabled={isDisabled} onPress={onExport} />
      <Text variant="caption" color="textSecondary">
        A backup isn’t encrypted, and includes where your photos were taken.
      </Text>
    </Card>
  );
}
