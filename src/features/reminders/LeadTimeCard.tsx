import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ScrubArea } from '@/components/ScrubArea';
import { Text } from '@/components/Text';
import { useMeasuredWidth } from '@/components/useMeasuredWidth';
import { clampNumber } from '@/domain/math/interpolation';
import { MAX_LEAD_MINUTES } from '@/domain/settings/settings';
import { playSelectionHaptic } from '@/services/haptics/haptics';
import { useStores } from '@/state/AppContext';
import { useSetting } from '@/state/hooks/usePreferences';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme';

import { LeadTimeTrack, THUMB_SIZE } from './LeadTimeTrack';

/** The buttons reach the minutes in between. */
const SLIDER_STEP_MINUTES = 5;

export function LeadTimeCard(): ReactElement {
  const stores = useStores();
  const [leadMinutes, setLeadMinutes] = useSetting('leadMinutes');
  const { width, onLayout } = useMeasuredWidth();
  const valueText = leadMinutes === 0 ? 'As it starts' : `${leadMinutes} min before`;

  const addMinutes = (minutes: number): void =>
    setLeadMinutes(clampNumber(leadMinutes + minutes, 0, MAX_LEAD_MINUTES));

  const handleScrub = useCallback(
    (fraction: number) => {
      const { settings, updateSettings } = stores.settings.getState();
      const minutes = Math.round((fraction * MAX_LEAD_MINUTES) / SLIDER_STEP_MINUTES) * SLIDER_STEP_MINUTES;
      if (minutes === settings.leadMinutes) return;
      playSelectionHaptic();
      updateSettings({ leadMinutes: minutes });
    },
    [stores],
  );

  return (
    <Card title="Lead time" style={styles.card}>
      <View style={styles.stepper}>
        <Text variant="heading" isTabular style={styles.value}>
          {valueText}
        </Text>
        <IconButton
          icon="remove-circle-outline"
          label="One minute less"
          variant="plain"
          color="primary"
          isDisabled={leadMinutes === 0}
          onPress={() => addMinutes(-1)}
        />
        <IconButton
          icon="add-circle-outline"
          label="One minute more"
          variant="plain"
          color="primary"
          isDisabled={leadMinutes === MAX_LEAD_MINUTES}
          onPress={() => addMinutes(1)}
        />
      </View>
      <View onLayout={onLayout} style={styles.sliderFrame}>
        <ScrubArea
          label="Lead time"
          valueText={valueText}
          testID="lead-time-slider"
          width={width}
          fraction={leadMinutes / MAX_LEAD_MINUTES}
          onScrub={handleScrub}
          onStep={(direction) => addMinutes(direction * SLIDER_STEP_MINUTES)}
          style={styles.slider}
        >
          {(cursorX) => <LeadTimeTrack cursorX={cursorX} />}
        </ScrubArea>
        <View aria-hidden style={styles.scale}>
          {[0, MAX_LEAD_MINUTES / 2, MAX_LEAD_MINUTES].map((minutes) => (
            <Text key={minutes} variant="micro" color="textSecondary">
              {minutes} min
            </Text>
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  stepper: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm },
  value: { flex: 1 },
  sliderFrame: { marginHorizontal: THUMB_SIZE / 2 - SPACING.xs },
  slider: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  scale: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -SPACING.xs,
    pointerEvents: 'none',
  },
});
