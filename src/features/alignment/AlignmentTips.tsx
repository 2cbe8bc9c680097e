import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';

export function AlignmentTips(): ReactElement {
  return (
    <Card title="Good to know">
      <ListRow
        icon="sunny-outline"
        title="Sun height is optional"
        subtitle="Leave it empty for sunrise or sunset. For a summit or a tower, a fist at arm’s length is about 10°."
      />
      <ListRow
        icon="footsteps-outline"
        title="A few steps change the date"
        subtitle="On Horizon, long-press the map exactly where you’ll stand."
      />
    </Card>
  );
}
