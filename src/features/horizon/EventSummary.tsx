import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { HORIZON_EVENT_LABELS, type HorizonEvent } from '@/domain/horizon/horizonEvents';
import { formatBearing } from '@/domain/location/bearing';
import type { ZonedCoordinates } from '@/domain/location/coordinates';
import { formatClockTime, formatDayOffset } from '@/domain/time/formatClockTime';
import { formatDate } from '@/domain/time/formatDate';
import { getDisplayedIsoDate } from '@/domain/time/isoDate';
import { useTodayIsoDate } from '@/state/hooks/useClock';
import { useClockFormat } from '@/state/hooks/usePreferences';
import { SPACING } from '@/theme';

import { Countdown } from '../countdown/Countdown';
import { EventBadge } from './EventBadge';

interface EventSummaryProps {
  location: ZonedCoordinates;
  event: HorizonEvent;
  hasCountdown: boolean;
}

export function EventSummary({ location, event, hasCountdown }: EventSummaryProps): ReactElement {
  const { kind, timestampMs, bearingDeg, isoDate, source } = event;
  const clockTime = formatClockTime(timestampMs, useClockFormat(location.timeZone));
  const [digits, meridiem] = clockTime.split(' ');
  const dayOffset = formatDayOffset(timestampMs, isoDate, location.timeZone);
  const clockIsoDate = getDisplayedIsoDate(timestampMs, location.timeZone);
  const isToday = useTodayIsoDate(location.timeZone) === clockIsoDate;
  // The weekday distinguishes tomorrow's sunrise from today's, which the compass card lists.
  const countdownTime = isToday ? clockTime : `${formatDate(clockIsoDate, 'weekday')} ${clockTime}`;

  return (
    <>
      <View style={styles.titleRow}>
        <Text role="heading" variant="label" color="onSky" style={styles.title}>
          {HORIZON_EVENT_LABELS[kind]}
          {hasCountdown ? ' in' : dayOffset && ` (${dayOffset})`}
        </Text>
        <EventBadge
          location={location}
          event={event}
          detail={hasCountdown ? countdownTime : formatBearing(bearingDeg)}
        />
      </View>
      {hasCountdown ? (
        <Countdown targetMs={timestampMs} />
      ) : (
        <Text variant="display" color="onSky" isTabular>
          {digits}
          {meridiem !== undefined && <Text variant="title" color="onSky">{` ${meridiem}`}</Text>}
        </Text>
      )}
      {source === 'computed' && (
        <Text variant="micro" color="onSkySecondary" style={styles.source}>
          computed
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
  },
  title: { flexGrow: 1 },
  source: { position: 'absolute', right: SPACING.xl, bottom: 3 },
});
