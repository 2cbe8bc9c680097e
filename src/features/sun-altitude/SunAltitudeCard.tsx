import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AltitudeChart } from '@/components/charts/AltitudeChart';
import { ChartCard } from '@/components/charts/ChartCard';
import { Notice } from '@/components/Notice';
import type { SegmentOption } from '@/components/SegmentedControl';
import { useMeasuredWidth } from '@/components/useMeasuredWidth';
import { describeAltitudeChart, describeAltitudeInstant } from '@/domain/charts/altitudeReadout';
import type { AltitudeRange } from '@/domain/charts/altitudeView';
import { startsAtCurrentMinute } from '@/domain/charts/chartTimeline';
import { listRoundedPeriods } from '@/domain/light-times/lightTimeline';
import type { ActiveLocation } from '@/domain/location/location';
import { ChartScrubber } from '@/features/chart-cursor/ChartScrubber';
import { useChartTimeline } from '@/features/chart-cursor/useChartTimeline';
import { useCursorExpiry } from '@/features/chart-cursor/useCursorExpiry';
import { useActiveSpot } from '@/state/hooks/useActiveSpot';

import { AltitudeHeadline } from './AltitudeHeadline';
import { AltitudeTiles } from './AltitudeTiles';
import { useAltitudeRange } from './useAltitudeRange';

const RANGE_OPTIONS: readonly SegmentOption<AltitudeRange>[] = [
  { value: 'full-day', label: '24 h' },
  { value: 'dawn', label: 'Dawn' },
  { value: 'dusk', label: 'Dusk' },
];

/** Does not subscribe to the cursor: only the readouts and the scrubber re-render when it moves. */
export function SunAltitudeCard({ location }: { location: ActiveLocation }): ReactElement {
  const timeline = useChartTimeline(location);
  const spot = useActiveSpot();
  const { width, onLayout } = useMeasuredWidth();
  const { range, view, selectRange, showCursor, showDefaultInstant } = useAltitudeRange(timeline, spot);
  const { interval, eventTimesMs, note } = view;
  useCursorExpiry(timeline);

  return (
    <ChartCard
      title="Sun altitude"
      testID="sun-altitude-card"
      rangeOptions={RANGE_OPTIONS}
      range={range}
      onRangeChange={selectRange}
    >
      <AltitudeHeadline timeline={timeline} width={width} onCursorReset={showDefaultInstant} />
      <View onLayout={onLayout}>
        <AltitudeChart
          coordinates={location}
          interval={interval}
          clockFormat={timeline.clockFormat}
          startsNow={startsAtCurrentMinute(timeline, interval)}
          eventTimesMs={eventTimesMs}
          periods={range === 'full-day' ? undefined : listRoundedPeriods(timeline)}
          ridgeAngles={spot}
          width={width}
          renderOverlay={(plot) => (
            <ChartScrubber
              timeline={timeline}
              interval={interval}
              plot={plot}
              cursorVariant="sun"
              label={describeAltitudeChart(timeline, interval)}
              testID="altitude-chart"
              describeInstant={(instantMs) => describeAltitudeInstant(timeline, instantMs)}
              onShowCursor={showCursor}
            />
          )}
        />
      </View>
      {note !== undefined && <Notice icon="information-circle-outline" message={note} tone="blue" />}
      <AltitudeTiles timeline={timeline} interval={interval} ridgeAngles={spot} />
    </ChartCard>
  );
}
