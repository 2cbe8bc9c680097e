import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { useDependencies } from '@/state/AppContext';
import type { SessionStartResult } from '@/state/stores/liveSessionStore';

export type TrackingProblem = Exclude<SessionStartResult, 'started'>;

const REFUSAL_MESSAGES = {
  ios: 'Turn on Live Activities for Longlight in Settings, then try again. If they are on, end another app’s activity first.',
  android:
    'The countdown is a notification. Allow Longlight’s Live tracking notifications in Settings, then try again.',
};

export function TrackingProblemNotice({ problem }: { problem: TrackingProblem }): ReactElement {
  const { liveActivityService, systemUi } = useDependencies();

  if (problem === 'failed') {
    return (
      <Notice
        icon="alert-circle-outline"
        tone="error"
        title="Couldn’t start live tracking"
        message="Check that your phone has free storage, then try again."
      />
    );
  }
  return (
    <Notice
      icon="lock-closed-outline"
      tone="error"
      title="Live tracking is blocked"
      message={REFUSAL_MESSAGES[liveActivityService.platform]}
      action={{ label: 'Open Settings', onPress: systemUi.openAppSettings }}
    />
  );
}
