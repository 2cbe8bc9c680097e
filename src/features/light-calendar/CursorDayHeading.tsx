import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { describeSunriseAndSunset } from '@/domain/light-times/dayHalves';
import type { ZonedCoordinates } from '@/domain/location/coordinates';
import { attachLastPhrase } from '@/domain/text/lineBreaks';
import { formatDate } from '@/domain/time/formatDate';
import { useLightDay } from '@/state/hooks/useLightDay';
import { SPACING } from '@/theme';

import type { CalendarStore } from './calendarStore';
import { useOpenDay } from './useOpenDay';

export function CursorDayHeading({
  location,
  store,
}: {
  location: ZonedCoordinates;
  store: CalendarStore;
}): ReactElement {
  const isoDate = useStore(store, (state) => state.isoDate);
  const day = useLightDay(location, isoDate);
  const openDay = useOpenDay(location);

  return (
    <View>
      <View style={styles.titleRow}>
        <Text variant="title" style={styles.title}>
          {formatDate(isoDate, 'weekdayDayMonth')}
        </Text>
        <TextButton label="Open" accessibilityLabel="Open this day" onPress={() => openDay(isoDate)} />
      </View>
      <Text variant="caption" color="textSecondary" isTabular>
        {attachLastPhrase(describeSunriseAndSunset(day))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the button's touch target from adding visible space.
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginVertical: -7 },
  title: { flex: 1 },
});
