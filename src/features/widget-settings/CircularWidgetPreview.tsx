import type { ReactElement } from 'react';

import { RingGauge } from '@/components/RingGauge';
import type { TimeInterval } from '@/domain/time/interval';
import { MINUTE_MS } from '@/domain/time/units';
import { useNowMs } from '@/state/hooks/useClock';
import { useTheme } from '@/theme';

import { WidgetTimer } from './WidgetTimer';

export const CIRCULAR_WIDGET_SIZE = 68;

/** The Lock Screen ring, which empties as `countdown` runs. */
export function CircularWidgetPreview({
  countdown: { startMs, endMs },
}: {
  countdown: TimeInterval;
}): ReactElement {
  const { colors } = useTheme();
  const remainingFraction = (endMs - useNowMs(MINUTE_MS)) / (endMs - startMs);
  return (
    <RingGauge
      fraction={remainingFraction}
      size={CIRCULAR_WIDGET_SIZE}
      strokeWidth={6}
      color={colors.onSky}
      trackColor={colors.skyTrack}
    >
      <WidgetTimer endMs={endMs} kind="label" />
    </RingGauge>
  );
}
