import { type ReactElement, useState } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { StackHeader } from '@/components/StackHeader';
import type { NamedLocation } from '@/domain/location/location';
import { ChoosePlacePrompt } from '@/features/location/ChoosePlacePrompt';
import { useAppStore } from '@/state/AppContext';
import { useSelectedDate } from '@/state/hooks/useSelectedDate';

import { createCalendarStore } from './calendarStore';
import { MonthCard } from './MonthCard';
import { ShareMonthButton } from './ShareMonthButton';
import { YearCard } from './YearCard';

const TITLE = 'Light calendar';

function LightCalendar({ location }: { location: NamedLocation }): ReactElement {
  const { isoDate } = useSelectedDate(location.timeZone);
  const [store] = useState(() => createCalendarStore(isoDate));
  return (
    <Screen>
      <StackHeader title={TITLE} subtitle={location.name}>
        <ShareMonthButton location={location} store={store} />
      </StackHeader>
      <ScreenScrollView>
        <YearCard location={location} store={store} />
        <MonthCard location={location} store={store} />
      </ScreenScrollView>
    </Screen>
  );
}

export function LightCalendarScreen(): ReactElement {
  const location = useAppStore('location', (state) => state.activeLocation);
  if (location) return <LightCalendar location={location} />;
  return (
    <Screen>
      <StackHeader title={TITLE} />
      <ChoosePlacePrompt />
    </Screen>
  );
}
