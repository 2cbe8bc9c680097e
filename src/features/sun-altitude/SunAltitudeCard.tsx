import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { AltitudeChart } from '@/components/charts/AltitudeChart';
import { Notice } from '@/components/Notice';
import { SegmentedControl, type SegmentOption } from '@/components/SegmentedControl';
import { useMeasuredWidth } from '@/components/useMeasuredWidth';
import { describeAltitudeChart, describeAltitudeInstant } from '@/domain/charts/altitudeReadout';
import { type AltitudeRange, createAltitudeView } from '@/domain/charts/altitudeView';
import { isOnChart, listTimelinePeriods, startsAtCurrentMinute } from '@/domain/charts/chartTimeline';
import type { ActiveLocation } from '@/domain/location/location';
import { useStores } from '@/state/AppContext';
import { useActiveSpot } from '@/state/hooks/useActiveSpot';

import { ChartScrubber } from '../chart-cursor/ChartScrubber';
import { useChartAnchor } from '../chart-cursor/useChartAnchor';
import { useChartTimeline } from '../chart-cursor/useChartTimeline';
import { useCursorExpiry } from '../chart-cursor/useCursorExpiry';
import { AltitudeHeadline } from './AltitudeHeadline';
import { AltitudeTiles } from './AltitudeTiles';
import { MinuteStepper } from './MinuteStepper';

const RANGE_OPTIONS: readonly SegmentOption<AltitudeRange>[] = [
  { value: 'full-day', label: '24 h' },
  { value: 'dawn', label: 'Dawn' },
  { value: 'dusk', label: 'Dusk' },
];

/** Does not subscribe to the cursor: only the readouts and the scrubber re-render when it moves. */
export function SunAltitudeCard({ location }: { location: ActiveLocation }): ReactElement {
  const { selection } = useStores();
  const timeline = useChartTimeline(location);
  const spot = useActiveSpot();
  const { width, onLayout } = useMeasuredWidth();
  const { anchorMs, moveAnchorToCursor } = useChartAnchor();
  const [range, setRange] = useState<AltitudeRange>('full-day');
  const { interval, eventTimesMs, note } = useMemo(
    () => createAltitudeView(timeline, range, spot, anchorMs),
    [timeline, range, spot, anchorMs],
  );
  useCursorExpiry(timeline);

  function selectRange(nextRange: AltitudeRange): void {
    const { cursorMs, moveCursor } = selection.getState();
    const nextView = createAltitudeView(timeline, nextRange, spot, anchorMs);
    if (!isOnChart(nextView.interval, cursorMs ?? timeline.defaultInstantMs))
      moveCursor(nextView.initialCursorMs);
    setRange(nextRange);
  }

  function showCursor(): void {
    moveAnchorToCursor();
    setRange('full-day');
  }

  function showDefaultInstant(): void {
    if (!isOnChart(interval, timeline.defaultInstantMs)) setRange('full-day');
  }

  return (
    <View testID="sun-altitude-card">
      <Card
        title="Sun altitude"
        accessory={
          <SegmentedControl
            label="Sun altitude range"
            options={RANGE_OPTIONS}
            value={range}
            onChange={selectRange}
          />
        }
      >
        <AltitudeHeadline timeline={timeline} onCursorReset={showDefaultInstant} />
        <View onLayout={onLayout}>
          <AltitudeChart
            coordinates={location}
            interval={interval}
            clockFormat={timeline.clockFormat}
            startsNow={startsAtCurrentMinute(timeline, interval)}
            eventTimesMs={eventTimesMs}
            periods={range === 'full-day' ? undefined : listTimelinePeriods(timeline)}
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
        <AltitudeTiles timeline={timeline} ridgeAngles={spot} />
        <MinuteStepper timeline={timeline} interval={interval} />
      </Card>
    </View>
  );
}
