import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useAppStore, useDependencies } from '@/state/AppContext';

import type { CompassStore } from './compassStore';

/** Says why the dial is static, or how to calibrate a live one. */
export function CompassNotice({ store }: { store: CompassStore }): ReactElement | null {
  const { systemUi } = useDependencies();
  const status = useStore(store, (state) => state.status);
  const needsCalibration = useStore(store, (state) => state.status === 'live' && state.needsCalibration);
  const isPermissionBlocked = useAppStore('location', (state) => state.permission === 'blocked');
  const requestPermission = useAppStore('location', (state) => state.requestPermission);

  switch (status) {
    case 'starting':
      return (
        <Text variant="captionBold" color="textSecondary" align="center">
          Finding north…
        </Text>
      );
    case 'live':
      return needsCalibration ? (
        <Notice
          icon="infinite-outline"
          tone="primary"
          title="Calibrate the compass"
          message="Move your phone in a figure of eight, away from metal, then hold it flat."
        />
      ) : null;
    case 'no-magnetometer':
      return (
        <Notice
          icon="compass-outline"
          title="No compass sensor"
          message="The dial stays north up. Point the top of your phone north to use it."
        />
      );
    case 'no-true-heading':
      return (
        <Notice
          icon="compass-outline"
          title="Can’t find true north"
          message="The dial stays north up for now. Check that location services are on."
        />
      );
    case 'no-permission':
      return (
        <Notice
          icon="lock-closed-outline"
          title={'The compass needs location\u00A0access'}
          message="Your phone uses its position to find true north. Without it, the dial stays north up."
          action={
            isPermissionBlocked
              ? { label: 'Open Settings', onPress: systemUi.openAppSettings }
              : { label: 'Allow location', onPress: requestPermission }
          }
        />
      );
  }
}
