import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { describeLiveSession } from '@/domain/live-session/describeLiveSession';
import type { LiveSession } from '@/domain/live-session/liveSession';
import { attachUnits } from '@/domain/text/lineBreaks';
import { useAppStore } from '@/state/AppContext';
import { createThemedStyles, SPACING } from '@/theme';

import { SessionCountdown } from './SessionCountdown';

/** Has the colours of the Lock Screen activity, so it expects the dark theme. */
export function LiveSessionCard({ session }: { session: LiveSession }): ReactElement {
  const styles = useStyles();
  const uses24HourClock = useAppStore('device', (state) => state.uses24HourClock);
  const stopSession = useAppStore('liveSession', (state) => state.stopSession);
  const { startText, sunEventText, endText } = describeLiveSession(
    session,
    uses24HourClock,
    session.startedAtMs,
  );

  return (
    <Card
      title="Live tracking is on"
      accessory={<Icon name="radio-outline" size={18} color="primary" />}
      style={styles.card}
    >
      <SessionCountdown session={session} />
      <View style={styles.times}>
        <Text variant="caption" color="onSkySecondary" isTabular>
          {startText}
        </Text>
        <Text variant="caption" color="onSkySecondary" align="center" isTabular style={styles.sunEvent}>
          {attachUnits(sunEventText ?? '')}
        </Text>
        <Text variant="caption" color="onSkySecondary" isTabular>
          {endText}
        </Text>
      </View>
      <Button label="Stop live tracking" icon="stop-circle-outline" variant="tonal" onPress={stopSession} />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.ground },
  times: { flexDirection: 'row', gap: SPACING.sm, marginTop: -SPACING.xs },
  sunEvent: { flex: 1 },
}));
