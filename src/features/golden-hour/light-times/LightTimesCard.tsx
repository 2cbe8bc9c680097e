import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { WrapRow } from '@/components/WrapRow';
import { listLightTimeRows } from '@/domain/light-times/lightTimeRows';
import { buildDayShareText } from '@/domain/light-times/shareText';
import type { NamedLocation } from '@/domain/location/location';
import { computeDirectSun } from '@/domain/ridge/directSun';
import { attachLastWord, attachUnits } from '@/domain/text/lineBreaks';
import { formatDate } from '@/domain/time/formatDate';
import { DayHalfControl } from '@/features/date-selection/DayHalfControl';
import { useActiveSpot } from '@/state/hooks/useActiveSpot';
import { useLightDay, useSelectedDayHalf } from '@/state/hooks/useLightDay';
import { useSelectedDate } from '@/state/hooks/useSelectedDate';
import { useShareText } from '@/state/hooks/useShareText';
import { SPACING } from '@/theme';

import { DaySummaryTiles } from './DaySummaryTiles';
import { LightTimeRowView } from './LightTimeRowView';
import { SunTimesSource } from './SunTimesSource';

export function LightTimesCard({ location }: { location: NamedLocation }): ReactElement {
  const { isoDate, isToday } = useSelectedDate(location.timeZone);
  const day = useLightDay(location, isoDate);
  const half = useSelectedDayHalf(location);
  const spot = useActiveSpot();
  const shareText = useShareText();
  const directSun = useMemo(() => computeDirectSun(spot, day.sunDay), [spot, day.sunDay]);
  const rows = useMemo(() => listLightTimeRows(day, half, directSun), [day, half, directSun]);

  return (
    <Card title="Light times" accessory={<DayHalfControl half={half} />}>
      {/* The date bar is off screen when the calendar returns to this card. */}
      {!isToday && <Text variant="heading">{attachUnits(attachLastWord(formatDate(isoDate, 'full')))}</Text>}
      <View role="list" style={styles.rows}>
        {rows.map((row) => (
          <LightTimeRowView key={row.subject} row={row} />
        ))}
      </View>
      <DaySummaryTiles location={location} sunDay={day.sunDay} />
      <WrapRow>
        <Button
          label="Light calendar"
          icon="calendar-outline"
          variant="tonal"
          onPress={() => router.navigate('/light-calendar')}
        />
        <Button
          label="Share"
          accessibilityLabel="Share this day’s times"
          icon="share-outline"
          variant="tonal"
          onPress={() => shareText(buildDayShareText(location, day, directSun))}
        />
      </WrapRow>
      <SunTimesSource source={day.sunDay.source} />
    </Card>
  );
}

const styles = StyleSheet.create({ rows: { gap: SPACING.xs } });
