import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Text } from '@/components/Text';
import type { PolarSummary } from '@/domain/horizon/horizonSummary';
import { POLAR_MESSAGES } from '@/domain/solar';
import { attachUnits } from '@/domain/text/lineBreaks';
import { formatClockTime } from '@/domain/time/formatClockTime';
import { formatDate } from '@/domain/time/formatDate';
import { getDisplayedIsoDate } from '@/domain/time/isoDate';
import { useClockFormat } from '@/state/hooks/usePreferences';
import { SPACING } from '@/theme';

interface PolarPeriodSummaryProps {
  summary: PolarSummary;
  timeZone: string;
}

export function PolarPeriodSummary({ summary, timeZone }: PolarPeriodSummaryProps): ReactElement {
  const { polarState, nextEventKind, nextEventMs } = summary;
  const clockFormat = useClockFormat(timeZone);

  function describeNextEvent(eventMs: number): string {
    const date = formatDate(getDisplayedIsoDate(eventMs, timeZone), 'dayMonth');
    return `Next ${nextEventKind} ${date}, ${formatClockTime(eventMs, clockFormat)}`;
  }

  return (
    <View style={styles.summary}>
      <Text role="heading" variant="title" color="onSky" style={styles.title}>
        {POLAR_MESSAGES[polarState]}
      </Text>
      <Badge tone="sky" label={attachUnits(describeNextEvent(nextEventMs))} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'flex-start', gap: SPACING.sm, marginRight: -SPACING.sm, paddingTop: SPACING.xs },
  // Fits one line on a 320 pt screen.
  title: { fontSize: 18, lineHeight: 25 },
});
