import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { type ChartTimeline, isOnChart } from '@/domain/charts/chartTimeline';
import type { TimeInterval } from '@/domain/time/interval';
import { MINUTE_MS } from '@/domain/time/units';
import { useCursorControls } from '@/features/chart-cursor/useCursorControls';
import { useSelection } from '@/state/hooks/useSelection';
import { createThemedStyles, RADII, SPACING } from '@/theme';

interface MinuteStepperProps {
  timeline: ChartTimeline;
  interval: TimeInterval;
}

/** One point of a 24-hour chart is about five minutes, so a drag alone cannot reach every minute. */
export const MinuteStepper = memo(function MinuteStepper({
  timeline,
  interval,
}: MinuteStepperProps): ReactElement {
  const styles = useStyles();
  const canStep = (cursorMs: number | null, offsetMs: number): boolean =>
    isOnChart(interval, (cursorMs ?? timeline.defaultInstantMs) + offsetMs);
  const canStepEarlier = useSelection(({ cursorMs }) => canStep(cursorMs, -MINUTE_MS));
  const canStepLater = useSelection(({ cursorMs }) => canStep(cursorMs, MINUTE_MS));
  const { stepCursor } = useCursorControls(timeline, interval);
  return (
    <View style={styles.tile}>
      <IconButton
        icon="remove"
        label="One minute earlier"
        variant="plain"
        color="primary"
        isDisabled={!canStepEarlier}
        onPress={() => stepCursor(-MINUTE_MS)}
      />
      <Text variant="captionBold" color="primary" align="center" style={styles.label}>
        1 minute
      </Text>
      <IconButton
        icon="add"
        label="One minute later"
        variant="plain"
        color="primary"
        isDisabled={!canStepLater}
        onPress={() => stepCursor(MINUTE_MS)}
      />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.tile,
    backgroundColor: colors.primaryContainer,
  },
  label: { flex: 1 },
}));
