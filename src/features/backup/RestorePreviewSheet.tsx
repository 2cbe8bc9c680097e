import intersectionBy from 'lodash/intersectionBy';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/sheet/Sheet';
import { Text } from '@/components/Text';
import type { Manifest } from '@/domain/backup/manifest';
import { formatClockTime } from '@/domain/time/formatClockTime';
import { formatDate } from '@/domain/time/formatDate';
import { getLocalIsoDate } from '@/domain/time/isoDate';
import { formatCount, formatInteger } from '@/domain/units/formatMeasurement';
import { useAppStore } from '@/state/AppContext';

interface RestorePreviewSheetProps {
  manifest: Manifest;
  onRestore(): void;
  onClose(): void;
}

function describeOverlap(
  backedUp: readonly { id: string }[],
  stored: readonly { id: string }[],
): string | undefined {
  const sharedCount = intersectionBy(backedUp, stored, 'id').length;
  return sharedCount > 0 ? `${formatInteger(sharedCount)} already on this phone` : undefined;
}

export function RestorePreviewSheet({
  manifest,
  onRestore,
  onClose,
}: RestorePreviewSheetProps): ReactElement {
  const device = useAppStore('device', (state) => state);
  const storedSpots = useAppStore('spots', (state) => state.spots);
  const storedPhotos = useAppStore('photos', (state) => state.photos);
  const { createdAtMs, photos, spots, achievements, articlesRead } = manifest;
  const dateText = formatDate(getLocalIsoDate(createdAtMs, device.timeZone), 'dayMonthYear');

  return (
    <Sheet title="Restore this backup?" onClose={onClose}>
      <Text color="textSecondary">
        Made on {dateText} at {formatClockTime(createdAtMs, device)}.
      </Text>
      <ListRow
        icon="images-outline"
        title={formatCount(photos.length, 'photo')}
        subtitle={describeOverlap(photos, storedPhotos)}
      />
      <ListRow
        icon="bookmark-outline"
        title={formatCount(spots.length, 'spot')}
        subtitle={describeOverlap(spots, storedSpots)}
      />
      <ListRow
        icon="ribbon-outline"
        title={formatCount(achievements.length, 'achievement')}
        subtitle={`${formatCount(articlesRead.length, 'article')} read`}
      />
      <ListRow
        icon="settings-outline"
        title="Settings"
        subtitle="Except those you have changed on this phone"
      />
      <Button label="Restore" onPress={onRestore} />
    </Sheet>
  );
}
