import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { ChartCard } from '@/components/charts/ChartCard';
import { IntensityChart } from '@/components/charts/IntensityChart';
import type { SegmentOption } from '@/components/SegmentedControl';
import { useMeasuredWidth } from '@/components/useMeasuredWidth';
import { startsAtCurrentMinute } from '@/domain/charts/chartTimeline';
import {
  describeIntensityChart,
  getIntensityInterval,
  type IntensityRangeHours,
  sampleLight,
  selectDefaultRangeHours,
} from '@/domain/charts/intensityView';
import { formatLightEstimate } from '@/domain/light-intensity/describeLight';
import { estimateLightAt } from '@/domain/light-intensity/lightEstimate';
import { listRoundedPeriods } from '@/domain/light-times/lightTimeline';
import type { ActiveLocation } from '@/domain/location/location';
import { ChartScrubber } from '@/features/chart-cursor/ChartScrubber';
import { useChartAnchor } from '@/features/chart-cursor/useChartAnchor';
import { useChartTimeline } from '@/features/chart-cursor/useChartTimeline';
import { useForecast } from '@/state/hooks/useForecast';

import { IntensityHeadline } from './IntensityHeadline';
import { IntensityTiles } from './IntensityTiles';

const RANGE_OPTIONS: readonly SegmentOption<IntensityRangeHours>[] = [
  { value: 2, label: '2 h' },
  { value: 6, label: '6 h' },
  { value: 24, label: '24 h' },
];

/** Does not subscribe to the cursor: only the readouts and the scrubber re-render when it moves. */
export function LightIntensityCard({ location }: { location: ActiveLocation }): ReactElement {
  const timeline = useChartTimeline(location);
  const forecastState = useForecast(location);
  const forecast = forecastState.status === 'ready' ? forecastState.forecast : null;
  const { width, onLayout } = useMeasuredWidth();
  const { anchorMs, moveAnchorToCursor } = useChartAnchor();
  const [selectedRangeHours, setSelectedRangeHours] = useState<IntensityRangeHours | null>(null);
  const rangeHours = useMemo(
    () => selectedRangeHours ?? selectDefaultRangeHours(timeline, anchorMs),
    [selectedRangeHours, timeline, anchorMs],
  );
  const interval = useMemo(
    () => getIntensityInterval(timeline, rangeHours, anchorMs),
    [timeline, rangeHours, anchorMs],
  );
  const samples = useMemo(() => sampleLight(location, forecast, interval), [location, forecast, interval]);

  function selectRange(nextRangeHours: IntensityRangeHours): void {
    moveAnchorToCursor();
    setSelectedRangeHours(nextRangeHours);
  }

  return (
    <ChartCard
      title="Light intensity"
      testID="light-intensity-card"
      rangeOptions={RANGE_OPTIONS}
      range={rangeHours}
      onRangeChange={selectRange}
    >
      <IntensityHeadline timeline={timeline} forecast={forecast} />
      <View onLayout={onLayout}>
        <IntensityChart
          samples={samples}
          interval={interval}
          clockFormat={timeline.clockFormat}
          startsNow={startsAtCurrentMinute(timeline, interval)}
          periods={listRoundedPeriods(timeline)}
          width={width}
          renderOverlay={(plot) => (
            <ChartScrubber
              timeline={timeline}
              interval={interval}
              plot={plot}
              cursorVariant="dot"
              label={describeIntensityChart(timeline, interval, samples)}
              testID="intensity-chart"
              describeInstant={(instantMs) =>
                formatLightEstimate(estimateLightAt(location, forecast, instantMs))
              }
              onShowCursor={moveAnchorToCursor}
            />
          )}
        />
      </View>
      <IntensityTiles timeline={timeline} forecast={forecast} />
    </ChartCard>
  );
}
