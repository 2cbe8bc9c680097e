import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Text } from '@/components/Text';
import { SHORT_PHASE_LABELS } from '@/domain/charts/altitudeLabels';
import { type ChartTimeline, formatTimelineInstant, getTimelinePhase } from '@/domain/charts/chartTimeline';
import type { LightPhase } from '@/domain/solar';
import { CursorResetButton } from '@/features/chart-cursor/CursorResetButton';
import { useCursorInstantMs } from '@/state/hooks/useDisplayedInstantMs';
import { useSelection } from '@/state/hooks/useSelection';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme';
import type { Tone } from '@/theme/tones';

interface AltitudeHeadlineProps {
  timeline: ChartTimeline;
  width: number;
  onCursorReset(): void;
}

const PHASE_TONES: Partial<Record<LightPhase, Tone>> = { golden: 'primary', blue: 'blue' };

/** At the default text size, these fit a weekday and time, the longest badge and the reset button. */
const ROW_WIDTH_24_HOUR = 294;
const ROW_WIDTH_12_HOUR = 326;

/** The time and phase at the cursor. Its height does not depend on them, so the chart stays under the finger. */
export function AltitudeHeadline({ timeline, width, onCursorReset }: AltitudeHeadlineProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const instantMs = useCursorInstantMs(timeline.defaultInstantMs);
  const hasCursor = useSelection((state) => state.cursorMs !== null);
  const phase = getTimelinePhase(timeline, instantMs);
  const badge = <Badge label={SHORT_PHASE_LABELS[phase]} tone={PHASE_TONES[phase]} />;
  const rowWidth = timeline.clockFormat.uses24HourClock ? ROW_WIDTH_24_HOUR : ROW_WIDTH_12_HOUR;
  const isSingleRow = width >= rowWidth * fontScale;

  return (
    <View style={styles.headline}>
      <View style={styles.timeRow}>
        <Text variant="title" isTabular>
          {formatTimelineInstant(timeline, instantMs)}
        </Text>
        {isSingleRow && badge}
        <View style={styles.trailing}>
          {hasCursor ? (
            <CursorResetButton isToday={timeline.isToday} onReset={onCursorReset} />
          ) : (
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              Drag the sun
            </Text>
          )}
        </View>
      </View>
      {!isSingleRow && <View style={styles.badgeRow}>{badge}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins keep the reset button's touch target from adding visible space.
  headline: { marginTop: -SPACING.md, marginBottom: -SPACING.sm },
  timeRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: MIN_TOUCH_SIZE },
  trailing: { flex: 1, alignItems: 'flex-end' },
  badgeRow: { flexDirection: 'row', marginTop: -SPACING.xs, marginBottom: SPACING.sm },
});
