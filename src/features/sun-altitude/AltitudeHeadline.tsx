import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Text } from '@/components/Text';
import { SHORT_PHASE_LABELS } from '@/domain/charts/altitudeLabels';
import { type ChartTimeline, formatTimelineInstant, getTimelinePhase } from '@/domain/charts/chartTimeline';
import { formatLux } from '@/domain/light-intensity/describeLight';
import { estimateLightAt } from '@/domain/light-intensity/lightEstimate';
import type { LightPhase } from '@/domain/solar';
import { CursorResetButton } from '@/features/chart-cursor/CursorResetButton';
import { useCursorInstantMs } from '@/state/hooks/useDisplayedInstantMs';
import { useForecast } from '@/state/hooks/useForecast';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme';
import type { Tone } from '@/theme/tones';

interface AltitudeHeadlineProps {
  timeline: ChartTimeline;
  onCursorReset(): void;
}

const PHASE_TONES: Partial<Record<LightPhase, Tone>> = { golden: 'primary', blue: 'blue' };

/** The time, phase and illuminance at the cursor. Its height is constant, so the chart stays under the finger. */
export function AltitudeHeadline({ timeline, onCursorReset }: AltitudeHeadlineProps): ReactElement {
  const instantMs = useCursorInstantMs(timeline.defaultInstantMs);
  const forecastState = useForecast(timeline.location);
  const forecast = forecastState.status === 'ready' ? forecastState.forecast : null;
  const light = estimateLightAt(timeline.location, forecast, instantMs);
  const phase = getTimelinePhase(timeline, instantMs);

  return (
    <View style={styles.headline}>
      <View style={styles.timeRow}>
        <Text variant="title" isTabular>
          {formatTimelineInstant(timeline, instantMs)}
        </Text>
        <CursorResetButton isToday={timeline.isToday} onReset={onCursorReset} />
      </View>
      <View style={styles.phaseRow}>
        <Badge label={SHORT_PHASE_LABELS[phase]} tone={PHASE_TONES[phase]} />
        {light.source !== 'night' && (
          <Text
            variant="caption"
            color="textSecondary"
            isTabular
            numberOfLines={1}
            style={styles.illuminance}
          >
            {formatLux(light.lux)}
            {light.cloudLoss === null && ' if clear'}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { marginTop: -SPACING.md },
  timeRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: MIN_TOUCH_SIZE,
  },
  phaseRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginTop: -SPACING.xs },
  illuminance: { flexShrink: 1 },
});
