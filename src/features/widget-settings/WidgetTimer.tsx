import { Duration } from 'luxon';
import type { ReactElement } from 'react';

import { formatCountdown } from '@/domain/time/formatDuration';
import { FORMAT_LOCALE } from '@/domain/time/timeZone';
import { HOUR_MS, SECOND_MS } from '@/domain/time/units';
import { useNowMs } from '@/state/hooks/useClock';

import { WidgetText, type WidgetTextKind } from './WidgetText';

/** Counts down to `endMs` in the format of the iOS system timer: "38:24" or "3:05:10". */
export function WidgetTimer({ endMs, kind }: { endMs: number; kind: WidgetTextKind }): ReactElement {
  const remainingMs = Math.max(0, endMs - useNowMs(SECOND_MS));
  const duration = Duration.fromMillis(remainingMs, { locale: FORMAT_LOCALE });
  return (
    <WidgetText kind={kind} role="timer" aria-label={formatCountdown(remainingMs)}>
      {duration.toFormat(remainingMs < HOUR_MS ? 'm:ss' : 'h:mm:ss')}
    </WidgetText>
  );
}
