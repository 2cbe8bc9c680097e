import type { ReactElement } from 'react';

import { CountdownDigits } from '@/components/CountdownDigits';
import { SECOND_MS } from '@/domain/time/units';
import { useNowMs } from '@/state/hooks/useClock';

/** Counts down to `targetMs`. The one-second tick re-renders this component only. */
export function Countdown({ targetMs }: { targetMs: number }): ReactElement {
  return <CountdownDigits remainingMs={targetMs - useNowMs(SECOND_MS)} />;
}
