import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ZonedCoordinates } from '@/domain/location/coordinates';
import { createThemedStyles, RADII } from '@/theme';

import { EventSummary } from './EventSummary';
import { HorizonSky } from './HorizonSky';
import { PolarPeriodSummary } from './PolarPeriodSummary';
import { useHorizonSummary } from './useHorizonSummary';

export function CountdownCard({ location }: { location: ZonedCoordinates }): ReactElement {
  const styles = useStyles();
  const summary = useHorizonSummary(location);

  return (
    <View style={styles.card}>
      <HorizonSky location={location} />
      {summary.status === 'polar' ? (
        <PolarPeriodSummary summary={summary} timeZone={location.timeZone} />
      ) : (
        <EventSummary
          location={location}
          event={summary.event}
          hasCountdown={summary.status === 'countdown'}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    minHeight: 128,
    paddingHorizontal: 20,
    paddingTop: 14,
    paddingBottom: 34,
    borderRadius: RADII.hero,
    backgroundColor: colors.ground,
    overflow: 'hidden',
  },
}));
