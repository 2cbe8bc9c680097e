import type { ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { buildMonthShareText } from '@/domain/light-calendar/monthTable';
import type { NamedLocation } from '@/domain/location/location';
import { formatDate } from '@/domain/time/formatDate';
import { useSelectedDayHalf } from '@/state/hooks/useLightDay';
import { useShareText } from '@/state/hooks/useShareText';

import type { CalendarStore } from './calendarStore';
import { useLightMonth } from './useLightMonth';

export function ShareMonthButton({
  location,
  store,
}: {
  location: NamedLocation;
  store: CalendarStore;
}): ReactElement {
  const month = useLightMonth(location, store);
  const half = useSelectedDayHalf(location);
  const shareText = useShareText();
  return (
    <IconButton
      icon="share-outline"
      label={`Share the times for ${formatDate(month.firstIsoDate, 'monthYear')}`}
      onPress={() => shareText(buildMonthShareText(location, month, half))}
    />
  );
}
