import { type ReactElement, useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { ScrubArea } from '@/components/ScrubArea';
import { useMeasuredWidth } from '@/components/useMeasuredWidth';
import { getTimeFraction } from '@/domain/charts/geometry';
import { getSliderInterval } from '@/domain/horizon/sliderInterval';
import { formatBearing } from '@/domain/location/bearing';
import type { ZonedCoordinates } from '@/domain/location/coordinates';
import { clampNumber, interpolateNumber } from '@/domain/math/interpolation';
import { computeSunPosition } from '@/domain/solar';
import { formatClockTime, formatDayOffset } from '@/domain/time/formatClockTime';
import { MINUTE_MS, roundToMinute } from '@/domain/time/units';
import { useDisplayedInstantMs } from '@/state/hooks/useDisplayedInstantMs';
import { useClockFormat } from '@/state/hooks/usePreferences';
import { useSelectedDate } from '@/state/hooks/useSelectedDate';
import { useSelection } from '@/state/hooks/useSelection';
import { useSunDay } from '@/state/hooks/useSunDays';
import { SPACING } from '@/theme';

import { SliderTime } from './SliderTime';
import { SliderTrack, THUMB_SIZE } from './SliderTrack';

const STEP_MS = 10 * MINUTE_MS;
/** On a 390 pt screen. */
const INITIAL_TRACK_WIDTH = 230;

/** Moves the cursor that the map, the compass and the Golden Hour charts share. */
export function TimeSlider({ location }: { location: ZonedCoordinates }): ReactElement {
  const { timeZone } = location;
  const { isoDate, isToday } = useSelectedDate(timeZone);
  const clockFormat = useClockFormat(timeZone);
  const sunDay = useSunDay(location, isoDate);
  const interval = useMemo(() => getSliderInterval(sunDay, timeZone), [sunDay, timeZone]);
  const instantMs = useDisplayedInstantMs(location);
  const hasCursor = useSelection((state) => state.cursorMs !== null);
  const moveCursor = useSelection((state) => state.moveCursor);
  const { width, onLayout } = useMeasuredWidth(INITIAL_TRACK_WIDTH);

  const { startMs, endMs } = interval;
  const clockTime = formatClockTime(instantMs, clockFormat);
  const azimuth = formatBearing(computeSunPosition(location, instantMs).azimuthDeg);
  const handleScrub = useCallback(
    (fraction: number) => moveCursor(roundToMinute(interpolateNumber(startMs, endMs, fraction))),
    [endMs, moveCursor, startMs],
  );

  return (
    <View testID="time-slider-row" style={styles.row}>
      <SliderTime
        clockTime={clockTime}
        dayOffset={formatDayOffset(instantMs, isoDate, timeZone)}
        uses24HourClock={clockFormat.uses24HourClock}
      />
      <View onLayout={onLayout} style={styles.slider}>
        <ScrubArea
          label="Time of day"
          valueText={`${clockTime}, sun at ${azimuth}`}
          testID="time-slider"
          width={width}
          fraction={clampNumber(getTimeFraction(interval, instantMs), 0, 1)}
          onScrub={handleScrub}
          onStep={(direction) => moveCursor(clampNumber(instantMs + direction * STEP_MS, startMs, endMs))}
        >
          {(cursorX) => (
            <SliderTrack coordinates={location} interval={interval} width={width} cursorX={cursorX} />
          )}
        </ScrubArea>
      </View>
      <IconButton
        icon="arrow-undo-outline"
        label={isToday ? 'Back to now' : 'Reset the time'}
        variant="plain"
        color={hasCursor ? 'primary' : 'textSecondary'}
        isDisabled={!hasCursor}
        onPress={() => moveCursor(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
  slider: { flex: 1, marginLeft: THUMB_SIZE / 2 + 2, marginRight: SPACING.xs },
});
