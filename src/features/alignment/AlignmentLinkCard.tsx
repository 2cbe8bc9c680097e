import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';

export function AlignmentLinkCard(): ReactElement {
  return (
    <Card>
      <ListRow
        icon="flag-outline"
        title="Alignment finder"
        subtitle="When the sun lines up with a landmark"
        onPress={() => router.navigate('/alignment')}
      />
    </Card>
  );
}
