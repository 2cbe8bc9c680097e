import type { ReactElement } from 'react';

import { formatEventTime } from '@/domain/horizon/formatEventTime';
import {
  findHorizonEvent,
  HORIZON_EVENT_LABELS,
  type HorizonEventKind,
} from '@/domain/horizon/horizonEvents';
import { formatBearing } from '@/domain/location/bearing';
import type { SunDay } from '@/domain/solar';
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

  return (
    <BearingReadout
      color={SUN_COLORS[kind]}
      label={event ? `${eventLabel} ${formatEventTime(event, clockFormat)}` : eventLabel}
      value={event ? formatBearing(event.bearingDeg) : 'None'}
    />
  );
}
