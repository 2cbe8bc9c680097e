import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useAppStore } from '@/state/AppContext';

import { describeJournalCounts } from './describeJournalCounts';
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
  const countsText = describeJournalCounts(photoCount, spotCount);

  return (
    <Card title="Back up">
      <ListRow
        icon="archive-outline"
        title={lastBackupText}
        subtitle={`${countsText ?? 'No photos or spots'} on\u00A0this\u00A0phone`}
      />
      <Text color="textSecondary">
        Your journal is left out of your phone’s cloud backup, so your photos stay private. Save a copy to a
        folder to keep it safe or move it to a new phone.
      </Text>
      <Button
        label="Back up to a folder"
        icon="folder-outline"
        variant={countsText === null ? 'tonal' : 'filled'}
        isDisabled={isDisabled}
        onPress={onExport}
      />
      <Text variant="caption" color="textSecondary">
        A backup isn’t encrypted, and includes where your photos were taken.
      </Text>
    </Card>
  );
}
