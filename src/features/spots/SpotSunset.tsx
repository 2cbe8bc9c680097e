import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { describeSpotSunset } from '@/domain/spots/describeSpot';
import type { Spot } from '@/domain/spots/spot';
import { getLocalIsoDate } from '@/domain/time/isoDate';
import { useAppStore } from '@/state/AppContext';
import { useClockFormat } from '@/state/hooks/usePreferences';
import { useSunDay } from '@/state/hooks/useSunDays';
import { RADII, SPACING, SUN_COLORS } from '@/theme';

/** Today's sunset at `spot`, in the spot's own zone. */
export function SpotSunset({ spot, nowMs }: { spot: Spot; nowMs: number }): ReactElement {
  const sunDay = useSunDay(spot, getLocalIsoDate(nowMs, spot.timeZone));
  const clockFormat = useClockFormat(spot.timeZone);
  const phoneTimeZone = useAppStore('device', (state) => state.timeZone);
  const { title, detail } = describeSpotSunset(sunDay, clockFormat, phoneTimeZone);

  return (
    <View accessible style={styles.row}>
      <View style={styles.dot} />
      <View style={styles.texts}>
        <Text variant={sunDay.sunsetMs === null ? 'captionBold' : 'label'} isTabular>
          {title}
        </Text>
        {detail !== '' && (
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  dot: { width: 10, height: 10, borderRadius: RADII.pill, backgroundColor: SUN_COLORS.sunset },
  texts: { flex: 1 },
});
