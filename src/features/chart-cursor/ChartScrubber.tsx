import type { ReactElement } from 'react';

import { ChartCursor, type CursorVariant } from '@/components/charts/ChartCursor';
import { ScrubArea } from '@/components/ScrubArea';
import { type ChartTimeline, formatTimelineInstant, isOnChart } from '@/domain/charts/chartTimeline';
import { getFreeCorner, getTimeFraction, type Plot } from '@/domain/charts/geometry';
import { clampNumber } from '@/domain/math/interpolation';
import type { TimeInterval } from '@/domain/time/interval';
import { HOUR_MS, MINUTE_MS } from '@/domain/time/units';
import { useCursorInstantMs } from '@/state/hooks/useDisplayedInstantMs';

import { ShowCursorButton } from './ShowCursorButton';
import { useCursorControls } from './useCursorControls';

interface ChartScrubberProps {
  timeline: ChartTimeline;
  interval: TimeInterval;
  plot: Plot;
  cursorVariant: CursorVariant;
  /** The spoken summary of the chart. */
  label: string;
  testID: string;
  /** Returns the spoken reading at `instantMs`, without its time. */
  describeInstant(instantMs: number): string;
  /** Must change `interval` to one that contains the cursor. */
  onShowCursor(): void;
}

function getScreenReaderStepMs({ startMs, endMs }: TimeInterval): number {
  return (endMs - startMs > 6 * HOUR_MS ? 30 : 5) * MINUTE_MS;
}

/** The interactive layer of a chart, and its only part that re-renders when the cursor moves. */
export function ChartScrubber({
  timeline,
  interval,
  plot,
  cursorVariant,
  label,
  testID,
  describeInstant,
  onShowCursor,
}: ChartScrubberProps): ReactElement {
  const instantMs = useCursorInstantMs(timeline.defaultInstantMs);
  const { scrubCursor, stepCursor } = useCursorControls(timeline, interval);
  const timeText = formatTimelineInstant(timeline, instantMs);
  const isCursorVisible = isOnChart(interval, instantMs);
  const side = instantMs < interval.startMs ? 'left' : 'right';

  return (
    <>
      <ScrubArea
        label={label}
        valueText={`${timeText}, ${describeInstant(instantMs)}`}
        testID={testID}
        width={plot.width}
        fraction={clampNumber(getTimeFraction(interval, instantMs), 0, 1)}
        onScrub={scrubCursor}
        onStep={(direction) => stepCursor(direction * getScreenReaderStepMs(interval))}
        style={{ height: plot.height }}
      >
        {(cursorX) =>
          isCursorVisible && <ChartCursor cursorX={cursorX} curve={plot.curve} variant={cursorVariant} />
        }
      </ScrubArea>
      {!isCursorVisible && (
        <ShowCursorButton
          timeText={timeText}
          side={side}
          corner={getFreeCorner(plot, side)}
          onPress={onShowCursor}
        />
      )}
    </>
  );
}
