import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconDisc } from '@/components/IconDisc';
import { Text } from '@/components/Text';
import { formatClockTime } from '@/domain/time/formatClockTime';
import { MINUTE_MS } from '@/domain/time/units';
import type { WidgetContent } from '@/domain/widgets/widgetTimeline';
import { useAppStore } from '@/state/AppContext';
import { useNowMs } from '@/state/hooks/useClock';
import { useClockFormat } from '@/state/hooks/usePreferences';
import { createThemedStyles, LIGHT_PHASE_COLORS, RADII, SPACING } from '@/theme';

import { CIRCULAR_WIDGET_SIZE, CircularWidgetPreview } from './CircularWidgetPreview';
import { RectangularWidgetPreview } from './RectangularWidgetPreview';
import { WidgetText } from './WidgetText';

/** The three Lock Screen widgets around the phone's clock. */
export function LockScreenPreview({ content }: { content: WidgetContent }): ReactElement {
  const styles = useStyles();
  const phoneClockFormat = useClockFormat(useAppStore('device', (state) => state.timeZone));
  const [clockDigits] = formatClockTime(useNowMs(MINUTE_MS), phoneClockFormat).split(/\s/);
  const countdown = content.status === 'ready' ? content.lightHeadline.countdown : undefined;

  return (
    <View accessible testID="lock-screen-widget-preview" style={styles.screen}>
      <View style={styles.inlineWidget}>
        <Icon name="sunny" size={15} color="onSky" />
        <WidgetText kind="title">
          {content.status === 'ready' ? content.sunSummary : content.title}
        </WidgetText>
      </View>
      <Text
        aria-hidden
        variant="display"
        color="onSkySecondary"
        allowFontScaling={false}
        style={styles.clock}
      >
        {clockDigits}
      </Text>
      <View style={styles.widgets}>
        <RectangularWidgetPreview content={content} />
        {countdown ? (
          <CircularWidgetPreview countdown={countdown} />
        ) : (
          <IconDisc name="sunny" size={CIRCULAR_WIDGET_SIZE} color="onSky" backgroundColor="skyTrack" />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: {
    alignItems: 'center',
    padding: 20,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADII.card,
    backgroundColor: LIGHT_PHASE_COLORS.night,
  },
  inlineWidget: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  clock: { fontSize: 64, lineHeight: 78 },
  widgets: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xl, marginTop: SPACING.xs },
}));
