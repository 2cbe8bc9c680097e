import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { describePassage, formatBearingRange } from '@/domain/alignment/describeAlignments';
import type { AlignmentResult } from '@/domain/alignment/findAlignments';
import type { ZonedCoordinates } from '@/domain/location/coordinates';
import { attachUnits } from '@/domain/text/lineBreaks';
import { useForecast } from '@/state/hooks/useForecast';

import { EstimateNotice } from '../attribution/EstimateNotice';
import { MatchRow } from './MatchRow';
import { RunCard } from './RunCard';

interface AlignmentResultsProps {
  location: ZonedCoordinates;
  result: AlignmentResult;
  sunAltitudeDeg: number | null;
}

export function AlignmentResults({
  location,
  result,
  sunAltitudeDeg,
}: AlignmentResultsProps): ReactElement | null {
  const forecastState = useForecast(location);
  const forecast = forecastState.status === 'ready' ? forecastState.forecast : null;
  if (result.status === 'altitude-not-reached') return null;

  return (
    <>
      {result.status === 'aligned' ? (
        result.runs.map((run) => (
          <RunCard
            key={run.closest.timestampMs}
            location={location}
            run={run}
            sunAltitudeDeg={sunAltitudeDeg}
            forecast={forecast}
          />
        ))
      ) : (
        <>
          <Card title="Bearings it does reach">
            {result.ranges.map((range) => (
              <ListRow
                key={range.direction}
                icon={range.direction === 'rising' ? 'arrow-up' : 'arrow-down'}
                title={attachUnits(formatBearingRange(range))}
                subtitle={describePassage(range.direction, sunAltitudeDeg)}
              />
            ))}
          </Card>
          <Card title="The nearest it comes">
            <MatchRow location={location} match={result.nearest} forecast={forecast} />
          </Card>
        </>
      )}
      <EstimateNotice />
    </>
  );
}
