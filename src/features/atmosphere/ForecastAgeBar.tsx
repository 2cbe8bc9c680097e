import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import type { ZonedCoordinates } from '@/domain/location/coordinates';
import { formatFetchTime } from '@/domain/weather/formatFetchTime';
import { useTodayIsoDate } from '@/state/hooks/useClock';
import type { ForecastState } from '@/state/hooks/useForecast';
import { useClockFormat } from '@/state/hooks/usePreferences';
import { createThemedStyles, RADII, SPACING } from '@/theme';

import { useForecastRefresh } from './useForecastRefresh';

interface ForecastAgeBarProps {
  location: ZonedCoordinates;
  forecastState: Extract<ForecastState, { status: 'ready' }>;
}

/** Says when the forecast was fetched. Its button is the visible alternative to pulling to refresh. */
export function ForecastAgeBar({ location, forecastState }: ForecastAgeBarProps): ReactElement {
  const styles = useStyles();
  const { forecast, isStale, hasRefreshFailed } = forecastState;
  const { isRefreshing, refreshForecast } = useForecastRefresh(location);
  const todayIsoDate = useTodayIsoDate(location.timeZone);
  const fetchTimeText = formatFetchTime(
    forecast.fetchedAtMs,
    todayIsoDate,
    useClockFormat(location.timeZone),
  );

  return (
    <View style={[styles.bar, hasRefreshFailed && styles.failedBar]}>
      <Icon
        name={hasRefreshFailed ? 'cloud-offline-outline' : 'time-outline'}
        size={18}
        color="textSecondary"
      />
      <Text variant="caption" color={hasRefreshFailed ? 'text' : 'textSecondary'} style={styles.text}>
        {isStale || hasRefreshFailed ? 'Last updated' : 'Updated'} {fetchTimeText}
      </Text>
      <TextButton label={isRefreshing ? 'Refreshing…' : 'Refresh'} onPress={refreshForecast} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  failedBar: { borderRadius: RADII.pill, backgroundColor: colors.primaryContainer },
  text: { flex: 1, paddingVertical: SPACING.xs },
}));
