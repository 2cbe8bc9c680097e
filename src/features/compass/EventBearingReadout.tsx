import type { ReactElement } from 'react';

import {
  findHorizonEvent,
  HORIZON_EVENT_LABELS,
  type HorizonEventKind,
} from '@/domain/horizon/horizonEvents';
import { formatBearing } from '@/domain/location/bearing';
import type { SunDay } from '@/domain/solar';
import { formatClockTime, formatDayOffset } from '@/domain/time/formatClockTime';
import { useClockFormat } from '@/state/hooks/usePreferences';
import { SUN_COLORS } from '@/theme';

import { BearingReadout } from './BearingReadout';

interface EventBearingReadoutProps {
  kind: HorizonEventKind;
  sunDay: SunDay;
  timeZone: string;
  isFullWidth: boolean;
}

export function EventBearingReadout({
  kind,
  sunDay,
  timeZone,
  isFullWidth,
}: EventBearingReadoutProps): ReactElement {
  const clockFormat = useClockFormat(timeZone);
  const event = findHorizonEvent(sunDay, kind);
  const commonProps = { color: SUN_COLORS[kind], label: HORIZON_EVENT_LABELS[kind], isFullWidth };
  if (!event) return <BearingReadout {...commonProps} value="None" />;

  return (
    <BearingReadout
      {...commonProps}
      clockTime={formatClockTime(event.timestampMs, clockFormat)}
      value={formatBearing(event.bearingDeg)}
      note={formatDayOffset(event.timestampMs, event.isoDate, timeZone)}
    />
  );
}
