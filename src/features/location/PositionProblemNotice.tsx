import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { useDependencies } from '@/state/AppContext';

import type { PositionProblem } from './usePositionRequest';

export function PositionProblemNotice({ problem }: { problem: PositionProblem }): ReactElement {
  const { systemUi } = useDependencies();

  if (problem === 'no-fix') {
    return (
      <Notice
        icon="locate-outline"
        title={'Couldn’t find your\u00A0position'}
        message="Check that location services are on, then try again outdoors."
      />
    );
  }
  return (
    <Notice
      icon="lock-closed-outline"
      title="Location is off"
      message="Allow it while using the app, or choose a place."
      action={{ label: 'Open Settings', onPress: systemUi.openAppSettings }}
    />
  );
}
