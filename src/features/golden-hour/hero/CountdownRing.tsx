import type { ReactElement } from 'react';

import { getCountdownReading, getRingRemainingMs, type RingCaption } from '@/domain/light-times/heroRings';
import { SECOND_MS } from '@/domain/time/units';
import { useClockSelector } from '@/state/hooks/useClock';

import { HeroRing } from './HeroRing';

/** Re-renders when its reading changes: once a minute, and once a second in the last minute. */
export function CountdownRing({
  caption,
  targetMs,
}: {
  caption: RingCaption;
  targetMs: number;
}): ReactElement {
  const remainingMs = useClockSelector(SECOND_MS, (nowMs) => getRingRemainingMs(targetMs, nowMs));
  return <HeroRing caption={caption} reading={getCountdownReading(remainingMs)} />;
}
