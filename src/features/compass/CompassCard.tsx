import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { useMeasuredWidth } from '@/components/useMeasuredWidth';
import { HORIZON_EVENT_KINDS } from '@/domain/horizon/horizonEvents';
import type { ActiveLocation } from '@/domain/location/location';
import { useAlignmentQuery } from '@/state/hooks/useAlignmentQuery';
import { useSelectedDate } from '@/state/hooks/useSelectedDate';
import { useSunDay } from '@/state/hooks/useSunDays';
import { SPACING } from '@/theme';

import { CompassDial } from './CompassDial';
import { CompassNotice } from './CompassNotice';
import { DialSun } from './DialSun';
import { DistantLocationNotice } from './DistantLocationNotice';
import { EventBearingReadout } from './EventBearingReadout';
import { SunBearingReadout } from './SunBearingReadout';
import { TurnGuidance } from './TurnGuidance';
import { useCompassStore } from './useCompassStore';

/** In a narrower card the readouts go below the dial. */
const MIN_SIDE_BY_SIDE_WIDTH = 290;

export function CompassCard({ location }: { location: ActiveLocation }): ReactElement {
  const store = useCompassStore();
  const { isoDate } = useSelectedDate(location.timeZone);
  const sunDay = useSunDay(location, isoDate);
  const targetBearingDeg = useAlignmentQuery(location)?.bearingDeg;
  const { width, onLayout } = useMeasuredWidth();
  const isSideBySide = width >= MIN_SIDE_BY_SIDE_WIDTH;

  return (
    <Card>
      <View onLayout={onLayout} style={[styles.body, isSideBySide && styles.sideBySideBody]}>
        <CompassDial store={store} sunDay={sunDay} targetBearingDeg={targetBearingDeg}>
          <DialSun location={location} />
        </CompassDial>
        <View style={[styles.readouts, isSideBySide && styles.sideBySideReadouts]}>
          {HORIZON_EVENT_KINDS.map((kind) => (
            <EventBearingReadout
              key={kind}
              kind={kind}
              sunDay={sunDay}
              timeZone={location.timeZone}
              isFullWidth={!isSideBySide}
            />
          ))}
          <SunBearingReadout location={location} isFullWidth={!isSideBySide} />
        </View>
      </View>
      <TurnGuidance store={store} location={location} sunDay={sunDay} targetBearingDeg={targetBearingDeg} />
      <CompassNotice store={store} />
      <DistantLocationNotice store={store} location={location} />
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { rowGap: SPACING.lg, columnGap: '7%' },
  sideBySideBody: { flexDirection: 'row', alignItems: 'center' },
  readouts: { gap: SPACING.md },
  sideBySideReadouts: { flex: 1 },
});
