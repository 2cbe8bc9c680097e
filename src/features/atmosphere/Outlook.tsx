import { type ReactElement, useMemo, useState } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import type { ZonedCoordinates } from '@/domain/location/coordinates';
import {
  findNextOutlookDay,
  getOutlookDay,
  hasEventPassed,
  listOutlookDays,
  type SkyEvent,
} from '@/domain/scoring/outlook';
import { getLocalIsoDate, type IsoDate } from '@/domain/time/isoDate';
import { MINUTE_MS } from '@/domain/time/units';
import type { Forecast } from '@/domain/weather/forecast';
import { useAppStore } from '@/state/AppContext';
import { useNowMs } from '@/state/hooks/useClock';

import { FactorList } from './FactorList';
import { OutlookCard } from './OutlookCard';
import { OutlookDaySheet } from './OutlookDaySheet';
import { ScoreHero } from './ScoreHero';
import { SpotComparisonSheet } from './SpotComparisonSheet';

interface OutlookProps {
  location: ZonedCoordinates;
  forecast: Forecast;
  event: SkyEvent;
  onEventChange(event: SkyEvent): void;
}

/** The cards of the tab: the next sunrise or sunset, its factors, and the week. */
export function Outlook({ location, forecast, event, onEventChange }: OutlookProps): ReactElement {
  const [openIsoDate, setOpenIsoDate] = useState<IsoDate | null>(null);
  const [isComparisonOpen, setIsComparisonOpen] = useState(false);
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
      <OutlookCard
        days={days}
        event={event}
        timeZone={location.timeZone}
        nowMs={nowMs}
        onEventChange={onEventChange}
        onDayPress={setOpenIsoDate}
      />
      <Button
        label="Compare my spots"
        icon="podium-outline"
        variant="tonal"
        onPress={() => setIsComparisonOpen(true)}
      />

      {openIsoDate !== null && (
        <OutlookDaySheet
          day={getOutlookDay(source, openIsoDate)}
          location={location}
          nowMs={nowMs}
          onClose={() => setOpenIsoDate(null)}
        />
      )}
      {isComparisonOpen && (
        <SpotComparisonSheet
          origin={location}
          event={event}
          nowMs={nowMs}
          onClose={() => setIsComparisonOpen(false)}
        />
      )}
    </>
  );
}
