import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { SwitchRow } from '@/components/SwitchRow';
import { useIsScreenActive } from '@/state/hooks/useIsScreenActive';
import { useSetting } from '@/state/hooks/usePreferences';

/** Holds the wake lock for as long as it is mounted. */
function WakeLock(): null {
  // On Android, releasing the lock rejects if the activity is already destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

export function KeepAwakeCard(): ReactElement {
  const [isOn, setIsOn] = useSetting('keepAwake');
  const isScreenActive = useIsScreenActive();
  return (
    <Card>
      <SwitchRow
        icon="phone-portrait-outline"
        title="Keep screen awake"
        subtitle="Only on this tab"
        isOn={isOn}
        onChange={setIsOn}
      />
      {isOn && isScreenActive && <WakeLock />}
    </Card>
  );
}
