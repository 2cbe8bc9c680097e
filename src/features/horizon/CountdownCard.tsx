import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { HeroCard } from '@/components/HeroCard';
import type { ZonedCoordinates } from '@/domain/location/coordinates';

import { EventSummary } from './EventSummary';
import { HorizonSky } from './HorizonSky';
import { PolarPeriodSummary } from './PolarPeriodSummary';
import { useHorizonSummary } from './useHorizonSummary';

export function CountdownCard({ location }: { location: ZonedCoordinates }): ReactElement {
  const summary = useHorizonSummary(location);

  return (
    <HeroCard style={styles.card}>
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
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 128, paddingHorizontal: 20, paddingTop: 14, paddingBottom: 48 },
});
