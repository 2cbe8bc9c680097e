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
}

export function EventBearingReadout({ kind, sunDay, timeZone }: EventBearingReadoutProps): ReactElement {
  const clockFormat = useClockFormat(timeZone);
  const event = findHorizonEvent(sunDay, kind);
  const eventLabel = HORIZON_EVENT_LABELS[kind];
  if (!event) return <BearingReadout color={SUN_COLORS[kind]} label={eventLabel} value="None" />;

  return (
    <BearingReadout
      color={SUN_COLORS[kind]}
      label={eventLabel}
      clockTime={formatClockTime(event.timestampMs, clockFormat)}
      value={formatBearing(event.bearingDeg)}
      note={formatDayOffset(event.timestampMs, event.isoDate, timeZone)}
    />
  );
}
