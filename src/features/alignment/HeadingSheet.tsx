import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/sheet/Sheet';
import { Text } from '@/components/Text';

import { CompassDial } from '../compass/CompassDial';
import { CompassNotice } from '../compass/CompassNotice';
import { selectRoundedHeadingDeg } from '../compass/compassStore';
import { useCompassStore } from '../compass/useCompassStore';

interface HeadingSheetProps {
  onConfirm(headingDeg: number): void;
  onClose(): void;
}

export function HeadingSheet({ onConfirm, onClose }: HeadingSheetProps): ReactElement {
  const store = useCompassStore();
  const status = useStore(store, (state) => state.status);

  function confirmHeading(): void {
    const headingDeg = selectRoundedHeadingDeg(store.getState());
    if (headingDeg === null) return;
    onConfirm(headingDeg);
    onClose();
  }

  if (status === 'no-magnetometer') {
    return (
      <Sheet title="No compass" onClose={onClose}>
        <Text color="textSecondary">
          This phone has no compass sensor. Choose the target on the map, or type its bearing.
        </Text>
      </Sheet>
    );
  }

  return (
    <Sheet title="Aim at the target" onClose={onClose}>
      <Text color="textSecondary">
        Stand at the viewpoint, hold your phone flat and aim its top edge. A compass can be a few degrees out;
        the map is more exact.
      </Text>
      <CompassDial store={store} />
      <CompassNotice store={store} />
      <Button label="Use this heading" isDisabled={status !== 'live'} onPress={confirmHeading} />
    </Sheet>
  );
}
