import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { ListRow } from '@/components/ListRow';
import type { Coordinates } from '@/domain/location/coordinates';
import { useStores } from '@/state/AppContext';

import { PositionProblemNotice } from '../location/PositionProblemNotice';
import type { PositionProblem } from '../location/usePositionRequest';

type RequestState = 'idle' | 'locating' | PositionProblem | Coordinates;

/** Reads the phone's position without changing the active location. */
export function PositionOptionRow({ onSelect }: { onSelect(position: Coordinates): void }): ReactElement {
  const stores = useStores();
  const [request, setRequest] = useState<RequestState>('idle');

  // An effect delivers the position, so one that arrives after the row has unmounted cannot replace a later choice.
  const selectPosition = useEffectEvent(onSelect);
  useEffect(() => {
    if (typeof request === 'object') selectPosition(request);
  }, [request]);

  async function requestPosition(): Promise<void> {
    const { requestPermission, readPosition } = stores.location.getState();
    setRequest('locating');
    const isGranted = (await requestPermission()) === 'granted';
    setRequest(isGranted ? ((await readPosition()) ?? 'no-fix') : 'no-permission');
  }

  return (
    <>
      <ListRow
        icon="navigate-outline"
        title="Current position"
        subtitle={request === 'locating' ? 'Finding your position…' : 'Where you are now'}
        onPress={requestPosition}
      />
      {(request === 'no-fix' || request === 'no-permission') && <PositionProblemNotice problem={request} />}
    </>
  );
}
