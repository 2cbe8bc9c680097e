import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BarGauge } from '@/components/BarGauge';
import { Text } from '@/components/Text';
import { getNextTransitionMs, type LiveSession } from '@/domain/live-session/liveSession';
import { formatCountdown } from '@/domain/time/formatDuration';
import { SECOND_MS } from '@/domain/time/units';
import { useNowMs } from '@/state/hooks/useClock';
import { SPACING } from '@/theme';

/** The part of the session card that the one-second tick re-renders. */
export function SessionCountdown({ session }: { session: LiveSession }): ReactElement {
  const nowMs = useNowMs(SECOND_MS);
  const { location, goldenStartMs, endsAtMs } = session;
  return (
    <>
      <View style={styles.row}>
        <View style={styles.titles}>
          <Text variant="label" color="primary">
            Golden hour
          </Text>
          <Text variant="caption" color="onSkySecondary" numberOfLines={2}>
            {location.name}
          </Text>
        </View>
        <View accessible role="timer">
          <Text variant="caption" color="onSkySecondary" align="right">
            {nowMs < goldenStartMs ? 'Starts in' : 'Ends in'}
          </Text>
          <Text variant="title" color="onSky" align="right" isTabular>
            {formatCountdown(getNextTransitionMs(session, nowMs) - nowMs)}
          </Text>
        </View>
      </View>
      <BarGauge
        label="Golden hour progress"
        fraction={(nowMs - goldenStartMs) / (endsAtMs - goldenStartMs)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titles: { flex: 1 },
});
