import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { formatTimelineInstant } from '@/domain/charts/chartTimeline';
import { describeLight, formatLux, formatLuxDigits } from '@/domain/light-intensity/describeLight';
import { LIGHT_SOURCE_LABELS } from '@/domain/light-intensity/lightEstimate';
import { isBehindRidge } from '@/domain/ridge/ridgeShade';
import { computeSunPosition } from '@/domain/solar';
import { attachUnits } from '@/domain/text/lineBreaks';
import { CursorResetButton } from '@/features/chart-cursor/CursorResetButton';
import { useActiveSpot } from '@/state/hooks/useActiveSpot';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme';
import { LIGHT_SOURCE_COLOR_NAMES } from '@/theme/chartColors';

import { type LightReadoutProps, useCursorLight } from './useCursorLight';

/** Leads with the larger estimate. Where that is twilight, the sunlight figure is beneath it. */
export function IntensityHeadline({ timeline, forecast }: LightReadoutProps): ReactElement {
  const { instantMs, light } = useCursorLight(timeline, forecast);
  const spot = useActiveSpot();
  const sourceLabel = LIGHT_SOURCE_LABELS[light.source];
  const timeText = formatTimelineInstant(timeline, instantMs);
  const isShaded = isBehindRidge(spot, computeSunPosition(timeline.location, instantMs));
  const sunlightText = `sunlight\u00A0${attachUnits(formatLux(light.sunlightLux))}`;
  const isNight = light.source === 'night';

  return (
    <View style={styles.headline}>
      <View accessible>
        <Text
          variant="captionBold"
          color={LIGHT_SOURCE_COLOR_NAMES[light.source]}
          isTabular
          style={styles.source}
        >
          {isNight ? timeText : `${sourceLabel} · ${timeText}`}
        </Text>
        <View style={styles.figure}>
          <Text variant="display">{isNight ? sourceLabel : formatLuxDigits(light.lux)}</Text>
          {!isNight && <Text variant="heading">lux</Text>}
        </View>
        <Text variant="caption" color="textSecondary">
          {describeLight(light, isShaded)}
          {light.source === 'twilight' && ` · ${sunlightText}`}
        </Text>
      </View>
      <View style={styles.reset}>
        <CursorResetButton isToday={timeline.isToday} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The reset button's touch target extends into the card's gap, which aligns its text with the first line.
  headline: { marginTop: -SPACING.md, paddingTop: SPACING.md },
  reset: { position: 'absolute', top: 0, right: 0 },
  source: { marginRight: MIN_TOUCH_SIZE },
  figure: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
});
