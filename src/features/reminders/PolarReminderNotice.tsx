import { type ReactElement, useMemo } from 'react';

import { Notice } from '@/components/Notice';
import { getPolarSeason } from '@/domain/light-times/polarSeason';
import type { ZonedCoordinates } from '@/domain/location/coordinates';
import { POLAR_MESSAGES } from '@/domain/solar';
import { attachLastWord } from '@/domain/text/lineBreaks';
import { describePolarSun } from '@/domain/widgets/describeWidgetSun';
import { useTodayIsoDate } from '@/state/hooks/useClock';
import { useSunDay } from '@/state/hooks/useSunDays';

/** In polar day or polar night, explains why there are fewer reminders, and until when. */
export function PolarReminderNotice({ location }: { location: ZonedCoordinates }): ReactElement | null {
  const sunDay = useSunDay(location, useTodayIsoDate(location.timeZone));
  const { startMs } = sunDay;
  const polarState = getPolarSeason(sunDay);
  const nextEventText = useMemo(
    () => (polarState === 'none' ? null : describePolarSun(polarState, location, startMs).sunSummary),
    [polarState, location, startMs],
  );
  if (polarState === 'none') return null;

  return (
    <Notice
      icon={polarState === 'polar-day' ? 'sunny-outline' : 'moon-outline'}
      tone="blue"
      title={attachLastWord(POLAR_MESSAGES[polarState])}
      message={`${nextEventText}. Until then, there are fewer reminders, or none at all.`}
    />
  );
}
