import { router } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';

import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import type { HorizonEventKind } from '@/domain/horizon/horizonEvents';
import type { ZonedCoordinates } from '@/domain/location/coordinates';
import { findNextOutlookDay, hasEventPassed, listOutlookDays } from '@/domain/scoring/outlook';
import { getLocalIsoDate, type IsoDate } from '@/domain/time/isoDate';
import { MINUTE_MS } from '@/domain/time/units';
import type { Forecast } from '@/domain/weather/forecast';
import { useAppStore } from '@/state/AppContext';
import { useNowMs } from '@/state/hooks/useClock';

import { FactorList } from './FactorList';
import { OutlookCard } from './OutlookCard';
import { OutlookDaySheet } from './OutlookDaySheet';
import { ScoreHero } from './ScoreHero';

interface OutlookProps {
  location: ZonedCoordinates;
  forecast: Forecast;
  event: HorizonEventKind;
  onEventChange(event: HorizonEventKind): void;
}

/** The cards of the tab: the next sunrise or sunset, its factors, and the week. */
export function Outlook({ location, forecast, event, onEventChange }: OutlookProps): ReactElement {
  const [openIsoDate, setOpenIsoDate] = useState<IsoDate | null>(null);
  const remoteByKey = useAppStore('sunTimes', (state) => state.remoteByKey);
  const nowMs = useNowMs(MINUTE_MS);
  const todayIsoDate = getLocalIsoDate(nowMs, location.timeZone);

  const source = useMemo(
    () => ({ location, event, forecast, remoteByKey }),
    [location, event, forecast, remoteByKey],
  );
  const days = useMemo(() => listOutlookDays(source, todayIsoDate), [source, todayIsoDate]);
  const passedDay = days.find((day) => hasEventPassed(day, nowMs));
  const nextDay = findNextOutlookDay(source, nowMs);

  return (
    <>
      <ScoreHero day={nextDay} passedDay={passedDay} location={location} nowMs={nowMs} />
      {nextDay.status === 'scored' && (
        <Card>
          <FactorList skyScore={nextDay.skyScore} event={event} />
        </Card>
      )}
      {nextDay.status === 'no-event' && (
        <Notice
          icon="camera-outline"
          tone="primary"
          message={`The light can be good without a ${event}. Golden Hour scores the next three hours.`}
          action={{ label: 'Open Golden Hour', onPress: () => router.navigate('/golden-hour') }}
        />
      )}
      <OutlookCard
        days={days}
        event={event}
        timeZone={location.timeZone}
        nowMs={nowMs}
        onEventChange={onEventChange}
        onDayPress={setOpenIsoDate}
      />
      {openIsoDate !== null && (
        <OutlookDaySheet
          location={location}
          forecast={forecast}
          event={event}
          isoDate={openIsoDate}
          onClose={() => setOpenIsoDate(null)}
        />
      )}
    </>
  );
}
