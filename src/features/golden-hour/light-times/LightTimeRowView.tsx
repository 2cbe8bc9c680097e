import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/Text';
import {
  describeLeadTime,
  isInProgress,
  type LightTimeRow,
  type LightTimeSubject,
} from '@/domain/light-times/lightTimeRows';
import { joinTimeText } from '@/domain/light-times/timeText';
import { attachUnits } from '@/domain/text/lineBreaks';
import { SECOND_MS } from '@/domain/time/units';
import { useClockSelector } from '@/state/hooks/useClock';
import { RADII, SPACING, useTheme } from '@/theme';
import { type Tone, TONE_COLORS } from '@/theme/tones';

import { LightTimeMarker } from './LightTimeMarker';

const TONES_BY_SUBJECT: Partial<Record<LightTimeSubject, Tone>> = { golden: 'primary', blue: 'blue' };
/** Of a title that can wrap; it fits the word "Astronomical". With less space, the time moves below the title. */
const MIN_TITLE_WIDTH = 100;

function DetailText({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" color="textSecondary" style={styles.detailText}>
      {attachUnits(text)}
    </Text>
  );
}

export function LightTimeRowView({ row }: { row: LightTimeRow }): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { subject, title, time, detail, occurrence } = row;
  const leadTime = useClockSelector(SECOND_MS, (nowMs) => describeLeadTime(occurrence, nowMs));
  const isCurrent = useClockSelector(SECOND_MS, (nowMs) => isInProgress(occurrence, nowMs));

  const occurs = occurrence.kind !== 'none';
  const tone = occurs ? TONES_BY_SUBJECT[subject] : undefined;
  const titleColor = occurs ? 'text' : 'textSecondary';
  const accentColor = tone ? TONE_COLORS[tone].content : titleColor;

  return (
    <View
      accessible
      role="listitem"
      aria-label={compact([title, joinTimeText(time), detail, leadTime, isCurrent && 'now']).join(', ')}
      style={[
        styles.row,
        tone && { backgroundColor: colors[TONE_COLORS[tone].container] },
        isCurrent && { borderColor: colors[accentColor] },
      ]}
    >
      <View style={styles.marker}>
        <LightTimeMarker subject={subject} />
      </View>
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text
            variant="label"
            color={titleColor}
            style={[styles.title, title.includes(' ') && { flexBasis: MIN_TITLE_WIDTH * fontScale }]}
          >
            {title}
          </Text>
          <Text variant="label" color={accentColor} isTabular>
            {time.value}
          </Text>
        </View>
        <View style={styles.line}>
          <View style={styles.detail}>
            <DetailText text={isCurrent ? detail : compact([detail, leadTime]).join(' · ')} />
            {/* After the duration, which would otherwise read as the remaining time. */}
            {isCurrent && (
              <View style={[styles.nowTag, { backgroundColor: colors[accentColor] }]}>
                <Text variant="micro" color="surface">
                  Now
                </Text>
              </View>
            )}
            {isCurrent && leadTime && <DetailText text={leadTime} />}
          </View>
          {time.note && <DetailText text={time.note} />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: 7,
    paddingLeft: SPACING.sm,
    paddingRight: 10,
    borderRadius: RADII.tile,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  marker: { width: 20, alignItems: 'center' },
  lines: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.sm },
  title: { flexGrow: 1 },
  detail: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  detailText: { flexShrink: 1 },
  nowTag: { paddingHorizontal: 7, paddingVertical: 1, borderRadius: RADII.pill },
});
