import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { EXAMPLE_COORDINATES } from '@/domain/location/parseCoordinates';

import { CurrentPositionRow } from '../location/CurrentPositionRow';

/** The alternatives to a search by name, shown while the field is empty. */
export function SearchStartCard({ onPositionSelected }: { onPositionSelected(): void }): ReactElement {
  return (
    <Card>
      <CurrentPositionRow onSelected={onPositionSelected} />
      <Notice
        icon="bulb-outline"
        tone="blue"
        title={'Know the exact\u00A0spot?'}
        message={`Paste a map link, or coordinates like ${EXAMPLE_COORDINATES}. Both\u00A0work\u00A0offline.`}
      />
    </Card>
  );
}
