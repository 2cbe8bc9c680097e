import type { ReactElement } from 'react';

import { StatTile } from '@/components/StatTile';
import { createAltitudeReadout } from '@/domain/charts/altitudeReadout';
import type { ChartTimeline } from '@/domain/charts/chartTimeline';
import { formatLux } from '@/domain/light-intensity/describeLight';
import type { RidgeAngles } from '@/domain/ridge/directSun';
import type { TimeInterval } from '@/domain/time/interval';
import { ReadoutRow } from '@/features/chart-cursor/ReadoutRow';
import { useCursorLight } from '@/features/light-intensity/useCursorLight';
import { useForecast } from '@/state/hooks/useForecast';

import { MinuteStepper } from './MinuteStepper';

interface AltitudeTilesProps {
  timeline: ChartTimeline;
  interval: TimeInterval;
  ridgeAngles: RidgeAngles | null;
}

/** The first two pairs differ by the same width, so that their columns align where each pair is a row. */
const TILE_WIDTHS = [74, 100, 105, 131, 156];

/** The readings at the cursor, and the control that steps it. */
export function AltitudeTiles({ timeline, interval, ridgeAngles }: AltitudeTilesProps): ReactElement {
  const forecastState = useForecast(timeline.location);
  const forecast = forecastState.status === 'ready' ? forecastState.forecast : null;
  const { instantMs, light } = useCursorLight(timeline, forecast);
  const { altitude, direction, shadow } = createAltitudeReadout(timeline.location, instantMs, ridgeAngles);

  return (
    <ReadoutRow tileWidths={TILE_WIDTHS}>
      <StatTile label="Altitude" value={altitude} />
      <StatTile label="Direction" value={direction} />
      <StatTile label="Shadow" value={shadow} />
      {light.source === 'night' ? (
        <StatTile label="Light" value="Night sky" />
      ) : (
        <StatTile
          label={light.cloudLoss === null ? 'Light if clear' : 'Light'}
          value={formatLux(light.lux)}
        />
      )}
      <MinuteStepper timeline={timeline} interval={interval} />
    </ReadoutRow>
  );
}
