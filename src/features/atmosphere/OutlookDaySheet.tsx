import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/sheet/Sheet';
import { getOutlookDay, isUncertainDay, type OutlookSource } from '@/domain/scoring/outlook';
import { formatDate } from '@/domain/time/formatDate';
import type { IsoDate } from '@/domain/time/isoDate';
import { MINUTE_MS } from '@/domain/time/units';
import { useAppStore } from '@/state/AppContext';
import { useNowMs } from '@/state/hooks/useClock';

import { EstimateNotice } from '../attribution/EstimateNotice';
import { FactorList } from './FactorList';
import { ScoreHero } from './ScoreHero';

interface OutlookDaySheetProps extends Omit<OutlookSource, 'remoteByKey'> {
  isoDate: IsoDate;
  onClose(): void;
}

export function OutlookDaySheet({
  location,
  forecast,
  event,
  isoDate,
  onClose,
}: OutlookDaySheetProps): ReactElement {
  const nowMs = useNowMs(MINUTE_MS);
  const remoteByKey = useAppStore('sunTimes', (state) => state.remoteByKey);
  const day = getOutlookDay({ location, event, forecast, remoteByKey }, isoDate);

  return (
    <Sheet title={formatDate(isoDate, 'weekdayDayMonth')} onClose={onClose}>
      <ScoreHero day={day} location={location} nowMs={nowMs} />
      {isUncertainDay(day) && (
        <Notice icon="hourglass-outline" message="Less certain this far ahead. Check again nearer the day." />
      )}
      {day.status === 'scored' && (
        <>
          <FactorList skyScore={day.skyScore} event={event} />
          <EstimateNotice />
        </>
      )}
    </Sheet>
  );
}
