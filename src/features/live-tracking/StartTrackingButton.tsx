import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { getTrackingAvailableMs, MAX_SESSION_HOURS } from '@/domain/live-session/trackableGoldenHour';
import type { ActiveLocation } from '@/domain/location/location';
import { attachUnits } from '@/domain/text/lineBreaks';
import { formatUpcomingTime } from '@/domain/time/formatUpcomingTime';
import { playSuccessHaptic } from '@/services/haptics/haptics';
import { useAppStore } from '@/state/AppContext';
import { useTodayIsoDate } from '@/state/hooks/useClock';
import { useClockFormat } from '@/state/hooks/usePreferences';
import { SPACING } from '@/theme';

import { type TrackingProblem, TrackingProblemNotice } from './TrackingProblemNotice';
import { UnavailableTrackingButton } from './UnavailableTrackingButton';
import { useTrackableGoldenHour } from './useTrackableGoldenHour';

interface StartTrackingButtonProps {
  location: ActiveLocation;
  /** True while a session for another location is active. */
  replacesSession: boolean;
}

export function StartTrackingButton({ location, replacesSession }: StartTrackingButtonProps): ReactElement {
  const { goldenHour, isAvailable } = useTrackableGoldenHour(location);
  const todayIsoDate = useTodayIsoDate(location.timeZone);
  const clockFormat = useClockFormat(location.timeZone);
  const startSession = useAppStore('liveSession', (state) => state.startSession);
  const [status, setStatus] = useState<'idle' | 'starting' | TrackingProblem>('idle');

  const formatTime = (timestampMs: number): string =>
    attachUnits(formatUpcomingTime(timestampMs, todayIsoDate, clockFormat));

  async function handlePress(): Promise<void> {
    setStatus('starting');
    const result = await startSession(location, goldenHour);
    if (result === 'started') playSuccessHaptic();
    setStatus(result === 'started' ? 'idle' : result);
  }

  return (
    <View style={styles.container}>
      {isAvailable ? (
        <Button
          label={replacesSession ? 'Track here instead' : 'Start live tracking'}
          icon="radio-outline"
          variant={replacesSession ? 'tonal' : 'filled'}
          isBusy={status === 'starting'}
          onPress={handlePress}
        />
      ) : (
        <UnavailableTrackingButton availableText={formatTime(getTrackingAvailableMs(goldenHour))} />
      )}
      {status === 'refused' || status === 'failed' ? (
        <TrackingProblemNotice problem={status} />
      ) : (
        <Text variant="caption" color="textSecondary" align="center">
          {isAvailable
            ? `A Lock Screen countdown until ${formatTime(goldenHour.endMs)}`
            : `It can start about ${MAX_SESSION_HOURS} hours before golden hour ends`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.sm } });
