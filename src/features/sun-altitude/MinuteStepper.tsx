import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import type { ChartTimeline } from '@/domain/charts/chartTimeline';
import type { TimeInterval } from '@/domain/time/interval';
import { MINUTE_MS } from '@/domain/time/units';
import { useCursorControls } from '@/features/chart-cursor/useCursorControls';
import { SPACING } from '@/theme';

interface MinuteStepperProps {
  timeline: ChartTimeline;
  interval: TimeInterval;
}

/** One point of a 24-hour chart is about five minutes, so a drag alone cannot reach every minute. */
export function MinuteStepper({ timeline, interval }: MinuteStepperProps): ReactElement {
  const { stepCursor } = useCursorControls(timeline, interval);
  return (
    <View style={styles.row}>
      <IconButton
        icon="remove-circle-outline"
        label="One minute earlier"
        variant="plain"
        color="primary"
        onPress={() => stepCursor(-MINUTE_MS)}
      />
      <Text variant="caption" color="textSecondary" align="center" style={styles.hint}>
        Drag the sun, or step a minute
      </Text>
      <IconButton
        icon="add-circle-outline"
        label="One minute later"
        variant="plain"
        color="primary"
        onPress={() => stepCursor(MINUTE_MS)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the touch targets from adding visible space.
  row: { flexDirection: 'row', alignItems: 'center', margin: -SPACING.sm },
  hint: { flex: 1 },
});
