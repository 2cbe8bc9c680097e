import type { ReactElement } from 'react';

import { StatTile } from '@/components/StatTile';
import { createAltitudeReadout } from '@/domain/charts/altitudeReadout';
import type { ChartTimeline } from '@/domain/charts/chartTimeline';
import type { RidgeAngles } from '@/domain/ridge/directSun';
import { ReadoutRow } from '@/features/chart-cursor/ReadoutRow';
import { useCursorInstantMs } from '@/state/hooks/useDisplayedInstantMs';

interface AltitudeTilesProps {
  timeline: ChartTimeline;
  ridgeAngles: RidgeAngles | null;
}

const TILE_WIDTHS = [74, 100, 105];

export function AltitudeTiles({ timeline, ridgeAngles }: AltitudeTilesProps): ReactElement {
  const instantMs = useCursorInstantMs(timeline.defaultInstantMs);
  const { altitude, direction, shadow } = createAltitudeReadout(timeline.location, instantMs, ridgeAngles);

  return (
    <ReadoutRow tileWidths={TILE_WIDTHS}>
      <StatTile label="Altitude" value={altitude} />
      <StatTile label="Direction" value={direction} />
      <StatTile label="Shadow" value={shadow} />
    </ReadoutRow>
  );
}
