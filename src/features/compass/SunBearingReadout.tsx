import type { ReactElement } from 'react';

import { describeSunHeight } from '@/domain/horizon/describeSunHeight';
import { formatBearing } from '@/domain/location/bearing';
import type { ZonedCoordinates } from '@/domain/location/coordinates';
import { computeSunPosition } from '@/domain/solar';
import { formatClockTime } from '@/domain/time/formatClockTime';
import { MINUTE_MS } from '@/domain/time/units';
import { useNowMs } from '@/state/hooks/useClock';
import { useDisplayedInstantMs } from '@/state/hooks/useDisplayedInstantMs';
import { useClockFormat } from '@/state/hooks/usePreferences';
import { getSunMarkerColor } from '@/theme/mapColors';

import { BearingReadout } from './BearingReadout';

interface SunBearingReadoutProps {
  location: ZonedCoordinates;
  isFullWidth: boolean;
}

export function SunBearingReadout({ location, isFullWidth }: SunBearingReadoutProps): ReactElement {
  const clockFormat = useClockFormat(location.timeZone);
  const nowMs = useNowMs(MINUTE_MS);
  const instantMs = useDisplayedInstantMs(location);
  const isNow = instantMs === nowMs;
  const sunPosition = computeSunPosition(location, instantMs);

  return (
    <BearingReadout
      color={getSunMarkerColor(sunPosition)}
      label={isNow ? 'Sun now' : 'Sun at'}
      clockTime={isNow ? undefined : formatClockTime(instantMs, clockFormat)}
      value={formatBearing(sunPosition.azimuthDeg)}
      note={describeSunHeight(sunPosition)}
      isFullWidth={isFullWidth}
    />
  );
}
