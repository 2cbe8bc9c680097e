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
        title="Couldn’t find your position"
        message="Check that location services are on, then try again under open sky."
      />
    );
  }
  return (
    <Notice
      icon="lock-closed-outline"
      title="Location access is off"
      message="Allow it while using the app, or carry on with search and saved spots."
      action={{ label: 'Open Settings', onPress: systemUi.openAppSettings }}
    />
  );
}
