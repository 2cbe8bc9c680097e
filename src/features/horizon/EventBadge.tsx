import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/Badge';
import { Touchable } from '@/components/Touchable';
import type { HorizonEvent } from '@/domain/horizon/horizonEvents';
import type { Coordinates } from '@/domain/location/coordinates';
import { computeSkyScoreAt } from '@/domain/scoring/skyScore';
import { useForecast } from '@/state/hooks/useForecast';

interface EventBadgeProps {
  location: Coordinates;
  event: HorizonEvent;
  detail: string;
}

/** Shows `detail`, and the sky score of `event` where the forecast has one: "19:03 · Good 76". */
export function EventBadge({ location, event, detail }: EventBadgeProps): ReactElement {
  const forecastState = useForecast(location);
  const skyScore =
    forecastState.status === 'ready' ? computeSkyScoreAt(forecastState.forecast, event.timestampMs) : null;
  if (!skyScore) return <Badge tone="sky" label={detail} />;

  const { label, score } = skyScore;
  return (
    <Touchable
      aria-label={`${detail}, sky score ${score}, ${label}. See the forecast`}
      onPress={() => router.navigate({ pathname: '/atmosphere', params: { event: event.kind } })}
      style={styles.target}
    >
      <Badge tone="sky" label={`${detail} · ${label} ${score}`} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the touch target from adding visible space.
  target: { justifyContent: 'center', marginVertical: -9 },
});
