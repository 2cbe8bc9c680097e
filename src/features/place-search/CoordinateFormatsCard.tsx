import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { StatTile } from '@/components/StatTile';

export function CoordinateFormatsCard(): ReactElement {
  return (
    <Card title="Ways to write coordinates">
      <StatTile label="Decimal degrees" value="38.716, −9.131" />
      <StatTile label="Degrees, minutes and seconds" value={`38°42'58"N 9°07'52"W`} />
    </Card>
  );
}
