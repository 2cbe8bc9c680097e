import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/Badge';
import { Touchable } from '@/components/Touchable';
import type { Coordinates } from '@/domain/location/coordinates';
import { computeSkyScoreAt } from '@/domain/scoring/skyScore';
import { useForecast } from '@/state/hooks/useForecast';

interface EventBadgeProps {
  location: Coordinates;
  eventMs: number;
  detail: string;
}

/** Shows `detail`, and the sky score at `eventMs` where the forecast has one: "19:03 · Good 76". */
export function EventBadge({ location, eventMs, detail }: EventBadgeProps): ReactElement {
  const forecastState = useForecast(location);
  const skyScore =
    forecastState.status === 'ready' ? computeSkyScoreAt(forecastState.forecast, eventMs) : null;
  if (!skyScore) return <Badge tone="sky" label={detail} />;

  const { label, score } = skyScore;
  return (
    <Touchable
      aria-label={`${detail}, sky score ${score}, ${label}. See the forecast`}
      onPress={() => router.navigate('/atmosphere')}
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
