import type { ReactElement } from 'react';

import { StatTile } from '@/components/StatTile';
import { findFirstLightMs, formatTimelineInstant } from '@/domain/charts/chartTimeline';
import { findOneStopChange, ONE_STOP_SEARCH_DURATION_MS } from '@/domain/light-intensity/lightEstimate';
import { attachUnits } from '@/domain/text/lineBreaks';
import { formatDuration } from '@/domain/time/formatDuration';

import type { LightReadoutProps } from './useCursorLight';

interface LightChangeTileProps extends LightReadoutProps {
  instantMs: number;
}

/** The time from `instantMs` to a one-stop change. At night it is the time of first light. */
export function LightChangeTile({ timeline, forecast, instantMs }: LightChangeTileProps): ReactElement {
  const firstLightMs = findFirstLightMs(timeline, instantMs);
  if (firstLightMs !== null)
    return (
      <StatTile label="First light" value={attachUnits(formatTimelineInstant(timeline, firstLightMs))} />
    );

  const change = findOneStopChange(timeline.location, forecast, instantMs);
  return change ? (
    <StatTile
      label={`One stop ${change.direction}`}
      value={attachUnits(`in ${formatDuration(change.delayMs)}`)}
    />
  ) : (
    <StatTile label="Within one stop" value={`for over ${formatDuration(ONE_STOP_SEARCH_DURATION_MS)}`} />
  );
}
