import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import {
  HORIZON_EVENT_KINDS,
  HORIZON_EVENT_LABELS,
  type HorizonEventKind,
} from '@/domain/horizon/horizonEvents';
import { formatOutlookTime } from '@/domain/scoring/describeOutlookDay';
import { hasEventPassed, isUncertainDay, OUTLOOK_DAY_COUNT, type OutlookDay } from '@/domain/scoring/outlook';
import { formatDate } from '@/domain/time/formatDate';
import type { IsoDate } from '@/domain/time/isoDate';
import { useClockFormat } from '@/state/hooks/usePreferences';
import { createThemedStyles, SPACING } from '@/theme';

import { OutlookDayRow } from './OutlookDayRow';

interface OutlookCardProps {
  /** Today first. */
  days: readonly OutlookDay[];
  event: HorizonEventKind;
  timeZone: string;
  nowMs: number;
  onEventChange(event: HorizonEventKind): void;
  onDayPress(isoDate: IsoDate): void;
}

const EVENT_OPTIONS = HORIZON_EVENT_KINDS.map((kind) => ({ value: kind, label: HORIZON_EVENT_LABELS[kind] }));

export function OutlookCard({
  days,
  event,
  timeZone,
  nowMs,
  onEventChange,
  onDayPress,
}: OutlookCardProps): ReactElement {
  const styles = useStyles();
  const clockFormat = useClockFormat(timeZone);
  const firstUncertainDay = days.find(isUncertainDay);

  return (
    <Card
      title={`Next ${OUTLOOK_DAY_COUNT} days`}
      accessory={
        <SegmentedControl
          label="Time of day"
          options={EVENT_OPTIONS}
          value={event}
          onChange={onEventChange}
        />
      }
      style={styles.card}
    >
      {days.map((day, index) => (
        <Fragment key={day.isoDate}>
          {day === firstUncertainDay && (
            <View style={styles.divider}>
              <Text variant="micro" color="textSecondary">
                Less certain from here
              </Text>
              <View style={styles.dividerLine} />
            </View>
          )}
          <OutlookDayRow
            day={day}
            dateText={index === 0 ? 'Today' : formatDate(day.isoDate, 'weekdayDay')}
            timeText={formatOutlookTime(day, clockFormat)}
            hasPassed={hasEventPassed(day, nowMs)}
            onPress={() => onDayPress(day.isoDate)}
          />
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: 2, paddingVertical: SPACING.md },
  divider: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.xs },
  dividerLine: { flex: 1, height: StyleSheet.hairlineWidth, backgroundColor: colors.outline },
}));
