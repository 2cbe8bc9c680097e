import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import type { SkippedPhoto } from '@/domain/backup/backupProblem';
import { formatCount, formatInteger } from '@/domain/units/formatMeasurement';

const MAX_LISTED_COUNT = 10;

const REASON_TEXTS: Record<SkippedPhoto['reason'], string> = {
  missing: 'Its file is missing',
  incomplete: 'Its file is only partly copied',
  'too-large': 'Its file is over 100 MB',
  'copy-failed': 'Its file couldn’t be copied',
};

interface SkippedPhotosCardProps {
  photos: readonly SkippedPhoto[];
  advice: string;
}

export function SkippedPhotosCard({ photos, advice }: SkippedPhotosCardProps): ReactElement | null {
  if (photos.length === 0) return null;
  const unlistedCount = photos.length - MAX_LISTED_COUNT;

  return (
    <Card title={`${formatCount(photos.length, 'photo')} not copied`}>
      {photos.slice(0, MAX_LISTED_COUNT).map(({ id, title, reason }) => (
        <ListRow key={id} icon="image-outline" title={title} subtitle={REASON_TEXTS[reason]} />
      ))}
      {unlistedCount > 0 && <Text variant="label">And {formatInteger(unlistedCount)} more</Text>}
      <Text variant="caption" color="textSecondary">
        {advice}
      </Text>
    </Card>
  );
}
