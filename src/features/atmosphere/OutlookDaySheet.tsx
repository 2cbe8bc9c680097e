import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/sheet/Sheet';
import type { ZonedCoordinates } from '@/domain/location/coordinates';
import { isUncertainDay, type OutlookDay } from '@/domain/scoring/outlook';
import { formatDate } from '@/domain/time/formatDate';

import { EstimateNotice } from '../attribution/EstimateNotice';
import { FactorList } from './FactorList';
import { ScoreHero } from './ScoreHero';

interface OutlookDaySheetProps {
  day: OutlookDay;
  location: ZonedCoordinates;
  nowMs: number;
  onClose(): void;
}

export function OutlookDaySheet({ day, location, nowMs, onClose }: OutlookDaySheetProps): ReactElement {
  return (
    <Sheet title={formatDate(day.isoDate, 'weekdayDayMonth')} onClose={onClose}>
      <ScoreHero day={day} location={location} nowMs={nowMs} />
      {isUncertainDay(day) && (
        <Notice icon="hourglass-outline" message="Less certain this far ahead. Check again nearer the day." />
      )}
      {day.status === 'scored' && (
        <>
          <FactorList skyScore={day.skyScore} event={day.event} />
          <EstimateNotice />
        </>
      )}
    </Sheet>
  );
}
