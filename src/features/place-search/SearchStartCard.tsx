import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';

import { CurrentPositionRow } from '../location/CurrentPositionRow';

/** The alternatives to a search by name, shown while the field is empty. */
export function SearchStartCard({ onPositionSelected }: { onPositionSelected(): void }): ReactElement {
  return (
    <Card>
      <CurrentPositionRow onSelected={onPositionSelected} />
      <Notice
        icon="bulb-outline"
        tone="blue"
        title="Know the exact spot?"
        message={'Paste a map link, or coordinates like 38.716,\u00A0−9.131. Both work offline.'}
      />
    </Card>
  );
}
