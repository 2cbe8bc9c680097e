import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { StatTile } from '@/components/StatTile';
import { EXAMPLE_COORDINATES } from '@/domain/location/parseCoordinates';

export function CoordinateFormatsCard(): ReactElement {
  return (
    <Card title="Ways to write coordinates">
      <StatTile label="Decimal degrees" value={EXAMPLE_COORDINATES} />
      <StatTile label="Degrees, minutes, seconds" value={`38°42'58"N 9°07'52"W`} />
    </Card>
  );
}
