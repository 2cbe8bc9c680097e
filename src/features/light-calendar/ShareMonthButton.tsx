import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { IconButton } from '@/components/IconButton';
import { getMonthStart } from '@/domain/light-calendar/calendarDates';
import { createLightMonth } from '@/domain/light-calendar/lightMonth';
import { buildMonthShareText } from '@/domain/light-calendar/monthTable';
import type { NamedLocation } from '@/domain/location/location';
import { formatDate } from '@/domain/time/formatDate';
import { useStores } from '@/state/AppContext';
import { useSelectedDayHalf } from '@/state/hooks/useLightDay';
import { useClockFormat } from '@/state/hooks/usePreferences';
import { useShareText } from '@/state/hooks/useShareText';

import type { CalendarStore } from './calendarStore';

export function ShareMonthButton({
  location,
  store,
}: {
  location: NamedLocation;
  store: CalendarStore;
}): ReactElement {
  const { sunTimes } = useStores();
  const firstIsoDate = useStore(store, (state) => getMonthStart(state.isoDate));
  const clockFormat = useClockFormat(location.timeZone);
  const half = useSelectedDayHalf(location);
  const shareText = useShareText();

  function shareMonth(): Promise<void> {
    const month = createLightMonth(location, firstIsoDate, sunTimes.getState().remoteByKey, clockFormat);
    return shareText(buildMonthShareText(location, month, half));
  }

  return (
    <IconButton
      icon="share-outline"
      label={`Share the times for ${formatDate(firstIsoDate, 'monthYear')}`}
      onPress={shareMonth}
    />
  );
}
